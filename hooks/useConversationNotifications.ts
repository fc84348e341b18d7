import { useEffect } from "react";
import { useClient } from "@/contexts/session-context";
import { dismissChatNotifications, promptForNotifications } from "@/src/actions/notifications";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** Clears a chat's notifications when it comes into view. The first chat also asks for the permission. */
export function useConversationNotifications(conversationId: string): void {
	const client = useClient();
	const isVisible = useIsScreenVisible();

	useEffect(() => {
		if (!isVisible) return;
		dismissChatNotifications(client, conversationId);
		void promptForNotifications(client);
	}, [client, conversationId, isVisible]);
}
