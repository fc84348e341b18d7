import { describe, expect, it } from "vitest";
import { createDirectChat, createTextPayload, listMessages, sendNumberedTexts, sendText } from "../support/chats";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();

describe("message:send", () => {
	it("acks, broadcasts and stores the same message", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Train at 6");
		expect(message).toMatchObject({ body: "Train at 6", senderId: ana.id, sequence: 1, changeId: 1, status: "sent" });
		expect(message).toMatchObject(await ben.waitForEvent("message:new"));
		expect(await listMessages(ana, conversationId)).toEqual([message]);
	});

	it("ignores a senderId in the payload", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const ack = await ana.sendRequest("message:send", { ...createTextPayload(conversationId, "Hi"), senderId: ben.id });
		expect(ack.data.senderId).toBe(ana.id);
	});

	it("reaches the sender's other device", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const tablet = await connectSocket(server, await signInAgain(server, ana));
		await sendText(ana, conversationId, "Train at 6");
		expect((await tablet.waitForEvent("message:new")).body).toBe("Train at 6");
	});

	it("stores a repeated clientId once, also when the copies arrive together", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const payload = createTextPayload(conversationId, "Train at 6");
		const payloads = [
			createTextPayload(conversationId, "Before"),
			payload,
			payload,
			createTextPayload(conversationId, "After"),
			payload,
		];
		const acks = await Promise.all(payloads.map((entry) => ana.sendRequest("message:send", entry)));
		expect(acks.map((ack) => ack.data.sequence)).toEqual([1, 2, 2, 3, 2]);
	});

	it("broadcasts a repeated clientId again", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const payload = createTextPayload(conversationId, "Train at 6");
		await ana.sendRequest("message:send", payload);
		await ana.sendRequest("message:send", payload);
		expect(await ben.listEvents("message:new")).toMatchObject([{ sequence: 1 }, { sequence: 1 }]);
	});

	it("stores the same words with a new clientId as a second message", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await sendText(ana, conversationId, "Train at 6");
		expect((await sendText(ana, conversationId, "Train at 6")).sequence).toBe(2);
	});

	it("numbers concurrent messages without gaps, each sender's in order", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const batches = await Promise.all([
			sendNumberedTexts(ana, conversationId, 150),
			sendNumberedTexts(ben, conversationId, 150),
		]);
		const messages = batches.flat().sort((first, second) => first.sequence - second.sequence);
		expect(messages.map((message) => message.sequence)).toEqual(Array.from({ length: 300 }, (_, index) => index + 1));
		expect(messages.filter((message) => message.senderId === ana.id)).toEqual(batches[0]);
	});

	it.each([
		"'); DROP TABLE messages; --",
		'<b>"\\u0000"</b> 100%_',
		"👩🏽‍🚀 مرحبا e\u0301\n\n  indented",
		"x".repeat(16_000),
	])("keeps body %# exactly", async (body) => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendText(ana, conversationId, body);
		expect(await listMessages(ben, conversationId)).toMatchObject([{ body }]);
	});

	it.each([
		["body", " \n "],
		["body", "x".repeat(16_001)],
		["body", "a\u0000b"],
		["body", "a\ud800"],
		["kind", "system"],
		["clientId", "1"],
		["conversationId", null],
	])("names %s when it is invalid (case %#)", async (field, value) => {
		const { ana, conversationId } = await createDirectChat(server);
		const { error } = await ana.sendRequest("message:send", {
			...createTextPayload(conversationId, "Hi"),
			[field]: value,
		});
		expect([error.code, Object.keys(error.fields)]).toEqual(["invalid_input", [field]]);
	});

	it("answers an event that has no payload", async () => {
		const { ana } = await createDirectChat(server);
		expect((await ana.socket.emitWithAck("message:send")).error.code).toBe("invalid_input");
	});
});
