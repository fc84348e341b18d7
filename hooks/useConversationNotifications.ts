import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useClient } from "@/contexts/session-context";
import { dismissChatNotifications, promptForNotifications } from "@/src/actions/notifications";
import { useIsForeground } from "./useIsForeground";

/** Clears a chat's notifications when it comes into view. The first chat also asks for the permission. */
export function useConversationNotifications(conversationId: string): void {
	const client = useClient();
	const isFocused = useIsFocused();
	const isForeground = useIsForeground();

	useEffect(() => {
		if (!isFocused || !isForeground) return;
		dismissChatNotifications(client, conversationId);
		void promptForNotifications(client);
	}, [client, conversationId, isFocused, isForeground]);
}
