import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { publishFeed } from "../support/calls";
import {
	createLiveMeeting,
	createScheduledMeeting,
	getErrorCode,
	getTimeInMinutes,
	joinMeeting,
	pauseMeetingJobs,
	sweepRoomsAt,
} from "../support/meetings";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const server = await setUpServer();
await pauseMeetingJobs(server);

function decideAdmission({ ana, path }, user, admission) {
	return ana.api.put(`${path}/members/${user.id}/admission`, { admission });
}

async function createAdmittedGuest(fixture) {
	const guest = await createTestUser(server);
	await guest.api.put(`${fixture.linkPath}/request`);
	await decideAdmission(fixture, guest, "admitted");
	return guest;
}

/** Ten guests try at once for the eight free seats of a Free meeting. */
async function createFullMeeting() {
	const fixture = await createLiveMeeting(server, { plan: "free" });
	const guests = await Promise.all(range(10).map(() => createAdmittedGuest(fixture)));
	const errorCodes = await Promise.all(guests.map((guest) => getErrorCode(joinMeeting(guest, fixture.path))));
	return { ...fixture, errorCodes: errorCodes.filter(Boolean) };
}

async function getState({ ana, path }) {
	return (await ana.api.get(path)).body.state;
}

describe("joining", () => {
	it("waits for the host", async () => {
		const { ben, path } = await createScheduledMeeting(server);
		expect(await getErrorCode(joinMeeting(ben, path))).toBe("meeting_not_started");
	});

	it("stops at ten participants on Free", async () => {
		expect((await createFullMeeting()).errorCodes).toEqual(["meeting_full", "meeting_full"]);
	});

	it("lets the host back into a full meeting, with one tile and the same time limit", async () => {
		const { ana, ben, path, meeting } = await createFullMeeting();
		const { timeLimitAt } = (await ana.api.get(path)).body;

		const { body: rejoinedMeeting } = await joinMeeting(ana, path);
		await publishFeed(await connectSocket(server, ana), meeting.id);

		const { participants } = (await ben.sendRequest("room:join", { roomId: meeting.id })).data;
		expect(participants.filter(({ user }) => user.id === ana.id)).toHaveLength(1);
		expect(rejoinedMeeting).toMatchObject({ hostId: ana.id, timeLimitAt });
	});

	it("lets a participant back in after a downgrade leaves the room over its limit", async () => {
		const fixture = await createLiveMeeting(server);
		await Promise.all(range(9).map(async () => joinMeeting(await createAdmittedGuest(fixture), fixture.path)));
		await server.context.database.query("UPDATE users SET plan = 'free' WHERE id = $1", [fixture.ana.id]);
		expect((await joinMeeting(fixture.ben, fixture.path)).status).toBe(200);
	});

	it("ignores a leave from the device that was replaced", async () => {
		const { ben, path, meeting } = await createLiveMeeting(server);
		const tablet = await signInAgain(server, ben);
		await joinMeeting(tablet, path);
		await ben.api.post(`${path}/leave`);
		const { sendRequest } = await connectSocket(server, tablet);
		expect((await sendRequest("room:join", { roomId: meeting.id })).ok).toBe(true);
	});
});

describe("the link", () => {
	it("shows a request only to the host", async () => {
		const { ana, ben, cleo, path, linkPath } = await createLiveMeeting(server);
		await cleo.api.put(`${linkPath}/request`);
		expect((await ana.api.get(path)).body.waitingUsers).toMatchObject([{ displayName: "Cleo" }]);
		expect((await ben.api.get(path)).body.waitingUsers).toEqual([]);
	});

	it("drops the request of someone whom the host then blocks", async () => {
		const { ana, cleo, path, linkPath } = await createLiveMeeting(server);
		await cleo.api.put(`${linkPath}/request`);
		await ana.api.put(`/blocks/${cleo.id}`);
		expect((await ana.api.get(path)).body.waitingUsers).toEqual([]);
	});

	it("does not let a waiting guest in", async () => {
		const { cleo, path, linkPath } = await createLiveMeeting(server);
		await cleo.api.put(`${linkPath}/request`);
		expect(await getErrorCode(joinMeeting(cleo, path))).toBe("not_found");
	});

	it("does not let a denied guest ask again", async () => {
		const fixture = await createLiveMeeting(server);
		const { cleo, linkPath } = fixture;
		await cleo.api.put(`${linkPath}/request`);
		await decideAdmission(fixture, cleo, "denied");
		await cleo.api.delete(`${linkPath}/request`);
		await cleo.api.put(`${linkPath}/request`);
		expect((await cleo.api.get(linkPath)).body.admission).toBe("denied");
	});

	it("does not work for someone whom the host has blocked", async () => {
		const { ana, cleo, linkPath } = await createLiveMeeting(server);
		await ana.api.put(`/blocks/${cleo.id}`);
		expect((await cleo.api.put(`${linkPath}/request`)).status).toBe(404);
	});
});

