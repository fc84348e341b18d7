import type { Call } from "@tern/protocol/calls";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { Avatar } from "@/components/ui/avatar";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { findCallPeer, getCallTitle } from "@/src/utils/calls";

interface CallAvatarProps {
	call: Call;
	size: number;
}

export function CallAvatar({ call, size }: CallAvatarProps): ReactNode {
	const { stores, userId } = useClient();
	const conversation = useRecord(stores.conversations, call.conversationId);
	const peer = findCallPeer(call, userId);
	if (peer) return <UserAvatar user={peer} size={size} />;
	if (conversation?.type === "group") return <ConversationAvatar conversation={conversation} size={size} />;
	return <Avatar id={call.conversationId} name={getCallTitle(call, userId)} icon={Users} size={size} />;
}
