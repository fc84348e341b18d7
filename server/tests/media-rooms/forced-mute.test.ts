import { describe, expect, it } from "vitest";
import { publishFeed } from "../support/calls";
import { createLiveMeeting } from "../support/meetings";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();
const { janus } = server.fakes;

/** Ana, the host, has muted Ben. */
async function createMutedParticipant() {
	const { ana, ben, benFeedId: feedId, meeting, path } = await createLiveMeeting(server);
	await ana.api.post(`${path}/members/${ben.id}/mute`);
	const reportMuted = async (isMuted) =>
		(await ben.sendRequest("room:update", { feedId, isMuted, isCameraOn: false })).data;
	return { ana, ben, feedId, roomId: meeting.id, reportMuted };
}

describe("a host's mute", () => {
	it("silences the participant's microphone on the SFU", async () => {
		const { feedId } = await createMutedParticipant();
		expect(janus.listMutedMids(feedId)).toEqual(["0"]);
	});

	it("shows the participant as muted before their device responds", async () => {
		const { ana, feedId } = await createMutedParticipant();
		const { participant } = (await ana.listEvents("room:participant")).at(-1);
		expect(participant).toMatchObject({ feedId, isMuted: true });
	});

	it("is lifted when the participant unmutes", async () => {
		const { feedId, reportMuted } = await createMutedParticipant();
		await reportMuted(true);
		expect(await reportMuted(false)).toEqual({ isMuted: false });
		expect(janus.listMutedMids(feedId)).toEqual([]);
	});

	it("holds against a device that never muted itself", async () => {
		const { feedId, reportMuted } = await createMutedParticipant();
		expect(await reportMuted(false)).toEqual({ isMuted: true });
		expect(janus.listMutedMids(feedId)).toEqual(["0"]);
	});

	it("holds after the participant reconnects", async () => {
		const { ben, roomId } = await createMutedParticipant();
		expect(janus.listMutedMids(await publishFeed(ben, roomId))).toEqual(["0"]);
	});
});
