import type { ScheduledFields, ScheduledMessage, ScheduleMessageInput } from "@tern/protocol/scheduled-messages";
import type { AppClient } from "@/src/client";
import { refetchScheduledMessages } from "@/src/sync/scheduled-messages";

export async function updateScheduledMessage(client: AppClient, id: string, fields: ScheduledFields): Promise<void> {
	await client.api.patch(`/scheduled-messages/${id}`, fields);
	refetchScheduledMessages(client);
}

/** Repeat it with the same `clientId` after a failure. */
export async function scheduleMessage(client: AppClient, input: ScheduleMessageInput): Promise<void> {
	const { body, sendAt } = input;
	const { data: stored } = await client.api.post<ScheduledMessage>("/scheduled-messages", input);
	// An earlier attempt, whose response was lost, may have stored other values.
	if (stored.body !== body || stored.sendAt !== sendAt)
		await updateScheduledMessage(client, stored.id, { body, sendAt });
	refetchScheduledMessages(client);
}

export async function sendScheduledMessageNow(client: AppClient, id: string): Promise<void> {
	await client.api.post(`/scheduled-messages/${id}/send`);
	refetchScheduledMessages(client);
}

export async function cancelScheduledMessage(client: AppClient, id: string): Promise<void> {
	await client.api.delete(`/scheduled-messages/${id}`);
	refetchScheduledMessages(client);
}
