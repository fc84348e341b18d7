import { randomUUID } from "node:crypto";
import type { ServerContext } from "@tern/server/context";
import { upsertDirectConversation } from "@tern/server/conversations/queries";
import { scheduleMessage } from "@tern/server/scheduled-messages/schedule-message";
import { updateUserRow } from "@tern/server/users/queries";
import dayjs from "dayjs";
import { SEED_ACCOUNTS } from "./accounts";

const { alex, maya, daniel, kenji, ines } = SEED_ACCOUNTS;

export async function seedPlanning(context: ServerContext): Promise<void> {
	for (const { id } of [maya, daniel, ines]) await updateUserRow(context.database, id, { shareAvailability: true });

	const conversationId = await upsertDirectConversation(context.database, alex.id, kenji.id, context.clock.now());
	await scheduleMessage(context, alex.id, {
		conversationId,
		clientId: randomUUID(),
		body: "Good luck with the talk today!",
		sendAt: dayjs().add(1, "day").hour(8).startOf("hour").toISOString(),
	});
}
