import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { deleteExpiredMessages } from "../../src/expiry/jobs";
import { indexSearchBlocks } from "../../src/search/jobs";
import { createDirectChat, sendText } from "../support/chats";
import { dumpDatabase } from "../support/database-dump";
import { uploadFile } from "../support/media";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();
const { database } = server.context;

async function setLastChangeId(conversationId, lastChangeId) {
	await database.query("UPDATE conversations SET last_change_id = $2 WHERE id = $1", [conversationId, lastChangeId]);
}

async function indexFirstBlock(conversationId) {
	await setLastChangeId(conversationId, 1_000);
	await indexSearchBlocks(database);
}

async function listBlockWords(conversationId) {
	const { rows } = await database.query("SELECT words FROM search_blocks WHERE conversation_id = $1", [conversationId]);
	return rows.map(({ words }) => words);
}

async function searchSequences(user, query) {
	const { body } = await user.api.get(`/messages/search?${new URLSearchParams({ query })}`);
	return body.messages.map(({ sequence }) => sequence);
}

test("a block holds each folded word once", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	await sendText(ana, conversationId, "Café ferry");
	await sendText(ana, conversationId, "FERRY pier");
	await indexFirstBlock(conversationId);
	expect(await listBlockWords(conversationId)).toEqual(["cafe ferry pier"]);
});

test("matches on both sides of a block's end are found once each, newest first", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	await setLastChangeId(conversationId, 997);
	for (let count = 0; count < 4; count += 1) await sendText(ana, conversationId, "Ferry");
	await indexSearchBlocks(database);
	expect(await searchSequences(ana, "ferry")).toEqual([1_001, 1_000, 999, 998]);
});

test("a block that can still receive a message is not indexed", async () => {
	const { conversationId } = await createDirectChat(server);
	await setLastChangeId(conversationId, 998);
	await indexSearchBlocks(database);
	expect(await listBlockWords(conversationId)).toEqual([]);
});

test("a file in an indexed block is found by its name", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const { body: media } = await uploadFile(server, ana, "file", "content", "Résumé.txt");
	await ana.sendRequest("message:send", { conversationId, clientId: randomUUID(), kind: "file", mediaId: media.id });
	await indexFirstBlock(conversationId);
	expect(await searchSequences(ana, "resume")).toEqual([1]);
});

test("a message edited after its block was indexed is found by its new text", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const message = await sendText(ana, conversationId, "Train");
	await indexFirstBlock(conversationId);
	await ana.sendRequest("message:edit", { messageId: message.id, body: "Ferry" });
	expect(await searchSequences(ana, "ferry")).toEqual([1]);
});

test("indexing waits for an edit that has not committed", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const message = await sendText(ana, conversationId, "Train");
	const editor = await database.connect();
	await editor.query("BEGIN");
	await editor.query("UPDATE messages SET body = 'Ferry' WHERE id = $1", [message.id]);
	const indexing = indexFirstBlock(conversationId);
	const waitingLocks = `SELECT FROM pg_locks JOIN pg_database ON oid = database
		WHERE locktype = 'advisory' AND NOT granted AND datname = current_database()`;
	await expect.poll(async () => (await database.query(waitingLocks)).rowCount, { timeout: 20_000 }).toBe(1);
	await editor.query("COMMIT");
	editor.release();
	await indexing;
	expect(await listBlockWords(conversationId)).toEqual(["ferry"]);
});

test("a deleted message leaves none of its words in the database", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const message = await sendText(ana, conversationId, "marzipan");
	await indexFirstBlock(conversationId);
	await ana.sendRequest("message:delete", { messageId: message.id, deleteScope: "everyone" });
	expect(await dumpDatabase(server)).not.toContain("marzipan");
});

test("an expired message leaves none of its words in the database", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	await ana.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
	await sendText(ana, conversationId, "quince");
	await indexFirstBlock(conversationId);
	server.clock.advanceSeconds(86_400);
	await deleteExpiredMessages(server.context);
	expect(await dumpDatabase(server)).not.toContain("quince");
});
