import type { UseQueryOptions } from "@tanstack/react-query";
import type { ScheduledMessage } from "@tern/protocol/scheduled-messages";
import type { UserProfile } from "@tern/protocol/users";
import type { AppClient } from "@/src/client";

/** The user's scheduled messages in every chat, soonest first. Events and reconnection invalidate it. */
export function getScheduledMessagesQuery({ api }: AppClient): UseQueryOptions<ScheduledMessage[]> {
	return {
		queryKey: ["scheduled-messages"],
		staleTime: Number.POSITIVE_INFINITY,
		queryFn: async () =>
			(await api.get<{ scheduledMessages: ScheduledMessage[] }>("/scheduled-messages")).data.scheduledMessages,
	};
}

/** Never cached, because a form reads it only once. */
export function getChatInviteesQuery({ api }: AppClient, conversationId: string): UseQueryOptions<UserProfile[]> {
	return {
		queryKey: ["chat-invitees", conversationId],
		gcTime: 0,
		queryFn: async () =>
			(await api.get<{ invitees: UserProfile[] }>(`/conversations/${conversationId}/invitees`)).data.invitees,
	};
}
