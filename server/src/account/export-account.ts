import type { Conversation } from "@tern/protocol/conversations";
import { pick } from "es-toolkit";
import type { ServerContext } from "../context";
import { listConversations } from "../conversations/queries";
import { queryRows } from "../core/database";
import { getUser } from "../users/queries";
import { listExportedMessages, SECTION_QUERIES } from "./export-queries";

async function* iterateMessages(
	{ database, clock }: ServerContext,
	userId: string,
	conversations: Conversation[],
): AsyncGenerator<object> {
	for (const { id } of conversations) {
		let afterSequence: number | undefined = 0;
		while (afterSequence !== undefined) {
			const messages = await listExportedMessages(database, userId, clock.now(), id, afterSequence);
			yield* messages;
			afterSequence = messages.at(-1)?.sequence;
		}
	}
}

function formatProperty(name: string, value: unknown): string {
	return `"${name}": ${JSON.stringify(value, null, "\t")},\n`;
}

/** Yields one JSON document in chunks, so that memory use does not depend on the number of messages. */
export async function* generateExport(context: ServerContext, userId: string): AsyncGenerator<string> {
	const { database, clock } = context;
	const conversations = await listConversations(database, userId, clock.now());
	const summaries = conversations.map((conversation) => pick(conversation, ["id", "type", "title", "peer", "role"]));
	yield "{\n";
	yield formatProperty("account", await getUser(database, userId));
	yield formatProperty("conversations", summaries);
	for (const [name, sql] of Object.entries(SECTION_QUERIES)) {
		yield formatProperty(name, await queryRows(database, sql, [userId]));
	}
	yield '"messages": [';
	let separator = "";
	for await (const message of iterateMessages(context, userId, conversations)) {
		yield `${separator}\n\t${JSON.stringify(message)}`;
		separator = ",";
	}
	yield "\n]\n}\n";
}
