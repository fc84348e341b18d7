import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createTextPayload, getConversation, listMessages, sendText } from "../support/chats";
import { addMember, createGroupChat, listSystemEvents, removeMember, setRole } from "../support/groups";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function insertUsers(count) {
	const { rows } = await server.context.database.query(
		`INSERT INTO users (username, time_zone, password_hash, created_at)
		SELECT md5(random()::text), 'UTC', '', now() FROM generate_series(1, $1) RETURNING id`,
		[count],
	);
	return rows.map((row) => row.id);
}

function createGroup(owner, memberIds, title = "Choir") {
	return owner.api.post("/conversations", { type: "group", title, memberIds });
}

describe("a new group", () => {
	it("is listed for its members with a system message that is not unread", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		expect(await getConversation(ben, conversationId)).toMatchObject({
			title: "Book club",
			ownerId: ana.id,
			role: "member",
			memberCount: 3,
			unreadCount: 0,
			lastMessage: { kind: "system", senderId: ana.id, body: null, systemEvent: { type: "group_created" } },
		});
	});

	it("delivers messages to members who were already connected", async () => {
		const { ben, cleo, conversationId } = await createGroupChat(server);
		await sendText(ben, conversationId, "Chapter 3?");
		expect((await cleo.listEvents("message:new")).at(-1).body).toBe("Chapter 3?");
	});

	it("includes receipts only for a member who has posted", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await sendText(ben, conversationId, "Chapter 3?");
		expect((await getConversation(ana, conversationId)).receipts).toHaveLength(0);
		expect((await getConversation(ben, conversationId)).receipts).toHaveLength(2);
	});

	it("counts the creator and a repeated id once", async () => {
		const [ana, ben] = [await createTestUser(server), await createTestUser(server)];
		expect((await createGroup(ana, [ben.id, ana.id, ben.id])).body).toMatchObject({ role: "owner", memberCount: 2 });
	});

	it("is refused with a blank title", async () => {
		const { body } = await createGroup(await createTestUser(server), [], " \u200b ");
		expect(body.error.fields).toEqual({ title: "has no visible character" });
	});

	it("is refused with an unknown member", async () => {
		expect((await createGroup(await createTestUser(server), [randomUUID()])).status).toBe(404);
	});
});

describe("the limit of 1,000 members", () => {
	it("refuses a larger group", async () => {
		const { body } = await createGroup(await createTestUser(server), await insertUsers(1000));
		expect(body.error).toEqual({ code: "group_full", message: "memberCount=1001 exceeds maxMembers=1000" });
	});

	it("admits one of two users added at once to a group of 999", async () => {
		const ana = await createTestUser(server);
		const { body: group } = await createGroup(ana, await insertUsers(998));
		const responses = await Promise.all((await insertUsers(2)).map((id) => addMember(ana, group.id, { id })));
		expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
	});

	it("does not apply to a channel", async () => {
		const { ana, conversationId } = await createGroupChat(server, { type: "channel" });
		await ana.api.post(`/conversations/${conversationId}/members`, { memberIds: await insertUsers(1000) });
		expect((await getConversation(ana, conversationId)).memberCount).toBe(1003);
	});
});

describe("a channel", () => {
	const createChannel = () => createGroupChat(server, { type: "channel" });

	it("refuses a subscriber's post", async () => {
		const { ben, conversationId } = await createChannel();
		const ack = await ben.sendRequest("message:send", createTextPayload(conversationId, "Hello"));
		expect(ack.error.code).toBe("forbidden");
	});

	it("accepts an admin's post", async () => {
		const { ana, ben, conversationId } = await createChannel();
		await setRole(ana, conversationId, ben, "admin");
		expect((await sendText(ben, conversationId, "Doors at 7")).body).toBe("Doors at 7");
	});

	it("shows a new subscriber its history, already read", async () => {
		const { ana, conversationId } = await createChannel();
		await sendText(ana, conversationId, "Doors at 7");
		const dev = await createTestUser(server);
		await addMember(ana, conversationId, dev);
		expect((await listMessages(dev, conversationId)).at(-1).body).toBe("Doors at 7");
		expect((await getConversation(dev, conversationId)).unreadCount).toBe(0);
	});

	it("lists only its owner and admins to a subscriber", async () => {
		const { ben, conversationId } = await createChannel();
		const { body } = await ben.api.get(`/conversations/${conversationId}/members`);
		expect(body.members).toMatchObject([{ displayName: "Ana", role: "owner" }]);
	});

	it("does not announce who joins or leaves", async () => {
		const { ana, ben, cleo, conversationId } = await createChannel();
		await removeMember(cleo, conversationId, cleo);
		await addMember(ana, conversationId, cleo);
		expect(await listSystemEvents(ben, conversationId)).toEqual([{ type: "channel_created" }]);
	});
});
