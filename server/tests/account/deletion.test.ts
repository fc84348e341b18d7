import { describe, expect, it, vi } from "vitest";
import { finishErasures } from "../../src/account/delete-account";
import { getUser, updateUserRow } from "../../src/users/queries";
import { createActiveCall, listLiveCalls } from "../support/calls";
import {
	createConnectedUser,
	createDirectChat,
	createTextPayload,
	getConversation,
	listMessages,
	sendText,
} from "../support/chats";
import { createGroupChat } from "../support/groups";
import { createHttpClient } from "../support/http-client";
import { listStoredObjects, uploadPhoto } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser, PASSWORD } from "../support/users";
import { deleteAccount, forwardText, signIn } from "./support";

const server = await setUpServer();

describe("POST /auth/delete", () => {
	it("keeps the account after a wrong password", async () => {
		const user = await createTestUser(server);
		expect((await deleteAccount(user, "wrong")).body.error.code).toBe("wrong_password");
		expect((await signIn(server, user)).status).toBe(200);
	});

	it("shares the five-attempt lock with sign-in", async () => {
		const user = await createTestUser(server);
		for (let attempt = 0; attempt < 4; attempt++) await signIn(server, user, { password: "wrong" });
		expect((await deleteAccount(user, "wrong")).body.error).toMatchObject({ code: "account_locked", retryAfter: 900 });
	});

	it("makes sign-in fail", async () => {
		const user = await createTestUser(server);
		expect((await deleteAccount(user)).status).toBe(204);
		expect((await signIn(server, user)).body.error.code).toBe("invalid_credentials");
	});

	it("closes the user's sockets", async () => {
		const user = await createConnectedUser(server);
		await deleteAccount(user);
		await expect.poll(() => user.socket.connected).toBe(false);
	});

	it("tells a device that refreshes later that the account is deleted", async () => {
		const user = await createTestUser(server);
		await deleteAccount(user);
		const { body } = await user.api.post("/auth/refresh", { refreshToken: user.refreshToken });
		expect(body.error.code).toBe("account_deleted");
	});

	it("frees the email address", async () => {
		const user = await createTestUser(server);
		await deleteAccount(user);
		const response = await createHttpClient(server).post("/auth/signup", {
			identifier: user.email,
			password: PASSWORD,
		});
		expect(response.status).toBe(201);
	});

	it("frees the username", async () => {
		await deleteAccount(await createTestUser(server, { username: "reused" }));
		expect((await createTestUser(server, { username: "reused" })).username).toBe("reused");
	});

	it("erases a profile update that raced with the deletion", async () => {
		const user = await createTestUser(server);
		await deleteAccount(user);
		await updateUserRow(server.context.database, user.id, { displayName: "Ana" });
		server.clock.advanceSeconds(300);
		await finishErasures(server.context);
		expect((await getUser(server.context.database, user.id)).displayName).toBe("");
	});

	it("finishes an erasure that a storage failure interrupted", async () => {
		const user = await createTestUser(server);
		const photo = await uploadPhoto(server, user);
		vi.spyOn(server.context.adapters.mediaStorage, "deleteObjects").mockRejectedValueOnce(new Error("unreachable"));
		await deleteAccount(user);
		server.clock.advanceSeconds(300);
		await finishErasures(server.context);
		expect(await listStoredObjects(server, `media/${photo.id}`)).toEqual([]);
	});
});

