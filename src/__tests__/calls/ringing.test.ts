import { answerCall, endCall } from "@/src/actions/calls";
import { restoreSession, signOut } from "@/src/actions/session";
import {
	createActiveCall,
	createRingingCall,
	enableSystemCalls,
	getPeer,
	listOpenTracks,
	startTestCall,
	waitForSystemCallState,
} from "../support/calls";
import { registerCleanup } from "../support/cleanup";
import { attachClient, createDirectChat, createSecondDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** Ana is calling Ben, whose app is not running. */
async function callStoppedApp() {
	const chat = await createDirectChat(server);
	await chat.ben.client.stores.persister.saveAllStores();
	await chat.ben.client.stop();
	registerCleanup(async () => (await restoreSession(chat.ben.services))?.stop());
	return { ...chat, callId: await startTestCall(chat.ana, chat.conversationId) };
}

/** What iOS does with a VoIP push before JavaScript runs. */
function ringNatively({ services }, callId) {
	services.systemCalls.showIncomingCall({ callId, title: "Ana", hasVideo: false });
	services.systemCalls.emitEvent({ type: "ring", callId });
}

describe("an incoming call", () => {
	it("shows the caller on the system screen", async () => {
		const { ben, callId } = await createRingingCall(server, "video");
		expect(ben.services.systemCalls.latestCall.get()).toEqual({
			callId,
			title: "Ana",
			hasVideo: true,
			state: "ringing",
		});
	});

	it("ends for the caller when it is declined", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		ben.services.systemCalls.emitEvent({ type: "end", callId });
		await waitForSystemCallState(ana, "ended");
	});

	it("stops ringing when the caller gives up", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		await endCall(ana.client, callId);
		await waitForSystemCallState(ben, "unanswered");
	});

	it("stops ringing on a device that was offline when the caller gave up", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		ben.setOnline(false);
		await ana.client.api.post(`/calls/${callId}/leave`);
		ben.setOnline(true);
		await waitForSystemCallState(ben, "unanswered");
	});

	it("stops ringing when another device answers", async () => {
		const { ben, callId } = await createRingingCall(server);
		await answerCall((await createSecondDevice(server, ben)).client, callId);
		await waitForSystemCallState(ben, "answeredElsewhere");
	});

	it("merges with a simultaneous voice call, whose camera stays off", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const callIds = await Promise.all([
			startTestCall(ana, conversationId, "video"),
			startTestCall(ben, conversationId, "voice"),
		]);
		await waitUntil(() => expect(getPeer(ben)).toMatchObject({ isCameraOn: true }));
		expect(callIds[0]).toBe(callIds[1]);
		expect(listOpenTracks(ben)).toEqual(["microphone"]);
	});

	it("reserves the audio from the first ring until it ends", async () => {
		const { ben, callId } = await createRingingCall(server);
		expect(ben.client.stores.mediaRoom.isAudioReserved.get()).toBe(true);
		await endCall(ben.client, callId);
		expect(ben.client.stores.mediaRoom.isAudioReserved.get()).toBe(false);
	});

	it("follows the system screen's mute button", async () => {
		const { ana, ben, callId } = await createActiveCall(server);
		ben.services.systemCalls.emitEvent({ type: "mute", callId });
		await waitUntil(() => expect(getPeer(ana)).toMatchObject({ isMuted: true }));
	});
});

describe("the ringback tone", () => {
	it.each([
		[false, "ringback"],
		[true, null],
	])("when the only other member has muted=%s is %s", async (muted, expectedTone) => {
		const { ana, ben } = await createDirectChat(server);
		const memberIds = [ben.client.userId];
		const { data: group } = await ana.client.api.post("/conversations", { type: "group", title: "Choir", memberIds });
		await ben.client.api.patch(`/conversations/${group.id}/membership`, { muted });
		const setTone = jest.spyOn(ana.services.callAudio, "setTone");
		await startTestCall(ana, group.id);
		expect(setTone).toHaveBeenLastCalledWith(expectedTone);
	});
});

describe("a call to an app that is not running", () => {
	it("connects after an early answer, even with an expired access token", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await ben.client.stop();
		await server.callMethod("clock.advanceSeconds", 16 * 60);
		const callId = await startTestCall(ana, conversationId);
		ringNatively(ben, callId);
		ben.services.systemCalls.emitEvent({ type: "answer", callId });

		enableSystemCalls(ben);
		attachClient(ben, await restoreSession(ben.services));

		await waitForSystemCallState(ben, "connected");
	});

	it("rings from a data push, in the client that the screens then use", async () => {
		const { ben, callId } = await callStoppedApp();
		enableSystemCalls(ben);
		void ben.services.push.receivePush({ data: { type: "call", callId, title: "Ana", kind: "voice" } });
		await waitForSystemCallState(ben, "ringing");
		const client = await restoreSession(ben.services);
		expect(client.stores.calls.currentCall.get()).toEqual({ callId, phase: "ringingOnSystem" });
	});

	it("stops ringing when the push outlived the call", async () => {
		const { ana, ben, callId } = await callStoppedApp();
		await ana.client.api.post(`/calls/${callId}/leave`);
		ringNatively(ben, callId);
		enableSystemCalls(ben);
		await waitForSystemCallState(ben, "unanswered");
	});

	it("fails without signing the user out when the keychain is unreadable", async () => {
		const { ben, callId } = await callStoppedApp();
		const getItem = jest.spyOn(ben.services.secureStorage, "getItem").mockRejectedValue(new Error("locked"));
		jest.spyOn(console, "error").mockImplementationOnce(() => {});
		ringNatively(ben, callId);
		enableSystemCalls(ben);
		await waitForSystemCallState(ben, "failed");
		getItem.mockRestore();
		expect((await restoreSession(ben.services)).userId).toBe(ben.client.userId);
	});
});

describe("signing out", () => {
	it("ends the call on the device", async () => {
		const { ben } = await createActiveCall(server, "video");
		await signOut(ben.client);
		expect([ben.services.systemCalls.latestCall.get().state, listOpenTracks(ben)]).toEqual(["ended", []]);
	});
});
