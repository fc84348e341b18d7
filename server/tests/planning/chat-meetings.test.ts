import { describe, expect, it } from "vitest";
import { createGroupChat, listSystemEvents } from "../support/groups";
import { getErrorCode, scheduleMeeting } from "../support/meetings";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

describe("a meeting from a chat", () => {
	it("posts a card that holds only the meeting's id", async () => {
		const { ana, ben, cleo, conversationId } = await createGroupChat(server);
		const { body: meeting } = await scheduleMeeting(ben, { conversationId, inviteeIds: [ana.id] });
		expect((await listSystemEvents(cleo, conversationId)).at(-1)).toEqual({
			type: "meeting_scheduled",
			meetingId: meeting.id,
		});
	});

	it("is not created for a non-member", async () => {
		const { conversationId } = await createGroupChat(server);
		const dev = await createTestUser(server);
		expect(await getErrorCode(scheduleMeeting(dev, { conversationId }))).toBe("not_member");
		expect((await dev.api.get("/meetings")).body.meetings).toEqual([]);
	});
});

describe("GET /conversations/:id/invitees", () => {
	it("omits the host and a member who has blocked them", async () => {
		const { ana, cleo, conversationId } = await createGroupChat(server);
		await cleo.api.put(`/blocks/${ana.id}`);
		const { body } = await ana.api.get(`/conversations/${conversationId}/invitees`);
		expect(body.invitees).toMatchObject([{ displayName: "Ben" }]);
	});

	it("does not list a channel's subscribers", async () => {
		const { ben, conversationId } = await createGroupChat(server, { type: "channel" });
		expect(await getErrorCode(ben.api.get(`/conversations/${conversationId}/invitees`))).toBe("forbidden");
	});
});
