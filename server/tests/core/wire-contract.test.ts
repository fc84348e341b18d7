// The core requests and events, each sent with only the fields that other clients rely on.
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createConsentingUser, getUsage, requestReply } from "../support/assistant";
import { createDirectChat, sendText } from "../support/chats";
import { createGroupChat, removeMember } from "../support/groups";
import { createHttpClient } from "../support/http-client";
import { fetchAs, uploadFile } from "../support/media";
import { getTimeInMinutes } from "../support/meetings";
import { setUpServer } from "../support/test-server";
import { createEmailAddress, createTestUser, PASSWORD } from "../support/users";

const server = await setUpServer();
const api = createHttpClient(server);

const FIELDS = {
	User: "id displayName username phoneE164 email avatarUrl plan teamId readReceipts createdAt deletedAt",
	Conversation: "id type title ownerId disappearSeconds createdAt unreadCount lastMessage lastChangeId",
	Message: `id clientId conversationId senderId kind body mediaId replyToId forwardedFromId pinned status expiresAt
		editedAt deleted createdAt sequence changeId media poll reactions`,
	Media: "id ownerId mime bytes durationMs width height fileName",
	Call: "id conversationId kind startedAt endedAt state",
	Meeting: "id hostId title startAt durationMin inviteeIds allowRecording state recordingMediaId summary",
	Task: "id userId title notes deadline progress status",
};

function expectFields(value, fieldNames) {
	expect(Object.keys(value)).toEqual(expect.arrayContaining(fieldNames.split(/\s+/)));
}

async function getBody(request) {
	return (await request).body;
}

describe("accounts", () => {
	it("sign-up and sign-in return tokens and the user", async () => {
		const credentials = { identifier: createEmailAddress(), password: PASSWORD };
		for (const path of ["/auth/signup", "/auth/signin"])
			expectFields(await getBody(api.post(path, credentials)), "accessToken refreshToken user");
	});

	it("a refresh returns tokens", async () => {
		const { refreshToken } = await createTestUser(server);
		expectFields(await getBody(api.post("/auth/refresh", { refreshToken })), "accessToken refreshToken");
	});

	it("deletion returns 204", async () => {
		const user = await createTestUser(server);
		expect((await user.api.post("/auth/delete", { password: PASSWORD })).status).toBe(204);
	});

	it("/users/me is a User", async () => {
		const user = await createTestUser(server);
		expectFields(await getBody(user.api.get("/users/me")), FIELDS.User);
	});

	it("a username search has no email or phone", async () => {
		const { ana, ben } = await createDirectChat(server);
		expect(await getBody(ana.api.get(`/users?username=${ben.username}`))).toEqual({
			users: [{ id: ben.id, displayName: "Ben", username: ben.username, avatarUrl: null }],
		});
	});

	it("a contact match returns matches", async () => {
		const user = await createTestUser(server);
		const { body } = await user.api.post("/contacts/match", { phoneNumbers: ["+14155550142"] });
		expect(body).toEqual({ matches: [] });
	});
});

describe("conversations", () => {
	it("the list holds Conversations", async () => {
		const { ana } = await createDirectChat(server);
		expectFields((await getBody(ana.api.get("/conversations"))).conversations[0], FIELDS.Conversation);
	});

	it("an update returns the Conversation", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		const changes = { title: "Choir", disappearSeconds: 86_400 };
		expect(await getBody(ana.api.patch(`/conversations/${conversationId}`, changes))).toMatchObject(changes);
	});

	it("a removal returns 204", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		expect((await removeMember(ana, conversationId, ben)).status).toBe(204);
	});

	it("an ack, an event, a page, a sync and a search hold the same Message", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Hello");
		const event = await ben.waitForEvent("message:new");
		expectFields(event, FIELDS.Message);
		expect([
			message,
			await getBody(ben.api.get(`/conversations/${conversationId}/messages`)),
			await ben.sendRequest("message:sync", { conversationId, lastSeenId: 0 }),
			await getBody(ben.api.get("/messages/search?query=hello")),
		]).toMatchObject([
			event,
			{ messages: [event], hasMore: false },
			{ ok: true, data: { messages: [event], nextChangeId: 1, hasMore: false } },
			{ messages: [event] },
		]);
	});

	it("scheduling returns the ScheduledMessage", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const fields = { conversationId, clientId: randomUUID(), body: "Hello", sendAt: getTimeInMinutes(5) };
		expect(await getBody(ana.api.post("/scheduled-messages", fields))).toMatchObject(fields);
	});
});

describe("media", () => {
	it("an upload returns Media", async () => {
		expectFields(await getBody(uploadFile(server, await createTestUser(server), "file", "Hello")), FIELDS.Media);
	});

	it("a download honours Range", async () => {
		const user = await createTestUser(server);
		const { id } = await getBody(uploadFile(server, user, "file", "Hello"));
		const response = await fetchAs(server, user, `/media/${id}`, { headers: { Range: "bytes=1-3" } });
		expect(await response.text()).toBe("ell");
	});
});

describe("the assistant", () => {
	it("replies with an event stream", async () => {
		const { headers } = await requestReply(await createConsentingUser(server), "Hello");
		expect(headers.get("Content-Type")).toContain("text/event-stream");
	});

	it("reports usage", async () => {
		expectFields(await getUsage(await createTestUser(server)), "usedCount dailyLimit resetAt");
	});
});

it("starting a call returns a Call", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	expectFields(await getBody(ana.api.post("/calls", { conversationId, kind: "voice" })), FIELDS.Call);
});

it("scheduling a meeting returns a Meeting", async () => {
	const user = await createTestUser(server);
	const fields = {
		title: "Review",
		startAt: getTimeInMinutes(5),
		durationMin: 30,
		inviteeIds: [],
		allowRecording: false,
	};
	expectFields(await getBody(user.api.post("/meetings", fields)), FIELDS.Meeting);
});

it("the task list holds Tasks", async () => {
	const user = await createTestUser(server);
	await user.api.post("/tasks", { title: "Tax return" });
	expectFields((await getBody(user.api.get("/tasks?statusFilter=open"))).tasks[0], FIELDS.Task);
});
