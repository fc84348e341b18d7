import type { CreateReportInput } from "@tern/protocol/reports";
import type { AppClient } from "@/src/client";
import { findDirectConversation } from "./conversations";

export async function setUserBlocked(client: AppClient, userId: string, isBlocked: boolean): Promise<void> {
	await client.api.request({ method: isBlocked ? "PUT" : "DELETE", url: `/blocks/${userId}` });
	const conversation = findDirectConversation(client, userId);
	if (conversation) client.stores.conversations.update(conversation.id, { isPeerBlocked: isBlocked });
	await client.queryClient.invalidateQueries({ queryKey: ["blocks"] });
}

export async function sendReport(client: AppClient, input: CreateReportInput): Promise<void> {
	await client.api.post("/reports", input);
}
