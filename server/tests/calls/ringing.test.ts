import { randomBytes } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
	createActiveCall,
	createRingingCall,
	getStates,
	listHistory,
	listLiveCalls,
	publishFeed,
	startCall,
} from "../support/calls";
import { createConnectedUser, createDirectChat } from "../support/chats";
import { listSystemEvents } from "../support/groups";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();

async function registerToken(user, kind) {
	const token = randomBytes(32).toString("hex");
	await user.api.put("/push/token", { kind, token });
	return token;
}

async function createChatWithCleo(user) {
	const cleo = await createConnectedUser(server, { displayName: "Cleo" });
	const { body } = await cleo.api.post("/conversations", { type: "direct", memberIds: [user.id] });
	return { cleo, conversationId: body.id };
}

describe("starting a call", () => {
	it("rings the other member", async () => {
		const { ben } = await createRingingCall(server);
		expect(getStates(await ben.waitForEvent("call:update"))).toEqual({ Ana: "joined", Ben: "ringing" });
	});

	it("returns a call that belongs to the conversation and to no meeting", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		expect(await startCall(ana, conversationId)).toMatchObject({ conversationId, meetingId: null, state: "ringing" });
	});

	it("sends a VoIP push that expires with the ring", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const token = await registerToken(ben, "voip");
		const call = await startCall(ana, conversationId, "video");
		await expect
			.poll(() => server.fakes.push.listPushes(token))
			.toMatchObject([{ data: { type: "call", callId: call.id, title: "Ana", kind: "video" } }]);
		expect(server.fakes.push.listPushes(token)[0].ttlSeconds).toBeLessThanOrEqual(45);
	});

	it("merges two simultaneous calls into one", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const calls = await Promise.all([startCall(ana, conversationId, "video"), startCall(ben, conversationId, "voice")]);
		await ana.api.post(`/calls/${calls[0].id}/leave`);
		expect(await listHistory(ana)).toMatchObject([{ id: calls[1].id, state: "ended" }]);
		expect(await listHistory(ben)).toMatchObject([{ id: calls[0].id, state: "ended" }]);
	});

	it("ends at once, as missed, when the other member is in another call", async () => {
		const { ben } = await createActiveCall(server);
		const { cleo, conversationId } = await createChatWithCleo(ben);
		const call = await startCall(cleo, conversationId);
		expect([call.state, getStates(call)]).toEqual(["missed", { Cleo: "left", Ben: "busy" }]);
	});

	it("leaves the caller's previous call", async () => {
		const { ana, ben } = await createActiveCall(server);
		await startCall(ana, (await createChatWithCleo(ana)).conversationId);
		expect(await listHistory(ben)).toMatchObject([{ state: "ended" }]);
	});

	it("refuses a user outside the conversation", async () => {
		const { conversationId } = await createDirectChat(server);
		const response = await startCall(await createConnectedUser(server), conversationId);
		expect(response.error.code).toBe("not_member");
	});

	it("refuses a blocked caller", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await ben.api.put(`/blocks/${ana.id}`);
		expect((await startCall(ana, conversationId)).error.code).toBe("blocked");
	});

	it("names an invalid field", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		expect(Object.keys((await startCall(ana, conversationId, "fax")).error.fields)).toEqual(["kind"]);
	});
});

describe("an unanswered call", () => {
	it("is missed after the ring timeout", async () => {
		const { ana, callId } = await createRingingCall(server);
		await publishFeed(ana, callId);
		server.clock.advanceSeconds(45);
		const call = await ana.waitForEvent("call:update", ({ endedAt }) => endedAt);
		expect([call.state, getStates(call)]).toEqual(["missed", { Ana: "left", Ben: "missed" }]);
	});

	it("is declined when the callee declines", async () => {
		const { ben, callId } = await createRingingCall(server);
		expect((await ben.api.post(`/calls/${callId}/decline`)).body.state).toBe("declined");
	});

	it("leaves one missed call and nothing ringing when the caller gives up", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		await ana.api.post(`/calls/${callId}/leave`);
		expect(await listLiveCalls(ben)).toEqual([]);
		expect(await listHistory(ben)).toMatchObject([{ id: callId, state: "missed" }]);
	});

	it("refuses a late answer", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		await ana.api.post(`/calls/${callId}/leave`);
		const response = await ben.api.post(`/calls/${callId}/join`);
		expect([response.status, response.body.error.code]).toEqual([410, "call_ended"]);
	});

	it("notifies the callee of the missed call", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		const token = await registerToken(ben, "apns");
		await ana.api.post(`/calls/${callId}/leave`);
		await expect
			.poll(() => server.fakes.push.listPushes(token))
			.toMatchObject([{ alert: { title: "Ana", body: "Missed voice call" } }]);
	});
});

describe("several devices", () => {
	it.each(["decline", "leave"])("ignores a %s from a device that did not answer", async (action) => {
		const { ben, callId } = await createActiveCall(server);
		const tablet = await signInAgain(server, ben);
		const { body: call } = await tablet.api.post(`/calls/${callId}/${action}`);
		expect([call.state, getStates(call)]).toEqual(["active", { Ana: "joined", Ben: "joined" }]);
	});

	it("moves the call to the device that joins last", async () => {
		const { ben, callId } = await createActiveCall(server);
		await publishFeed(ben, callId);
		const tablet = await signInAgain(server, ben);
		await tablet.api.post(`/calls/${callId}/join`);
		const feedId = await publishFeed(await connectSocket(server, tablet), callId);
		expect(await ben.waitForEvent("room:removed")).toEqual({ roomId: callId });
		await expect.poll(() => server.fakes.janus.listFeedIds(callId)).toEqual([feedId]);
	});
});

describe("a finished call", () => {
	it("leaves one entry in the chat when both hang up together", async () => {
		const { ana, ben, conversationId, callId } = await createActiveCall(server);
		server.clock.advanceSeconds(720);
		await Promise.all([ana, ben].map((user) => user.api.post(`/calls/${callId}/leave`)));
		await ben.waitForEvent("message:new");
		expect(await listSystemEvents(ben, conversationId)).toEqual([
			{ type: "call", kind: "voice", state: "ended", durationSeconds: expect.closeTo(720, -2) },
		]);
	});

	it("appears in history in pages of 50, newest first", async () => {
		const { ana, conversationId, callId: oldestCallId } = await createRingingCall(server);
		await ana.api.post(`/calls/${oldestCallId}/leave`);
		for (let index = 0; index < 50; index += 1)
			await ana.api.post(`/calls/${(await startCall(ana, conversationId)).id}/leave`);
		const { body: firstPage } = await ana.api.get("/calls");
		const { body: secondPage } = await ana.api.get(`/calls?beforeCallId=${firstPage.calls.at(-1).id}`);
		expect([firstPage.calls.length, firstPage.hasMore]).toEqual([50, true]);
		expect(secondPage).toMatchObject({ calls: [{ id: oldestCallId }], hasMore: false });
	});
});