describe("host controls", () => {
	it("removes a participant's media, and keeps them out", async () => {
		const fixture = await createLiveMeeting(server);
		await decideAdmission(fixture, fixture.ben, "denied");
		await expect.poll(() => server.fakes.janus.listFeedIds(fixture.meeting.id)).toEqual([fixture.anaFeedId]);
		expect(await getErrorCode(joinMeeting(fixture.ben, fixture.path))).toBe("not_found");
	});

	it("removes a participant whom the host blocks", async () => {
		const { ana, ben, meeting } = await createLiveMeeting(server);
		await ana.api.put(`/blocks/${ben.id}`);
		await sweepRoomsAt(server, 0);
		expect(await ben.listEvents("room:removed")).toEqual([{ roomId: meeting.id }]);
	});

	it("ends the meeting for everyone", async () => {
		const { ana, ben, path, meeting } = await createLiveMeeting(server);
		await ana.api.post(`${path}/end`);
		expect(server.fakes.janus.hasRoom(meeting.id)).toBe(false);
		expect(await getErrorCode(joinMeeting(ben, path))).toBe("meeting_ended");
	});

	it("are refused to an invitee", async () => {
		const { ana, ben, cleo, path } = await createLiveMeeting(server, { allowRecording: true });
		const requests = [
			ben.api.post(`${path}/end`),
			ben.api.post(`${path}/members/${ana.id}/mute`),
			ben.api.put(`${path}/members/${cleo.id}/admission`, { admission: "admitted" }),
			ben.api.post(`${path}/recording/start`),
			ben.api.post(`${path}/recording/stop`),
			ben.api.delete(path),
		];
		expect(await Promise.all(requests.map(getErrorCode))).toEqual(Array(6).fill("forbidden"));
	});
});

describe("screen sharing", () => {
	it("has one presenter at a time", async () => {
		const { ana, ben, path } = await createLiveMeeting(server);
		await ben.api.put(`${path}/screen-share`);
		expect(await getErrorCode(ana.api.put(`${path}/screen-share`))).toBe("screen_share_busy");
	});

	it("ends when the presenter leaves", async () => {
		const { ben, path } = await createLiveMeeting(server);
		await ben.api.put(`${path}/screen-share`);
		expect((await ben.api.post(`${path}/leave`)).body.presenterId).toBeNull();
	});
});

describe("the time limit", () => {
	it.each([
		[34, false],
		[35, true],
	])("at minute %i of a Free meeting gives isNearTimeLimit=%s", async (minute, isNearTimeLimit) => {
		const { ben, path } = await createLiveMeeting(server, { plan: "free" });
		await sweepRoomsAt(server, minute * 60);
		expect((await ben.api.get(path)).body).toMatchObject({ state: "live", isNearTimeLimit });
	});

	it.each([
		["free", 40],
		["pro", 300],
		["business", 720],
	])("ends a %s meeting at minute %i", async (plan, minute) => {
		const fixture = await createLiveMeeting(server, { plan });
		await sweepRoomsAt(server, (minute - 1) * 60);
		expect(await getState(fixture)).toBe("live");
		await sweepRoomsAt(server, minute * 60);
		expect(await fixture.ben.listEvents("meeting:exit")).toMatchObject([{ reason: "time_limit" }]);
	});

	it("is extended by an upgrade during the meeting", async () => {
		const fixture = await createLiveMeeting(server, { plan: "free" });
		await server.context.database.query("UPDATE users SET plan = 'pro' WHERE id = $1", [fixture.ana.id]);
		await sweepRoomsAt(server, 41 * 60);
		expect(await getState(fixture)).toBe("live");
	});
});

it.each([
	[0, "ended"],
	[120, "scheduled"],
])("a meeting due in %i minutes that is left empty becomes %s", async (minutes, expectedState) => {
	const fixture = await createLiveMeeting(server, { startAt: getTimeInMinutes(minutes) });
	for (const user of [fixture.ana, fixture.ben]) await user.api.post(`${fixture.path}/leave`);
	await sweepRoomsAt(server, 0);
	await sweepRoomsAt(server, 5 * 60);
	expect(await getState(fixture)).toBe(expectedState);
});
