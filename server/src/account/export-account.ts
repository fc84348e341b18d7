import type { ServerContext } from "../context";
import { queryRows } from "../core/database";
import { listMemberships } from "../memberships/queries";
import { getUser } from "../users/queries";
import { listExportedMessages, SECTION_QUERIES } from "./export-queries";

async function* iterateMessages({ database, clock }: ServerContext, userId: string): AsyncGenerator<object> {
	for (const { conversationId } of await listMemberships(database, userId)) {
		let afterSequence: number | undefined = 0;
		while (afterSequence !== undefined) {
			const messages = await listExportedMessages(database, userId, clock.now(), conversationId, afterSequence);
			yield* messages;
			afterSequence = messages.at(-1)?.sequence;
		}
	}
}

/** Yields one JSON document in chunks, so that memory use does not depend on the number of messages. */
export async function* generateExport(context: ServerContext, userId: string): AsyncGenerator<string> {
	const { database } = context;
	yield `{\n"account": ${JSON.stringify(await getUser(database, userId), null, "\t")}`;
	for (const [name, sql] of Object.entries(SECTION_QUERIES)) {
		yield `,\n"${name}": ${JSON.stringify(await queryRows(database, sql, [userId]), null, "\t")}`;
	}
	yield `,\n"messages": [`;
	let separator = "";
	for await (const message of iterateMessages(context, userId)) {
		yield `${separator}\n\t${JSON.stringify(message)}`;
		separator = ",";
	}
	yield "\n]\n}\n";
}
