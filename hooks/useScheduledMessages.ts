import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { ScheduledMessage } from "@tern/protocol/scheduled-messages";
import { useClient } from "@/contexts/session-context";
import { getScheduledMessagesQuery } from "@/src/api/planning-queries";

/** The scheduled messages of one chat, or of every chat when `conversationId` is undefined. */
export function useScheduledMessages(conversationId: string | undefined): UseQueryResult<ScheduledMessage[]> {
	return useQuery({
		...getScheduledMessagesQuery(useClient()),
		select: (messages) => messages.filter((message) => !conversationId || message.conversationId === conversationId),
	});
}
