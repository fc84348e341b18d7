import { describe, expect, it } from "vitest";
import { createDirectChat, sendText } from "../support/chats";
import { getErrorCode } from "../support/meetings";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

function createMessageTask(user, { id, conversationId }) {
	return user.api.post("/tasks", { title: "Buy milk", source: { type: "message", conversationId, messageId: id } });
}

describe("a task made from a message", () => {
	it("keeps its link through an edit", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ben, conversationId, "Buy milk");
		await ana.api.patch(`/tasks/${(await createMessageTask(ana, message)).body.id}`, { progress: 50 });
		const [task] = (await ana.api.get("/tasks")).body.tasks;
		expect(task.source).toEqual({ type: "message", conversationId, messageId: message.id });
	});

	it("is accepted after the message was deleted", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ben, conversationId, "Buy milk");
		await ana.sendRequest("message:delete", { messageId: message.id, deleteScope: "me" });
		expect((await createMessageTask(ana, message)).status).toBe(201);
	});

	it("is refused for a disappearing message", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await ben.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
		expect(await getErrorCode(createMessageTask(ana, await sendText(ben, conversationId, "PIN 8820")))).toBe(
			"forbidden",
		);
	});
});
