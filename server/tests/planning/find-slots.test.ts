import { beforeEach, describe, expect, it } from "vitest";
import { createDirectChat, sendText } from "../support/chats";
import { createGroupChat } from "../support/groups";
import { scheduleMeeting } from "../support/meetings";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

// A Friday. Berlin's clocks go forward on the Sunday.
beforeEach(() => server.clock.advanceSeconds((Date.parse("2037-03-27T06:00:00Z") - Date.now()) / 1000));

async function findSlots(host, invitees, fields = {}) {
	const inviteeIds = invitees.map(({ id }) => id);
	return (await host.api.post("/meeting-slots", { inviteeIds, durationMin: 30, ...fields })).body;
}

/** Ben is busy from 09:00 to 09:40 UTC. */
async function createBusyInvitee(settings, createChat = createGroupChat) {
	const chat = await createChat(server);
	await chat.ben.api.patch("/users/me", settings);
	await scheduleMeeting(chat.ben, { title: "Interview", startAt: "2037-03-27T09:00:00Z", durationMin: 40 });
	return chat;
}

describe("POST /meeting-slots", () => {
	it("avoids the busy time of an invitee who opted in", async () => {
		const { ana, ben } = await createBusyInvitee({ shareAvailability: true });
		const { startTimes } = await findSlots(ana, [ben]);
		expect(startTimes.slice(0, 2)).toEqual(["2037-03-27T10:00:00.000Z", "2037-03-27T13:00:00.000Z"]);
	});

	it("returns only times and a count", async () => {
		const { ana, ben, cleo } = await createBusyInvitee({ shareAvailability: true });
		expect(await findSlots(ana, [ben, cleo])).toEqual({
			startTimes: Array(14).fill(expect.any(String)),
			checkedInviteeCount: 1,
		});
	});

	it("reveals nothing about an invitee by default", async () => {
		const { ana, ben } = await createBusyInvitee({ timeZone: "Asia/Tokyo" });
		expect(await findSlots(ana, [ben])).toEqual(await findSlots(ana, []));
	});

	it("reveals nothing to a blocked host", async () => {
		const { ana, ben } = await createBusyInvitee({ shareAvailability: true });
		await ben.api.put(`/blocks/${ana.id}`);
		expect(await findSlots(ana, [ben])).toEqual(await findSlots(ana, []));
	});

	it("checks a direct chat's peer only after they have written", async () => {
		const { ana, ben, conversationId } = await createBusyInvitee({ shareAvailability: true }, createDirectChat);
		expect((await findSlots(ana, [ben])).checkedInviteeCount).toBe(0);
		await sendText(ben, conversationId, "Hi");
		expect((await findSlots(ana, [ben])).checkedInviteeCount).toBe(1);
	});

	it("avoids an invitee's night", async () => {
		const { ana, ben } = await createBusyInvitee({ shareAvailability: true, timeZone: "America/Los_Angeles" });
		expect((await findSlots(ana, [ben])).startTimes[0]).toBe("2037-03-27T15:00:00.000Z");
	});

	it("needs the whole duration free of the host's busyRanges", async () => {
		const { ana } = await createDirectChat(server);
		const busyRanges = [{ from: "2037-03-27T09:45:00Z", to: "2037-03-27T10:30:00Z" }];
		expect((await findSlots(ana, [], { busyRanges, durationMin: 60 })).startTimes[0]).toBe("2037-03-27T10:30:00.000Z");
	});

	it("follows the host's clock change", async () => {
		const { ana } = await createDirectChat(server);
		await ana.api.patch("/users/me", { timeZone: "Europe/Berlin" });
		const { startTimes } = await findSlots(ana, []);
		expect([startTimes[2], startTimes[4]]).toEqual(["2037-03-28T08:00:00.000Z", "2037-03-29T07:00:00.000Z"]);
	});
});
