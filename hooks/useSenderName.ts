import type { Message } from "@tern/protocol/messages";
import { useSyncExternalStore } from "react";
import { useClient } from "@/contexts/session-context";
import { useUserName } from "./useProfile";

/** Who a message is from: the channel's title, otherwise the sender's name or "You". */
export function useSenderName({ conversationId, senderId }: Message): string {
	const { conversations } = useClient().stores;
	// Selects only the title, because the conversation's record changes with every message.
	const channelTitle = useSyncExternalStore(conversations.subscribe, () => {
		const conversation = conversations.get(conversationId);
		return conversation?.type === "channel" ? conversation.title : null;
	});
	const userName = useUserName(senderId);
	return channelTitle ?? userName;
}
