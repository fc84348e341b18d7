import { sweepCalls } from "../../src/calls/sweep-calls";
import { createDirectChat } from "./chats";

export const SDP = "v=0\r\n";

export async function startCall(caller, conversationId, kind = "voice") {
	return (await caller.api.post("/calls", { conversationId, kind })).body;
}

/** Ana is calling Ben. */
export async function createRingingCall(server) {
	const chat = await createDirectChat(server);
	return { ...chat, callId: (await startCall(chat.ana, chat.conversationId)).id };
}

/** Ana called Ben, who answered. */
export async function createActiveCall(server) {
	const call = await createRingingCall(server);
	await call.ben.api.post(`/calls/${call.callId}/join`);
	return call;
}

/** The participants' states by display name. */
export function getStates(call) {
	return Object.fromEntries(call.participants.map(({ user, state }) => [user.displayName, state]));
}

export async function listHistory(user) {
	return (await user.api.get("/calls")).body.calls;
}

export async function listLiveCalls(user) {
	return (await user.api.get("/calls/live")).body.calls;
}

/** Joins the room and publishes. Resolves to the feed's id once others can subscribe to it. */
export async function publishFeed(user, roomId) {
	const { feedId } = (await user.sendRequest("room:join", { roomId })).data;
	await user.sendRequest("room:publish", { feedId, sdp: SDP });
	await user.waitForEvent("room:participant", ({ participant }) => participant.feedId === feedId);
	return feedId;
}

/** Sweeps now, and again `seconds` later. */
export async function sweepAfter(server, seconds) {
	await sweepCalls(server.context);
	server.clock.advanceSeconds(seconds);
	await sweepCalls(server.context);
}