describe("forwarded copies of a deleted user's text", () => {
	/** Ben forwards Ana's post to a group of his own. */
	async function createForwardedPost(type) {
		const { ana, ben, conversationId } = await createGroupChat(server, { type });
		const { body: group } = await ben.api.post("/conversations", { type: "group", title: "Notes", memberIds: [] });
		const copy = await forwardText(ben, group.id, await sendText(ana, conversationId, "Gate code 4471"));
		return { ana, ben, conversationId, copy };
	}

	async function getLastMessage(user, conversationId) {
		return (await listMessages(user, conversationId)).at(-1);
	}

	it("are erased when the original's group was deleted first", async () => {
		const { ana, ben, conversationId, copy } = await createForwardedPost("group");
		expect((await ana.api.delete(`/conversations/${conversationId}`)).status).toBe(204);
		await deleteAccount(ana);
		expect(await getLastMessage(ben, copy.conversationId)).toMatchObject({ deleted: true, body: null });
	});

	it("are erased when the original's channel is deleted with the account", async () => {
		const { ana, ben, copy } = await createForwardedPost("channel");
		await deleteAccount(ana);
		expect(await getLastMessage(ben, copy.conversationId)).toMatchObject({ deleted: true, body: null });
	});

	it("are erased when the copy that they were forwarded from was deleted first", async () => {
		const { ana, ben, copy } = await createForwardedPost("group");
		await forwardText(ben, copy.conversationId, copy);
		await ben.sendRequest("message:delete", { messageId: copy.id, deleteScope: "everyone" });
		await deleteAccount(ana);
		expect(await getLastMessage(ben, copy.conversationId)).toMatchObject({ deleted: true, body: null });
	});
});

describe("what others see of a deleted account", () => {
	async function createChatWithDeletedUser() {
		const chat = await createDirectChat(server);
		await sendText(chat.ana, chat.conversationId, "Gate code 4471");
		await deleteAccount(chat.ana);
		return chat;
	}

	it("shows a peer without a name, no unread messages and a new cacheVersion", async () => {
		const { ben, conversationId } = await createChatWithDeletedUser();
		expect(await getConversation(ben, conversationId)).toMatchObject({
			peer: { displayName: "", username: "", avatarUrl: null },
			unreadCount: 0,
			cacheVersion: 1,
		});
	});

	it("keeps the messages as empty rows", async () => {
		const { ben, conversationId } = await createChatWithDeletedUser();
		expect(await listMessages(ben, conversationId)).toMatchObject([{ deleted: true, body: null }]);
	});

	it("refuses a new message", async () => {
		const { ben, conversationId } = await createChatWithDeletedUser();
		const ack = await ben.sendRequest("message:send", createTextPayload(conversationId, "Hello?"));
		expect(ack.error.code).toBe("blocked");
	});

	it("refuses a call", async () => {
		const { ben, conversationId } = await createChatWithDeletedUser();
		expect((await ben.api.post("/calls", { conversationId, kind: "voice" })).body.error.code).toBe("blocked");
	});

	it("ends a call in progress", async () => {
		const { ana, ben } = await createActiveCall(server);
		await deleteAccount(ana);
		expect(await listLiveCalls(ben)).toEqual([]);
	});

	it("passes a group to its longest-standing member", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await deleteAccount(ana);
		expect(await getConversation(ben, conversationId)).toMatchObject({ role: "owner", memberCount: 2 });
	});
});

describe("the deletion web page", () => {
	function submitForm(fields) {
		return fetch(`${server.url}/delete-account`, { method: "POST", body: new URLSearchParams(fields) });
	}

	it("deletes the account", async () => {
		const user = await createTestUser(server);
		await submitForm({ identifier: ` ${user.email.toUpperCase()}`, password: PASSWORD, confirmation: "on" });
		expect((await signIn(server, user)).status).toBe(401);
	});

	it("refuses a wrong password", async () => {
		const { email } = await createTestUser(server);
		expect((await submitForm({ identifier: email, password: "wrong", confirmation: "on" })).status).toBe(401);
	});

	it("requires the confirmation", async () => {
		const { email } = await createTestUser(server);
		expect((await submitForm({ identifier: email, password: PASSWORD })).status).toBe(400);
	});

	it("shows the typed identifier again as text", async () => {
		const response = await submitForm({ identifier: '"Ana" <ana>', password: PASSWORD, confirmation: "on" });
		expect(await response.text()).toContain('value="&quot;Ana&quot; &lt;ana&gt;"');
	});
});
