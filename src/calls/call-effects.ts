import { listParticipantIds, RING_TIMEOUT_SECONDS } from "@tern/protocol/calls";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { finishCall, refreshLiveCalls, runCallTransition, storeCall } from "./call-state";
import { startCameraRecovery } from "./media-room/camera-recovery";
import { startRoomConnection } from "./media-room/room-connection";
import { startMeetingEffects } from "./meeting-effects";

const logger = getModuleLogger("calls");

function followServerCalls(client: AppClient): Unsubscribe {
	const { socket, stores } = client;
	socket.on("call:update", (call) => runCallTransition(client, () => storeCall(client, call)));
	socket.on("connect", () => refreshLiveCalls(client).catch((error) => logger.info("refresh failed", { error })));
	// Losing the room ends the call, which every transition checks.
	return stores.mediaRoom.access.subscribe(() => runCallTransition(client, () => {}));
}

/** A device that loses its connection while ringing never hears of the server's timeout. */
function limitRinging(client: AppClient): Unsubscribe {
	const { currentCall, recentCalls } = client.stores.calls;
	let timer: ReturnType<typeof setTimeout> | undefined;
	return currentCall.subscribe(() => {
		clearTimeout(timer);
		const { callId, phase } = currentCall.get() ?? {};
		if (!callId || phase === "joined") return;
		timer = setTimeout(() => runCallTransition(client, () => recentCalls.delete(callId)), RING_TIMEOUT_SECONDS * 1000);
	});
}

function playCallTones({ services, stores }: AppClient): Unsubscribe {
	const { currentCall, recentCalls } = stores.calls;

	function updateTone(): void {
		const { callId = "", phase } = currentCall.get() ?? {};
		const call = recentCalls.get(callId);
		// The call of a large group is "ringing" until someone joins, although it rings nobody.
		const isCalling = phase === "joined" && call?.state === "ringing" && listParticipantIds(call, "ringing").length > 0;
		if (phase === "ringingInApp" && services.appState.isForeground()) services.callAudio.setTone("ringtone");
		else services.callAudio.setTone(isCalling ? "ringback" : null);
	}

	return combineSubscriptions(
		currentCall.subscribe(updateTone),
		recentCalls.subscribe(updateTone),
		services.appState.onChange(updateTone),
	);
}

/** Keeps the timer, mute button and audio route of the phone's call screen in step with the app. */
function updateSystemCall({ services: { systemCalls }, stores }: AppClient): Unsubscribe {
	const { recentCalls } = stores.calls;
	const { access, localMedia, isSpeakerOn, status } = stores.mediaRoom;
	const initialState = { isAnswered: false, isMuted: false, isSpeakerOn: false };
	let reportedState = initialState;

	function reportChanges(): void {
		const callId = access.get()?.roomId;
		if (!callId) reportedState = initialState;
		// By the time that media flows, the system has finished creating its call.
		if (!callId || status.get() !== "connected") return;
		const state = {
			isAnswered: callId === stores.joinedMeetingId.get() || Boolean(recentCalls.get(callId)?.answeredAt),
			isMuted: localMedia.get().isMuted,
			isSpeakerOn: isSpeakerOn.get(),
		};
		if (state.isAnswered && !reportedState.isAnswered) systemCalls.reportConnected(callId);
		if (state.isMuted !== reportedState.isMuted) systemCalls.setMuted(callId, state.isMuted);
		if (state.isSpeakerOn !== reportedState.isSpeakerOn) systemCalls.setSpeakerOn(callId, state.isSpeakerOn);
		reportedState = state;
	}

	const sources = [access, recentCalls, localMedia, isSpeakerOn, status];
	return combineSubscriptions(...sources.map((source) => source.subscribe(reportChanges)));
}

function registerVoipToken({ api, services, socket }: AppClient): Unsubscribe {
	let unsentToken: string | undefined;

	async function sendToken(): Promise<void> {
		const token = unsentToken;
		if (!token) return;
		try {
			await api.put("/push/token", { kind: "voip", token });
			if (unsentToken === token) unsentToken = undefined;
		} catch (error) {
			logger.info("VoIP token registration postponed", { error });
		}
	}

	socket.on("connect", sendToken);
	return services.systemCalls.onVoipToken((token) => {
		unsentToken = token;
		void sendToken();
	});
}

/** Starts everything that calls need for as long as the user is signed in. Stopping hangs up. */
export function startCalls(client: AppClient): Unsubscribe {
	function finishCurrentCall(): void {
		const { currentCall, recentCalls } = client.stores.calls;
		const call = currentCall.get();
		if (!call) return;
		recentCalls.delete(call.callId);
		finishCall(client, call, "ended");
	}

	return combineSubscriptions(
		finishCurrentCall,
		startRoomConnection(client),
		startCameraRecovery(client),
		startMeetingEffects(client),
		followServerCalls(client),
		limitRinging(client),
		playCallTones(client),
		updateSystemCall(client),
		registerVoipToken(client),
	);
}
