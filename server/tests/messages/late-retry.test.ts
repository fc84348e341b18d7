import { expect, test } from "vitest";
import { deleteExpiredMessages } from "../../src/expiry/jobs";
import { deleteOldTombstones } from "../../src/messages/tombstones";
import { createDirectChat, createTextPayload } from "../support/chats";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();
const DAY_SECONDS = 86_400;

async function sendAndClear() {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const payload = createTextPayload(conversationId, "Hello");
	await ana.sendRequest("message:send", payload);
	for (const user of [ana, ben]) await user.api.delete(`/conversations/${conversationId}`);
	return { ana, payload };
}

test("a send that is retried after its message expired is not stored again", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	await ana.api.patch(`/conversations/${conversationId}`, { disappearSeconds: DAY_SECONDS });
	const payload = createTextPayload(conversationId, "Hello");
	await ana.sendRequest("message:send", payload);
	server.clock.advanceSeconds(DAY_SECONDS);
	await deleteExpiredMessages(server.context);

	expect(await ana.sendRequest("message:send", payload)).toMatchObject({ error: { code: "message_gone" } });
});

test("a send that is retried after both members cleared the chat is not stored again", async () => {
	const { ana, payload } = await sendAndClear();
	expect(await ana.sendRequest("message:send", payload)).toMatchObject({ error: { code: "message_gone" } });
});

test.each([
	{ dayCount: 179, expectedCount: 1 },
	{ dayCount: 182, expectedCount: 0 },
])("$expectedCount tombstones remain after $dayCount days", async ({ dayCount, expectedCount }) => {
	const { ana } = await sendAndClear();
	server.clock.advanceSeconds(dayCount * DAY_SECONDS);
	await deleteOldTombstones(server.context);

	const result = await server.context.database.query("SELECT FROM message_tombstones WHERE sender_id = $1", [ana.id]);
	expect(result.rowCount).toBe(expectedCount);
});
