import { describe, expect, it } from "vitest";
import { addMember, createGroupChat, removeMember } from "../support/groups";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function createChatWithLink(type = "group") {
	const chat = await createGroupChat(server, { type });
	const linkPath = `/conversations/${chat.conversationId}/invite-link`;
	const { code } = (await chat.ana.api.post(linkPath)).body;
	return { ...chat, linkPath, code, dara: await createTestUser(server) };
}

function joinByCode(user, code) {
	return user.api.post(`/invite-links/${code}/join`);
}

describe("an invite link", () => {
	it("previews the conversation without its members or messages", async () => {
		const { dara, code, conversationId } = await createChatWithLink();
		expect((await dara.api.get(`/invite-links/${code}`)).body).toEqual({
			conversationId,
			type: "group",
			title: "Book club",
			description: "",
			memberCount: 3,
		});
	});

	it.each([
		["group", "member"],
		["channel", "subscriber"],
	])("admits its holder to a %s as a %s", async (type, role) => {
		const { dara, code } = await createChatWithLink(type);
		expect((await joinByCode(dara, code)).body).toMatchObject({ role, memberCount: 4 });
	});

	it("leaves a current member's role alone", async () => {
		const { ana, code } = await createChatWithLink();
		expect((await joinByCode(ana, code)).body).toMatchObject({ role: "owner", lastChangeId: 1 });
	});

	it.each(["post", "delete"])("stops working after a %s to its path", async (method) => {
		const { ana, dara, code, linkPath } = await createChatWithLink();
		await ana.api[method](linkPath);
		expect((await joinByCode(dara, code)).body.error.code).toBe("invalid_invite_link");
	});

	it.each(["get", "post", "delete"])("refuses a %s from a member who is not an admin", async (method) => {
		const { ben, linkPath } = await createChatWithLink();
		expect((await ben.api[method](linkPath)).status).toBe(403);
	});

	it("does not readmit someone whom an admin removed", async () => {
		const { ana, ben, code, conversationId } = await createChatWithLink();
		await removeMember(ana, conversationId, ben);
		expect((await joinByCode(ben, code)).body.error.code).toBe("removed_by_admin");
	});

	it("readmits someone who was added back and then left", async () => {
		const { ana, ben, code, conversationId } = await createChatWithLink();
		await removeMember(ana, conversationId, ben);
		await addMember(ana, conversationId, ben);
		await removeMember(ben, conversationId, ben);
		expect((await joinByCode(ben, code)).status).toBe(200);
	});

	it("has a landing page that opens the app", async () => {
		const { body } = await createHttpClient(server).get("/join/0a1b2c");
		expect(body).toContain('href="tern://join/0a1b2c"');
	});
});
