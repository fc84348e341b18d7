import { describe, expect, it } from "vitest";
import { createConnectedUser, createDirectChat, listMessages, sendNumberedTexts, sendText } from "../support/chats";
import { addMember, createGroupChat } from "../support/groups";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();

const setReaction = (user, { id }, emojiCode) => user.sendRequest("reaction:set", { messageId: id, emojiCode });
const setPinned = (user, { id }, pinned) => user.sendRequest("message:pin", { messageId: id, pinned });

async function getLastReactions(user, conversationId) {
	return (await listMessages(user, conversationId)).at(-1).reactions;
}

async function listPinnedBodies(user, conversationId) {
	const { body } = await user.api.get(`/conversations/${conversationId}/pinned-messages`);
	return body.messages.map((message) => message.body);
}

async function getInfo(user, { id, conversationId }) {
	return (await user.api.get(`/conversations/${conversationId}/messages/${id}/info`)).body;
}

describe("reaction:set", () => {
	it("keeps one reaction per user", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Lunch?");
		for (const emojiCode of ["👍", "👩🏽‍🍳"]) await setReaction(ben, message, emojiCode);
		expect(await getLastReactions(ana, conversationId)).toEqual([{ emojiCode: "👩🏽‍🍳", reactionCount: 1 }]);
	});

	it("removes the reaction for null", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Lunch?");
		for (const emojiCode of ["👍", null]) await setReaction(ben, message, emojiCode);
		expect(await getLastReactions(ana, conversationId)).toEqual([]);
	});

	it("counts both spellings of an emoji together", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Lunch?");
		await setReaction(ana, message, "\u2764");
		await setReaction(ben, message, "\u2764\ufe0f");
		expect(await getLastReactions(ana, conversationId)).toEqual([{ emojiCode: "\u2764\ufe0f", reactionCount: 2 }]);
	});

	it.each(["", "ok", "1", "👍👍", ":no_such_code:"])("refuses emojiCode %j", async (emojiCode) => {
		const { ana, conversationId } = await createDirectChat(server);
		const ack = await setReaction(ana, await sendText(ana, conversationId, "Lunch?"), emojiCode);
		expect(Object.keys(ack.error.fields)).toEqual(["emojiCode"]);
	});

	it("sends ownReaction to the user's other device and to nobody else", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const tablet = await connectSocket(server, await signInAgain(server, ben));
		await setReaction(ben, await sendText(ana, conversationId, "Lunch?"), "👍");
		expect((await tablet.waitForEvent("message:update")).ownReaction).toBe("👍");
		expect(await ana.waitForEvent("message:update")).not.toHaveProperty("ownReaction");
	});

	it("lets a subscriber react with a 3D emoji", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server, { type: "channel" });
		await setReaction(ben, await sendText(ana, conversationId, "News"), ":fire:");
		expect(await getLastReactions(ana, conversationId)).toEqual([{ emojiCode: ":fire:", reactionCount: 1 }]);
	});

	it("refuses a user outside the conversation", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const ack = await setReaction(
			await createConnectedUser(server),
			await sendText(ana, conversationId, "Lunch?"),
			"👍",
		);
		expect(ack.error.code).toBe("not_found");
	});
});

describe("message:pin", () => {
	it("lets either person pin and unpin in a direct chat", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const messages = await sendNumberedTexts(ana, conversationId, 3);
		for (const message of messages) await setPinned(ben, message, true);
		await setPinned(ana, messages[1], false);
		expect(await listPinnedBodies(ben, conversationId)).toEqual(["3", "1"]);
	});

	it("refuses a group member who is not an admin", async () => {
		const { ben, conversationId } = await createGroupChat(server);
		expect((await setPinned(ben, await sendText(ben, conversationId, "Mine"), true)).error.code).toBe("forbidden");
	});

	it("refuses the 21st pin, also when the pins arrive together", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const messages = await sendNumberedTexts(ana, conversationId, 21);
		const acks = await Promise.all(messages.map((message) => setPinned(ana, message, true)));
		expect(acks.flatMap((ack) => ack.error?.code ?? [])).toEqual(["pin_limit_reached"]);
	});

	it("lists no pin from before a member joined", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		await setPinned(ana, await sendText(ana, conversationId, "Old plan"), true);
		const dana = await createConnectedUser(server);
		await addMember(ana, conversationId, dana);
		expect(await listPinnedBodies(dana, conversationId)).toEqual([]);
	});
});

describe("message info", () => {
	it("names who reacted", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server);
		const message = await sendText(ana, conversationId, "Lunch?");
		await setReaction(ben, message, "👍");
		expect((await getInfo(cleo, message)).reactions).toMatchObject([{ user: { displayName: "Ben" }, emojiCode: "👍" }]);
	});

	it("names nobody to a subscriber", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server, { type: "channel" });
		const message = await sendText(ana, conversationId, "News");
		await setReaction(ben, message, "👍");
		expect((await getInfo(cleo, message)).reactions).toEqual([]);
	});

	it("shows a reader with receipts off as delivered", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server);
		await cleo.api.patch("/users/me", { readReceipts: false });
		const message = await sendText(ana, conversationId, "Lunch?");
		for (const user of [ben, cleo])
			await user.sendRequest("message:status", { conversationId, messageId: message.id, status: "read" });
		expect((await getInfo(ana, message)).receipts).toMatchObject([
			{ user: { displayName: "Ben" }, status: "read" },
			{ user: { displayName: "Cleo" }, status: "delivered" },
		]);
	});

	it("lists receipts only for the sender", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		expect((await getInfo(ana, await sendText(ben, conversationId, "Lunch?"))).receipts).toEqual([]);
	});
});
