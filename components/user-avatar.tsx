import type { UserProfile } from "@tern/protocol/users";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { getDisplayName } from "@/src/utils/names";

interface UserAvatarProps {
	user: UserProfile;
	size: number;
	isOnline?: boolean;
}

export function UserAvatar({ user, ...props }: UserAvatarProps): ReactNode {
	return <Avatar id={user.id} name={getDisplayName(user)} {...props} />;
}
