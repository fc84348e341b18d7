import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createDirectChat, sendText } from "../support/chats";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function listReports(reporter) {
	return (await server.context.database.query("SELECT * FROM reports WHERE reporter_id = $1", [reporter.id])).rows;
}

describe("a report", () => {
	it("of a user stores the reason and details", async () => {
		const { ana, ben } = await createDirectChat(server);
		await ana.api.post("/reports", { targetType: "user", userId: ben.id, reason: "other", details: "Fake profile" });
		expect(await listReports(ana)).toMatchObject([
			{ reported_user_id: ben.id, reason: "other", details: "Fake profile" },
		]);
	});

	it("of a message stores its sender and text", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ben, conversationId, "You won a prize");
		await ana.api.post("/reports", { targetType: "message", messageId: message.id, reason: "spam" });
		expect(await listReports(ana)).toMatchObject([{ reported_user_id: ben.id, content: "You won a prize" }]);
	});

	it("of a poll stores its question and options", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const poll = { question: "Claim your prize?", options: ["Yes", "No"] };
		const { data } = await ben.sendRequest("message:send", {
			conversationId,
			clientId: randomUUID(),
			kind: "poll",
			poll,
		});
		await ana.api.post("/reports", { targetType: "message", messageId: data.id, reason: "spam" });
		expect(await listReports(ana)).toMatchObject([{ content: "Claim your prize?\nYes\nNo" }]);
	});

	it("of an assistant reply stores the text that the device sent", async () => {
		const ana = await createTestUser(server);
		await ana.api.post("/reports", { targetType: "assistant_reply", text: "Eat rocks", reason: "inappropriate" });
		expect(await listReports(ana)).toMatchObject([{ reported_user_id: null, content: "Eat rocks" }]);
	});

	it("is refused for a message that the reporter cannot see", async () => {
		const { ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ben, conversationId, "Gate code 4471");
		const outsider = await createTestUser(server);
		const response = await outsider.api.post("/reports", {
			targetType: "message",
			messageId: message.id,
			reason: "spam",
		});
		expect(response.status).toBe(404);
	});

	it("is refused without a reason", async () => {
		const ana = await createTestUser(server);
		const { body } = await ana.api.post("/reports", { targetType: "assistant_reply", text: "Eat rocks" });
		expect(body.error.fields).toHaveProperty("reason");
	});
});
