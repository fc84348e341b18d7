import { router } from "expo-router";
import { useClient } from "@/contexts/session-context";
import { openDirectConversation } from "@/src/actions/conversations";
import { type Action, useAction } from "./useAction";

/** Replaces the current screen with the direct chat with a user, creating the chat if needed. */
export function useOpenDirectChat(): Action<[userId: string]> {
	const client = useClient();
	return useAction(async (userId: string) => router.replace(`/chat/${await openDirectConversation(client, userId)}`));
}
