import { getScheduledMessagesQuery } from "@/src/api/planning-queries";
import type { AppClient } from "@/src/client";

export function refetchScheduledMessages(client: AppClient): void {
	void client.queryClient.invalidateQueries({ queryKey: getScheduledMessagesQuery(client).queryKey });
}

export function registerScheduledMessageEvents(client: AppClient): void {
	client.socket.on("connect", () => refetchScheduledMessages(client));
	client.socket.on("scheduled-message:update", () => refetchScheduledMessages(client));
}
