import type { Conversation } from "@tern/protocol/conversations";
import Megaphone from "lucide-react-native/icons/megaphone";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { useAvatarUri } from "@/hooks/useMediaFile";
import { getConversationTitle } from "@/src/utils/names";
import { UserAvatar } from "./user-avatar";

interface ConversationAvatarProps {
	conversation: Conversation;
	size: number;
	isOnline?: boolean;
}

export function ConversationAvatar({ conversation, size, isOnline }: ConversationAvatarProps): ReactNode {
	const imageUri = useAvatarUri(conversation.avatarUrl);
	if (conversation.peer) return <UserAvatar user={conversation.peer} size={size} isOnline={isOnline} />;
	const icon = conversation.type === "channel" ? Megaphone : Users;
	return (
		<Avatar
			id={conversation.id}
			name={getConversationTitle(conversation)}
			icon={icon}
			imageUri={imageUri}
			size={size}
		/>
	);
}
