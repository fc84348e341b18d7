import { isDeletedUser, type UserProfile } from "@tern/protocol/users";
import UserRound from "lucide-react-native/icons/user-round";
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
	const icon = isDeletedUser(user) ? UserRound : undefined;
	return <Avatar icon={icon} id={user.id} imageUri={imageUri} name={getDisplayName(user)} {...props} />;
}
