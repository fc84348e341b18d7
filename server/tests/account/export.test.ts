import { describe, expect, it } from "vitest";
import { createDirectChat, sendNumberedTexts, sendText } from "../support/chats";
import { createGroupChat, removeMember } from "../support/groups";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function getExport(user) {
	return (await user.api.get("/users/me/export")).body;
}

describe("GET /users/me/export", () => {
	it("holds the account and its tasks", async () => {
		const user = await createTestUser(server, { displayName: "Ana" });
		await user.api.post("/tasks", { title: 'Read "Rayuela" 📚' });
		expect(await getExport(user)).toMatchObject({
			account: { displayName: "Ana" },
			tasks: [{ title: 'Read "Rayuela" 📚' }],
		});
	});

	it("holds every message of a conversation longer than one batch", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendNumberedTexts(ana, conversationId, 501);
		await sendNumberedTexts(ben, conversationId, 501);
		expect((await getExport(ana)).messages).toHaveLength(1_002);
	});

	it("omits disappearing messages", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await ana.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
		await sendText(ana, conversationId, "PIN 8820");
		expect((await getExport(ana)).messages).toEqual([]);
	});

	it("omits a group that the user was removed from", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await sendText(ana, conversationId, "Members only");
		await removeMember(ana, conversationId, ben);
		expect(await getExport(ben)).toMatchObject({ conversations: [], messages: [] });
	});

	it("omits an empty conversation that only the other person opened", async () => {
		const { ben } = await createDirectChat(server);
		expect((await getExport(ben)).conversations).toEqual([]);
	});
});
