import { router, useNavigation } from "expo-router";
import { useClient } from "@/contexts/session-context";
import { openDirectConversation } from "@/src/actions/conversations";
import { type Action, useAction } from "./useAction";

/** Replaces the current screen with the direct chat with a user, creating the chat if needed. */
export function useOpenDirectChat(): Action<[userId: string]> {
	const client = useClient();
	const navigation = useNavigation();
	return useAction(async (userId: string) => {
		const conversationId = await openDirectConversation(client, userId);
		// After Back, this would replace the chat list.
		if (navigation.isFocused()) router.replace(`/chat/${conversationId}`);
	});
}
