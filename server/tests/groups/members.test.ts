import { describe, expect, it } from "vitest";
import { leaveAllGroupsAndChannels } from "../../src/groups/leave-conversation";
import {
	createConnectedUser,
	createDirectChat,
	createTextPayload,
	getConversation,
	listMessages,
	sendText,
} from "../support/chats";
import { addMember, createGroupChat, listSystemEvents, removeMember, setRole } from "../support/groups";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function listRoles(user, conversationId) {
	const { body } = await user.api.get(`/conversations/${conversationId}/members`);
	return body.members.map(({ displayName, role }) => `${displayName}: ${role}`);
}

describe("adding a member", () => {
	it("shows them nothing from before they joined", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		await sendText(ana, conversationId, "Gate code 4471");
		const dara = await createTestUser(server);
		await addMember(ana, conversationId, dara);
		expect(await listMessages(dara, conversationId)).toMatchObject([
			{ systemEvent: { type: "members_added", userIds: [dara.id] } },
		]);
	});

	it("does not mark earlier messages as read by them", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		await sendText(ana, conversationId, "Before");
		const dara = await createConnectedUser(server);
		await addMember(ana, conversationId, dara);
		const message = await sendText(ana, conversationId, "After");
		await dara.sendRequest("message:status", { conversationId, messageId: message.id, status: "read" });
		expect((await listMessages(ana, conversationId)).filter(({ body }) => body)).toMatchObject([
			{ body: "Before", status: "sent" },
			{ body: "After", status: "read" },
		]);
	});

	it("changes nothing for a current member", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await addMember(ana, conversationId, ben);
		expect(await listSystemEvents(ben, conversationId)).toEqual([{ type: "group_created" }]);
	});

	it("is refused to a member who is not an admin", async () => {
		const { ben, conversationId } = await createGroupChat(server);
		expect((await addMember(ben, conversationId, await createTestUser(server))).status).toBe(403);
	});

	it("is refused in a direct conversation", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		expect((await addMember(ana, conversationId, await createTestUser(server))).status).toBe(403);
	});
});

describe("removing a member", () => {
	it("tells their devices to erase the conversation", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await removeMember(ana, conversationId, ben);
		expect(await ben.listEvents("conversation:remove")).toEqual([{ conversationId }]);
	});

	it("sends them no later message", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await removeMember(ana, conversationId, ben);
		await sendText(ana, conversationId, "Gate code 4471");
		expect(await ben.listEvents("message:new")).toMatchObject([{ systemEvent: { type: "group_created" } }]);
	});

	it("refuses their later messages", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await removeMember(ana, conversationId, ben);
		const ack = await ben.sendRequest("message:send", createTextPayload(conversationId, "Hello?"));
		expect(ack.error.code).toBe("not_member");
	});

	it("is refused to a member who is not an admin", async () => {
		const { ben, cleo, conversationId } = await createGroupChat(server);
		expect((await removeMember(ben, conversationId, cleo)).status).toBe(403);
	});
});

describe("roles", () => {
	it("let an admin appoint another", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server);
		await setRole(ana, conversationId, ben, "admin");
		await setRole(ben, conversationId, cleo, "admin");
		expect(await listRoles(ana, conversationId)).toEqual(["Ana: owner", "Ben: admin", "Cleo: admin"]);
	});

	it("let the owner hand over and stay an admin", async () => {
		const { ana, cleo, conversationId } = await createGroupChat(server);
		await setRole(ana, conversationId, cleo, "owner");
		expect(await listRoles(ana, conversationId)).toEqual(["Cleo: owner", "Ana: admin", "Ben: member"]);
	});

	it("refuse a member's self-promotion", async () => {
		const { ben, conversationId } = await createGroupChat(server);
		expect((await setRole(ben, conversationId, ben, "admin")).status).toBe(403);
	});

	it.each([
		["remove the owner", ({ ana, ben, conversationId }) => removeMember(ben, conversationId, ana)],
		["demote the owner", ({ ana, ben, conversationId }) => setRole(ben, conversationId, ana, "member")],
		["take ownership", ({ ben, conversationId }) => setRole(ben, conversationId, ben, "owner")],
		["delete the group", ({ ben, conversationId }) => ben.api.delete(`/conversations/${conversationId}`)],
	])("do not let an admin %s", async (_description, sendRequest) => {
		const chat = await createGroupChat(server);
		await setRole(chat.ana, chat.conversationId, chat.ben, "admin");
		expect((await sendRequest(chat)).status).toBe(403);
	});

	it("exclude the posting role of a group from a channel", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server, { type: "channel" });
		const { body } = await setRole(ana, conversationId, ben, "member");
		expect(body.error.fields).toEqual({ role: '"member" does not exist in a channel' });
	});
});

describe("when the owner leaves", () => {
	it("the longest-standing member becomes the owner, and a system message says so", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server);
		await removeMember(ana, conversationId, ana);
		expect(await getConversation(cleo, conversationId)).toMatchObject({
			ownerId: ben.id,
			lastMessage: { systemEvent: { type: "owner_changed", userIds: [ben.id] } },
		});
	});

	it("an admin comes before a longer-standing member", async () => {
		const { ana, cleo, conversationId } = await createGroupChat(server);
		await setRole(ana, conversationId, cleo, "admin");
		await removeMember(ana, conversationId, ana);
		expect(await listRoles(cleo, conversationId)).toEqual(["Cleo: owner", "Ben: member"]);
	});

	it("the group keeps an owner although the successor leaves at the same time", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server);
		await Promise.all([removeMember(ana, conversationId, ana), removeMember(ben, conversationId, ben)]);
		expect(await listRoles(cleo, conversationId)).toEqual(["Cleo: owner"]);
	});

	it("a channel without another admin is deleted", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server, { type: "channel" });
		await removeMember(ana, conversationId, ana);
		expect((await ben.api.get("/conversations")).body.conversations).toEqual([]);
	});
});

it("leaveAllGroupsAndChannels keeps only direct conversations", async () => {
	const { ana, ben } = await createGroupChat(server);
	await ana.api.post("/conversations", { type: "channel", title: "News" });
	await ana.api.post("/conversations", { type: "direct", memberIds: [ben.id] });
	await leaveAllGroupsAndChannels(server.context, ana.id);
	expect((await ana.api.get("/conversations")).body.conversations).toMatchObject([{ type: "direct" }]);
});

it.each(["INÊS", "ines"])("the member list finds Inês by the query %s", async (query) => {
	const { ana, cleo, conversationId } = await createGroupChat(server);
	await cleo.api.patch("/users/me", { displayName: "Inês" });
	const { body } = await ana.api.get(`/conversations/${conversationId}/members?query=${query}`);
	expect(body.members).toMatchObject([{ displayName: "Inês" }]);
});

it("a profile lookup omits a deleted account", async () => {
	const { ana, ben, cleo } = await createGroupChat(server);
	await server.context.database.query("UPDATE users SET deleted_at = now() WHERE id = $1", [cleo.id]);
	const { body } = await ana.api.post("/users/lookup", { userIds: [ben.id, cleo.id] });
	expect(body.users).toMatchObject([{ displayName: "Ben" }]);
});
