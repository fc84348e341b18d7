import { COMPOSITION_QUEUE, SUMMARY_QUEUE } from "../../src/meetings/processing-queues";
import { ROOM_SWEEP_JOB, sweepRooms } from "../../src/meetings/room/sweep-rooms";
import { publishFeed } from "./calls";
import { createConnectedUser } from "./chats";

export function getTimeInMinutes(minutes) {
	return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function scheduleMeeting(host, fields = {}) {
	return host.api.post("/meetings", {
		title: "Budget review",
		startAt: getTimeInMinutes(0),
		durationMin: 30,
		...fields,
	});
}

/** Ana has invited Ben, but not Cleo. */
export async function createScheduledMeeting(server, { plan = "pro", ...fields } = {}) {
	const [ana, ben, cleo] = await Promise.all([
		createConnectedUser(server, { displayName: "Ana", plan }),
		createConnectedUser(server, { displayName: "Ben" }),
		createConnectedUser(server, { displayName: "Cleo" }),
	]);
	const { body: meeting } = await scheduleMeeting(ana, { inviteeIds: [ben.id], ...fields });
	return { ana, ben, cleo, meeting, path: `/meetings/${meeting.id}`, linkPath: `/meeting-links/${meeting.linkCode}` };
}

export async function getErrorCode(request) {
	return (await request).body.error?.code;
}

export function joinMeeting(user, path) {
	return user.api.post(`${path}/join`, { hasSeenRecordingNotice: true });
}

/** Ana and Ben are in the room. */
export async function createLiveMeeting(server, fields = {}) {
	const fixture = await createScheduledMeeting(server, fields);
	const feedIds = [];
	for (const user of [fixture.ana, fixture.ben]) {
		await joinMeeting(user, fixture.path);
		feedIds.push(await publishFeed(user, fixture.meeting.id));
	}
	return { ...fixture, anaFeedId: feedIds[0], benFeedId: feedIds[1] };
}

/** Ana is recording her meeting with Ben. */
export async function createRecordedMeeting(server) {
	const fixture = await createLiveMeeting(server, { allowRecording: true });
	await fixture.ana.api.post(`${fixture.path}/recording/start`);
	return fixture;
}

/** The calling test file runs the sweeps and jobs itself. */
export async function pauseMeetingJobs({ context: { jobQueue } }) {
	for (const name of [ROOM_SWEEP_JOB, COMPOSITION_QUEUE, SUMMARY_QUEUE]) await jobQueue.offWork(name);
}

/** Sweeps at `seconds` from now, then restores the clock so that access tokens stay valid. */
export async function sweepRoomsAt(server, seconds) {
	server.clock.advanceSeconds(seconds);
	await sweepRooms(server.context);
	server.clock.reset();
}
