import { useQuery } from "@tanstack/react-query";
import type { Message } from "@tern/protocol/messages";
import { use } from "react";
import { MessageShardContext } from "@/contexts/chat-context";
import { useClient } from "@/contexts/session-context";
import { getMessageQuery } from "@/src/api/message-queries";
import { useChangedMessages } from "./useChangedMessages";
import { useRecord } from "./useStore";

interface LiveMessage {
	/** Undefined while loading, and when the user cannot see the message. */
	message?: Message;
	isLoading: boolean;
}

/** The current state of one message: from the open chat's shard, otherwise from the server. */
export function useMessage(conversationId: string, messageId: string | undefined): LiveMessage {
	const client = useClient();
	const cachedMessage = useRecord(use(MessageShardContext).messages, messageId);
	const { data, isLoading } = useQuery({
		...getMessageQuery(client, conversationId, messageId ?? ""),
		enabled: messageId !== undefined && !cachedMessage,
	});
	const [message] = useChangedMessages(cachedMessage ? [cachedMessage] : (data?.messages ?? []));
	return { message, isLoading };
}
