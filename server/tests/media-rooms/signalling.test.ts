import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import {
	createActiveCall,
	createRingingCall,
	listHistory,
	listLiveCalls,
	publishFeed,
	SDP,
	sweepAfter,
} from "../support/calls";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();
const { janus } = server.fakes;

async function createConnectedRoom() {
	const { ana, ben, callId: roomId } = await createActiveCall(server);
	return { ana, ben, roomId, anaFeedId: await publishFeed(ana, roomId), benFeedId: await publishFeed(ben, roomId) };
}

/** Makes the response to the next feed update take longer than a whole later update. */
function delayFeedUpdateResponse() {
	const { database } = server.context;
	const runQuery = database.query.bind(database);
	const spy = vi.spyOn(database, "query").mockImplementation(async (sql, values) => {
		if (!String(sql).includes("is_camera_on = coalesce")) return runQuery(sql, values);
		spy.mockRestore();
		const result = await runQuery(sql, values);
		await runQuery("SELECT pg_sleep(0.1)");
		return result;
	});
}

describe("admission", () => {
	it("refuses a callee who has not answered", async () => {
		const { ben, callId } = await createRingingCall(server);
		expect((await ben.sendRequest("room:join", { roomId: callId })).error.code).toBe("forbidden");
	});

	it("refuses another device of an admitted user", async () => {
		const { ben, callId } = await createActiveCall(server);
		const tablet = await connectSocket(server, await signInAgain(server, ben));
		expect((await tablet.sendRequest("room:join", { roomId: callId })).error.code).toBe("forbidden");
	});

	it.each([
		["room:publish", { sdp: SDP }],
		["room:subscribe", { subscriptions: [] }],
		["room:update", { isMuted: true, isCameraOn: false }],
	])("refuses %s on another participant's feed", async (eventName, payload) => {
		const { ben, anaFeedId } = await createConnectedRoom();
		expect((await ben.sendRequest(eventName, { ...payload, feedId: anaFeedId })).error.code).toBe("not_found");
	});

	it("leaves no room on the SFU when the call ends during a join", async () => {
		const { ana, callId } = await createRingingCall(server);
		const { sfu } = server.context.adapters;
		const { openFeed } = sfu;
		vi.spyOn(sfu, "openFeed").mockImplementationOnce(async (...parameters) => {
			await ana.api.post(`/calls/${callId}/leave`);
			return openFeed(...parameters);
		});
		await ana.sendRequest("room:join", { roomId: callId });
		expect(janus.hasRoom(callId)).toBe(false);
	});

	it("ends with the call", async () => {
		const { ana, ben, roomId } = await createConnectedRoom();
		await ana.api.post(`/calls/${roomId}/leave`);
		expect((await ben.sendRequest("room:join", { roomId })).error.code).toBe("forbidden");
		expect(janus.hasRoom(roomId)).toBe(false);
	});
});

describe("subscriptions", () => {
	async function createCameraSubscriber() {
		const room = await createConnectedRoom();
		const setSubscriptions = async (subscriptions) =>
			(await room.ben.sendRequest("room:subscribe", { feedId: room.benFeedId, subscriptions })).data;
		await setSubscriptions([{ feedId: room.anaFeedId, source: "camera", layer: "high" }]);
		return { ...room, setSubscriptions };
	}

	it("replaces the previous set of tracks", async () => {
		const { anaFeedId, setSubscriptions } = await createCameraSubscriber();
		const result = await setSubscriptions([{ feedId: anaFeedId, source: "microphone" }]);
		expect(result).toMatchObject({ offerSdp: SDP, tracks: [{ feedId: anaFeedId, source: "microphone" }] });
	});

	it("switches layer without a new offer", async () => {
		const { roomId, anaFeedId, setSubscriptions } = await createCameraSubscriber();
		const result = await setSubscriptions([{ feedId: anaFeedId, source: "camera", layer: "low" }]);
		expect(result.offerSdp).toBeNull();
		expect(janus.listStreams(roomId)).toMatchObject([{ substream: 0 }]);
	});

	it("skips a feed that has left", async () => {
		const { anaFeedId, setSubscriptions } = await createCameraSubscriber();
		const result = await setSubscriptions(
			[randomUUID(), anaFeedId].map((feedId) => ({ feedId, source: "microphone" })),
		);
		expect(result.tracks).toMatchObject([{ feedId: anaFeedId, source: "microphone" }]);
	});
});

describe("room events", () => {
	it("report a participant's mute and camera state", async () => {
		const { ana, ben, anaFeedId } = await createConnectedRoom();
		await ana.sendRequest("room:update", { feedId: anaFeedId, isMuted: true, isCameraOn: true });
		const { participant } = (await ben.listEvents("room:participant")).at(-1);
		expect(participant).toMatchObject({ user: { displayName: "Ana" }, isMuted: true, isCameraOn: true });
	});

	it("end with the latest state when the database's responses arrive out of order", async () => {
		const { ana, ben, anaFeedId: feedId } = await createConnectedRoom();
		delayFeedUpdateResponse();
		await Promise.all(
			[false, true].map((isCameraOn) => ana.sendRequest("room:update", { feedId, isMuted: true, isCameraOn })),
		);
		expect((await ben.listEvents("room:participant")).at(-1).participant.isCameraOn).toBe(true);
	});

	it("report a speaker once, although Janus tells every handle", async () => {
		const { ana, ben, roomId, anaFeedId } = await createConnectedRoom();
		janus.setTalking(anaFeedId, true);
		await ben.waitForEvent("room:speaking");
		expect(await ben.listEvents("room:speaking")).toEqual([{ roomId, userId: ana.id, isSpeaking: true }]);
	});
});

describe("reconnecting", () => {
	it("replaces the feed of a connection that has not yet closed", async () => {
		const { ben, roomId, anaFeedId } = await createConnectedRoom();
		const newFeedId = await publishFeed(await connectSocket(server, ben), roomId);
		await expect.poll(() => janus.listFeedIds(roomId)).toEqual([anaFeedId, newFeedId]);
	});

	it("keeps a participant who returns in time", async () => {
		const { ana, ben, roomId } = await createConnectedRoom();
		ben.socket.disconnect();
		await sweepAfter(server, 10);
		await publishFeed(await connectSocket(server, ben), roomId);
		await sweepAfter(server, 60);
		expect(await listLiveCalls(ana)).toMatchObject([{ state: "active" }]);
	});

	it("drops a participant who is absent for 30 seconds", async () => {
		const { ana, ben, roomId, anaFeedId } = await createConnectedRoom();
		ben.socket.disconnect();
		await expect.poll(() => janus.listFeedIds(roomId)).toEqual([anaFeedId]);
		await sweepAfter(server, 30);
		expect(await listHistory(ana)).toMatchObject([{ state: "ended" }]);
	});

	it("restores the room after Janus restarts", async () => {
		const { ana, roomId } = await createConnectedRoom();
		janus.restart();
		await ana.waitForEvent("room:interrupted");
		const feedId = await publishFeed(ana, roomId);
		expect(janus.listFeedIds(roomId)).toEqual([feedId]);
	});
});
