import type { UserProfile } from "@tern/protocol/users";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { useAvatarUri } from "@/hooks/useMediaFile";
import { getDisplayName } from "@/src/utils/names";

interface UserAvatarProps {
	user: UserProfile;
	size: number;
	isOnline?: boolean;
}

export function UserAvatar({ user, ...props }: UserAvatarProps): ReactNode {
	const imageUri = useAvatarUri(user.avatarUrl);
	return <Avatar id={user.id} imageUri={imageUri} name={getDisplayName(user)} {...props} />;
}
