import { randomUUID } from "node:crypto";
import { describe, expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../../dev/server/databases";
import { startTestServer } from "../../../dev/server/test-server";
import { deliverDueMessages } from "../../src/scheduled-messages/delivery";
import { createDirectChat, listMessages, sendText } from "../support/chats";
import { createGroupChat, removeMember } from "../support/groups";
import { getErrorCode, getTimeInMinutes } from "../support/meetings";
import { moveToBackground } from "../support/push";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const server = await setUpServer();

function scheduleMessage(sender, conversationId, fields = {}) {
	const defaults = { conversationId, clientId: randomUUID(), body: "Happy birthday", sendAt: getTimeInMinutes(5) };
	return sender.api.post("/scheduled-messages", { ...defaults, ...fields });
}

function deliverAfterMinutes(minutes, { clock, context } = server) {
	clock.advanceSeconds(minutes * 60);
	return deliverDueMessages(context);
}

async function listBodies(user, conversationId) {
	return (await listMessages(user, conversationId)).flatMap(({ body }) => body ?? []);
}

async function listScheduled(user) {
	return (await user.api.get("/scheduled-messages")).body.scheduledMessages;
}

describe("scheduling", () => {
	it("returns the first message for a repeated clientId", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const clientId = randomUUID();
		await Promise.all([
			scheduleMessage(ana, conversationId, { clientId }),
			scheduleMessage(ana, conversationId, { clientId }),
		]);
		expect(await listScheduled(ana)).toMatchObject([{ body: "Happy birthday", errorCode: null }]);
	});

	it.each([-1, 366 * 24 * 60])("refuses a sendAt %i minutes from now", async (minutes) => {
		const { ana, conversationId } = await createDirectChat(server);
		const { body } = await scheduleMessage(ana, conversationId, { sendAt: getTimeInMinutes(minutes) });
		expect(Object.keys(body.error.fields)).toEqual(["sendAt"]);
	});

	it("refuses a non-member", async () => {
		const { conversationId } = await createDirectChat(server);
		expect(await getErrorCode(scheduleMessage(await createTestUser(server), conversationId))).toBe("not_member");
	});

	it("refuses a channel subscriber", async () => {
		const { ben, conversationId } = await createGroupChat(server, { type: "channel" });
		expect(await getErrorCode(scheduleMessage(ben, conversationId))).toBe("forbidden");
	});

	it("refuses the 101st message", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await Promise.all(
			Array.from({ length: 100 }, () => scheduleMessage(ana, conversationId, { sendAt: getTimeInMinutes(600) })),
		);
		expect(await getErrorCode(scheduleMessage(ana, conversationId))).toBe("schedule_limit_reached");
	});

	it("hides a message from the other member", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const path = `/scheduled-messages/${(await scheduleMessage(ana, conversationId)).body.id}`;
		expect(await listScheduled(ben)).toEqual([]);
		expect(await getErrorCode(ben.api.patch(path, { body: "Changed" }))).toBe("not_found");
		expect(await getErrorCode(ben.api.post(`${path}/send`))).toBe("not_found");
		expect(await getErrorCode(ben.api.delete(path))).toBe("not_found");
	});
});

