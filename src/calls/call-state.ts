import { type Call, findParticipant, isCallLive } from "@tern/protocol/calls";
import { t } from "i18next";
import { CALL_HISTORY_KEY } from "@/src/api/call-queries";
import type { AppClient } from "@/src/client";
import type { CallEndReason, SystemCall } from "@/src/services/system-calls/types";
import type { CurrentCall } from "@/src/stores/call-stores";
import { findCallPeer, getCallTitle } from "@/src/utils/calls";
import { getFirstName } from "@/src/utils/names";
import { showToast } from "@/src/utils/toast";
import { leaveRoom } from "./media-room/room-connection";

/** Runs `change`, then makes the device ring, stop ringing or hang up to match what the server last said. */
export function runCallTransition(client: AppClient, change: () => Promise<void> | void): Promise<void> {
	return client.stores.calls.transitionLock.runExclusive(async () => {
		try {
			await change();
		} finally {
			finishOutdatedCall(client);
			await presentIncomingCall(client);
		}
	});
}

/** Ignores a copy that is not newer than the stored one. */
export function storeCall({ stores, queryClient, userId }: AppClient, call: Call): void {
	const storedCall = stores.calls.recentCalls.get(call.id);
	if (storedCall && storedCall.version >= call.version) return;
	stores.calls.recentCalls.set(call.id, call);
	const state = findParticipant(call, userId)?.state;
	const isInHistory = state !== undefined && state !== "ringing" && state !== "joined";
	if (isInHistory) void queryClient.invalidateQueries({ queryKey: CALL_HISTORY_KEY });
}

/** Fetches what the device missed while it was disconnected or not running. */
export async function refreshLiveCalls(client: AppClient): Promise<void> {
	const { recentCalls } = client.stores.calls;
	const previousCalls = recentCalls.getAll().filter(isCallLive);
	const { data } = await client.api.get<{ calls: Call[] }>("/calls/live");
	await runCallTransition(client, () => {
		for (const { id } of previousCalls) if (!data.calls.some((call) => call.id === id)) recentCalls.delete(id);
		for (const call of data.calls) storeCall(client, call);
	});
}

export function createSystemCall(call: Call, viewerId: string): SystemCall {
	return { callId: call.id, title: getCallTitle(call, viewerId), hasVideo: call.kind === "video" };
}

/** Ends the current call on this device only. */
export function finishCall(client: AppClient, { callId }: CurrentCall, reason: CallEndReason): void {
	client.stores.calls.currentCall.set(null);
	client.services.systemCalls.reportEnded(callId, reason);
	const roomId = client.stores.mediaRoom.access.get()?.roomId ?? callId;
	if (roomId === callId) leaveRoom(client);
}

/** Tells a caller why nobody answered. */
export function explainUnansweredCall(call: Call, viewerId: string): void {
	const peer = findCallPeer(call, viewerId);
	if (peer && findParticipant(call, peer.id)?.state === "busy")
		showToast(t("calls.busy", { name: getFirstName(peer) }));
	else if (call.state === "declined") showToast(t("calls.declined"));
	else if (call.state === "missed") showToast(t("calls.history.noAnswer"));
}

function finishOutdatedCall(client: AppClient): void {
	const { calls, mediaRoom } = client.stores;
	const currentCall = calls.currentCall.get();
	if (!currentCall) return;
	const call = calls.recentCalls.get(currentCall.callId);
	const state = call && findParticipant(call, client.userId)?.state;

	if (currentCall.phase === "joined") {
		if (state === "joined" && mediaRoom.access.get()?.roomId === currentCall.callId) return;
		finishCall(client, currentCall, "ended");
		if (call) explainUnansweredCall(call, client.userId);
	} else if (state === "joined") finishCall(client, currentCall, "answeredElsewhere");
	else if (state === "declined") finishCall(client, currentCall, "declinedElsewhere");
	else if (state !== "ringing") finishCall(client, currentCall, "unanswered");
}

async function presentIncomingCall({ services, stores, userId }: AppClient): Promise<void> {
	if (stores.calls.currentCall.get() || stores.mediaRoom.access.get()) return;
	const call = stores.calls.recentCalls.getAll().find((entry) => findParticipant(entry, userId)?.state === "ringing");
	if (!call) return;
	const hasSystemScreen = await services.systemCalls.isEnabled();
	stores.mediaRoom.isAudioReserved.set(true);
	stores.calls.currentCall.set({ callId: call.id, phase: hasSystemScreen ? "ringingOnSystem" : "ringingInApp" });
	if (hasSystemScreen) services.systemCalls.showIncomingCall(createSystemCall(call, userId));
}
