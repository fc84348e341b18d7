import { describe, expect, it } from "vitest";
import {
	createConnectedUser,
	createDirectChat,
	createTextPayload,
	listMessages,
	sendNumberedTexts,
	sendText,
} from "../support/chats";
import { addMember, createGroupChat } from "../support/groups";
import { uploadPhoto } from "../support/media";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

/** Ana, Ben and Cleo share a group, and Ana and Ben also a direct chat. */
async function createTwoChats() {
	const { conversationId: groupId, ...users } = await createGroupChat(server);
	const { body } = await users.ana.api.post("/conversations", { type: "direct", memberIds: [users.ben.id] });
	return { ...users, groupId, directId: body.id };
}

function sendWithReference(sender, conversationId, reference) {
	return sender.sendRequest("message:send", { ...createTextPayload(conversationId, "Payload text"), ...reference });
}

describe("a reply", () => {
	it("carries the original's id and none of its text", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const original = await sendText(ana, conversationId, "Gate code");
		const { data: reply } = await sendWithReference(ben, conversationId, { replyToId: original.id });
		expect(reply.replyToId).toBe(original.id);
		expect(JSON.stringify(reply)).not.toContain("Gate code");
	});

	it("refuses an original in another conversation", async () => {
		const { ana, groupId, directId } = await createTwoChats();
		const original = await sendText(ana, directId, "Private");
		const ack = await sendWithReference(ana, groupId, { replyToId: original.id });
		expect(Object.keys(ack.error.fields)).toEqual(["replyToId"]);
	});

	it("has an original that a later member cannot fetch", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		const original = await sendText(ana, conversationId, "Old plan");
		const dana = await createConnectedUser(server);
		await addMember(ana, conversationId, dana);
		expect((await dana.api.get(`/conversations/${conversationId}/messages/${original.id}`)).status).toBe(404);
	});
});

describe("a forward", () => {
	it("takes its text from the original, not from the payload", async () => {
		const { ana, ben, groupId, directId } = await createTwoChats();
		const original = await sendText(ben, directId, "Train at 6");
		const ack = await sendWithReference(ana, groupId, { forwardedFromId: original.id });
		expect(ack.data).toMatchObject({ body: "Train at 6", senderId: ana.id, forwardedFromId: original.id });
	});

	it("cannot be edited", async () => {
		const { ana, ben, groupId, directId } = await createTwoChats();
		const original = await sendText(ben, directId, "Train at 6");
		const { data: copy } = await sendWithReference(ana, groupId, { forwardedFromId: original.id });
		expect((await ana.sendRequest("message:edit", { messageId: copy.id, body: "Train at 7" })).error.code).toBe(
			"forbidden",
		);
	});

	it("refuses an original that the sender cannot see", async () => {
		const { ben, cleo, groupId, directId } = await createTwoChats();
		const original = await sendText(ben, directId, "Private");
		expect((await sendWithReference(cleo, groupId, { forwardedFromId: original.id })).error.code).toBe("not_found");
	});

	it("needs no content in its payload", async () => {
		const { ana, ben, groupId, directId } = await createTwoChats();
		const original = await sendText(ben, directId, "Train at 6");
		const ack = await sendWithReference(ana, groupId, { forwardedFromId: original.id, body: undefined });
		expect(ack.data.body).toBe("Train at 6");
	});

	it("returns its copy when it is retried after the original was deleted", async () => {
		const { ana, ben, groupId, directId } = await createTwoChats();
		const original = await sendText(ben, directId, "Train at 6");
		const { data: copy } = await sendWithReference(ana, groupId, { forwardedFromId: original.id });
		await ben.sendRequest("message:delete", { messageId: original.id, deleteScope: "everyone" });
		const ack = await sendWithReference(ana, groupId, { forwardedFromId: original.id, clientId: copy.clientId });
		expect(ack.data.id).toBe(copy.id);
	});

	it("does not name the uploader of its media", async () => {
		const { ana, ben, cleo, groupId, directId } = await createTwoChats();
		const photo = await uploadPhoto(server, ben);
		const { data: original } = await sendWithReference(ben, directId, { kind: "image", mediaId: photo.id });
		await sendWithReference(ana, groupId, { forwardedFromId: original.id });
		const copies = [
			await cleo.waitForEvent("message:new", ({ media }) => media),
			(await listMessages(cleo, groupId)).at(-1),
		];
		expect(copies.map(({ media }) => media.ownerId)).toEqual([ana.id, ana.id]);
	});

	it("refuses a disappearing message", async () => {
		const { ana, groupId, directId } = await createTwoChats();
		await ana.api.patch(`/conversations/${directId}`, { disappearSeconds: 86_400 });
		const original = await sendText(ana, directId, "PIN 8820");
		expect((await sendWithReference(ana, groupId, { forwardedFromId: original.id })).error.code).toBe("forbidden");
	});
});

describe("a page after a sequence", () => {
	it("holds the next 50 messages in ascending order", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await sendNumberedTexts(ana, conversationId, 60);
		const { body } = await ana.api.get(`/conversations/${conversationId}/messages?afterSequence=5`);
		expect([body.messages[0].body, body.messages.at(-1).body, body.hasMore]).toEqual(["6", "55", true]);
	});
});