describe("delivery", () => {
	it("sends nothing early", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await scheduleMessage(ana, conversationId);
		await deliverAfterMinutes(3);
		expect(await listBodies(ben, conversationId)).toEqual([]);
	});

	it("sends from the job queue while the sender is offline", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		ana.socket.disconnect();
		server.clock.advanceSeconds(-60);
		await scheduleMessage(ana, conversationId, { sendAt: getTimeInMinutes(0) });
		server.clock.reset();
		await expect.poll(() => listBodies(ben, conversationId), { timeout: 100_000 }).toEqual(["Happy birthday"]);
	}, 120_000);

	it("sends once and in order when several workers run together", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const sendAt = getTimeInMinutes(5);
		for (const body of ["1", "2", "3"]) await scheduleMessage(ana, conversationId, { body, sendAt });
		await Promise.all([deliverAfterMinutes(6), deliverAfterMinutes(0), deliverAfterMinutes(0)]);
		expect(await listBodies(ben, conversationId)).toEqual(["1", "2", "3"]);
		expect(await listScheduled(ana)).toEqual([]);
	});

	it("sends after a restart", async () => {
		const environment = { DATABASE_URL: await createTemporaryDatabase() };
		onTestFinished(() => dropDatabase(environment.DATABASE_URL));
		const firstServer = await startTestServer(environment);
		const { ana, ben, conversationId } = await createDirectChat(firstServer);
		await scheduleMessage(ana, conversationId);
		await firstServer.stop();

		const secondServer = await startTestServer(environment);
		onTestFinished(() => secondServer.stop());
		await deliverAfterMinutes(60, secondServer);
		expect(await listBodies(await signInAgain(secondServer, ben), conversationId)).toEqual(["Happy birthday"]);
	});

	it("stores no second copy after a crash that followed the send", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { clientId, body } = (await scheduleMessage(ana, conversationId)).body;
		await ana.sendRequest("message:send", { conversationId, clientId, kind: "text", body });
		await deliverAfterMinutes(6);
		expect(await listBodies(ben, conversationId)).toEqual(["Happy birthday"]);
		expect(await listScheduled(ana)).toEqual([]);
	});

	it("does not change when the sender was last seen", async () => {
		const [ana, ben] = await Promise.all([createTestUser(server), createTestUser(server)]);
		const { body: conversation } = await ana.api.post("/conversations", { type: "direct", memberIds: [ben.id] });
		await scheduleMessage(ana, conversation.id);
		await deliverAfterMinutes(6);
		expect((await ben.api.get("/presences")).body.presences).toEqual([
			{ userId: ana.id, online: false, lastSeenAt: null },
		]);
	});

	it("keeps the reply", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const original = await sendText(ben, conversationId, "It's tomorrow");
		await scheduleMessage(ana, conversationId, { replyToId: original.id });
		await deliverAfterMinutes(6);
		expect((await listMessages(ben, conversationId)).at(-1).replyToId).toBe(original.id);
	});

	it("sends the edited text at the edited time", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { id } = (await scheduleMessage(ana, conversationId)).body;
		await ana.api.patch(`/scheduled-messages/${id}`, { body: "Many happy returns", sendAt: getTimeInMinutes(10) });
		await deliverAfterMinutes(6);
		expect(await listBodies(ben, conversationId)).toEqual([]);
		await deliverAfterMinutes(5);
		expect(await listBodies(ben, conversationId)).toEqual(["Many happy returns"]);
	});

	it("does not send a cancelled message", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await ana.api.delete(`/scheduled-messages/${(await scheduleMessage(ana, conversationId)).body.id}`);
		await deliverAfterMinutes(6);
		expect(await listBodies(ben, conversationId)).toEqual([]);
	});

	it("sends 40 replies at once on request", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { id: replyToId } = await sendText(ben, conversationId, "It's today");
		const responses = await Promise.all(
			Array.from({ length: 40 }, () => scheduleMessage(ana, conversationId, { replyToId })),
		);
		await Promise.all(responses.map(({ body }) => ana.api.post(`/scheduled-messages/${body.id}/send`)));
		expect(await listBodies(ben, conversationId)).toHaveLength(41);
	});

	it("keeps the message of a removed member unsent, with the reason", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await scheduleMessage(ben, conversationId);
		await removeMember(ana, conversationId, ben);
		await deliverAfterMinutes(6);
		expect(await listBodies(ana, conversationId)).toEqual([]);
		expect(await listScheduled(ben)).toMatchObject([{ body: "Happy birthday", errorCode: "not_member" }]);
	});

	it("does not send for a suspended account", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await scheduleMessage(ana, conversationId);
		await server.context.database.query("UPDATE users SET suspended_at = now() WHERE id = $1", [ana.id]);
		await deliverAfterMinutes(6);
		expect(await listBodies(ben, conversationId)).toEqual([]);
	});

	it("notifies a sender who has been blocked", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const token = await moveToBackground(ana);
		await scheduleMessage(ana, conversationId);
		await ben.api.put(`/blocks/${ana.id}`);
		await deliverAfterMinutes(6);
		expect(await listBodies(ben, conversationId)).toEqual([]);
		await expect.poll(() => JSON.stringify(server.fakes.push.listPushes(token))).toContain("not sent");
	});
});
