import { startCall } from "@/src/actions/calls";
import { listenForSystemCalls } from "@/src/actions/system-calls";
import { registerCleanup } from "./cleanup";
import { createDirectChat } from "./test-client";
import { waitUntil } from "./wait-until";

/** Makes calls ring on the device's fake system screen, and the app follow what happens there. */
export function enableSystemCalls({ services }) {
	services.systemCalls.isEnabled = async () => true;
	registerCleanup(listenForSystemCalls(services));
}

export function waitForPhase({ client }, expectedPhase) {
	return waitUntil(() => expect(client.stores.calls.currentCall.get()?.phase).toBe(expectedPhase));
}

export function waitForSystemCallState({ services }, expectedState) {
	return waitUntil(() => expect(services.systemCalls.latestCall.get()?.state).toBe(expectedState));
}

export function listOpenTracks({ services }) {
	return [...services.webRtc.openTracks].map(({ id }) => id).sort();
}

export function getPeer({ client }) {
	return client.stores.mediaRoom.participants.get()[0];
}

/** Resolves to the call's id. */
export async function startTestCall({ client }, conversationId, kind = "voice") {
	await startCall(client, conversationId, kind);
	return client.stores.calls.currentCall.get()?.callId;
}

/** Ana is calling Ben, whose system screen rings. */
export async function createRingingCall(server, kind = "voice") {
	const chat = await createDirectChat(server);
	enableSystemCalls(chat.ben);
	const callId = await startTestCall(chat.ana, chat.conversationId, kind);
	await waitForPhase(chat.ben, "ringingOnSystem");
	return { ...chat, callId };
}

export async function createActiveCall(server, kind = "voice") {
	const call = await createRingingCall(server, kind);
	call.ben.services.systemCalls.emitEvent({ type: "answer", callId: call.callId });
	await waitForSystemCallState(call.ana, "connected");
	await waitForSystemCallState(call.ben, "connected");
	return call;
}
