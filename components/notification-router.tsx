import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useClient } from "@/contexts/session-context";
import { loadNotifiedConversation } from "@/src/actions/notifications";

/** Opens the screen that a tapped notification names. Mount it beside the navigator that has those screens. */
export function NotificationRouter(): null {
	const client = useClient();
	useEffect(
		() =>
			client.services.push.onNotificationTap(async (data) => {
				await loadNotifiedConversation(client, data);
				router.navigate(data.route as Href);
			}),
		[client],
	);
	return null;
}
