import { type Call, type CallKind, findParticipant, isCallLive, type JoinedCall } from "@tern/protocol/calls";
import type { UserProfile } from "@tern/protocol/users";
import { t } from "i18next";
import {
	createSystemCall,
	explainUnansweredCall,
	finishCall,
	runCallTransition,
	storeCall,
} from "@/src/calls/call-state";
import { preferSpeaker, requestDeviceAccess, setCameraOn, setMuted } from "@/src/calls/media-room/local-media";
import { enterRoom } from "@/src/calls/media-room/room-connection";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { getFirstName } from "@/src/utils/names";
import { showErrorToast, showToast } from "@/src/utils/toast";
import { openDirectConversation } from "./conversations";

const logger = getModuleLogger("calls");

/** `kind` is this user's own choice: the camera stays off for "voice", whatever the call's kind. */
function enterCall(client: AppClient, { id: callId, roomAccess }: JoinedCall, kind: CallKind): void {
	enterRoom(client, roomAccess);
	client.stores.calls.currentCall.set({ callId, phase: "joined" });
	// The call goes on without a device that is denied or fails to open.
	setMuted(client, false).catch(showErrorToast);
	// A meeting's pre-join check may have left the camera on.
	setCameraOn(client, kind === "video").catch(showErrorToast);
	if (kind === "video") preferSpeaker(client).catch(showErrorToast);
}

function isBusyElsewhere({ stores }: AppClient, conversationId: string): boolean {
	if (stores.mediaRoom.access.get()) return true;
	const { callId } = stores.calls.currentCall.get() ?? {};
	return callId !== undefined && stores.calls.recentCalls.get(callId)?.conversationId !== conversationId;
}

/** Calls a conversation, or joins the call that is already live in it. */
export async function startCall(client: AppClient, conversationId: string, kind: CallKind): Promise<void> {
	const { api, services, stores, userId } = client;
	if (!(await requestDeviceAccess(client, "microphone"))) return;
	await runCallTransition(client, async () => {
		if (isBusyElsewhere(client, conversationId)) return showToast(t("calls.alreadyInCall"));
		const { data: call } = await api.post<JoinedCall>("/calls", { conversationId, kind });
		storeCall(client, call);
		if (!isCallLive(call)) return explainUnansweredCall(call, userId);

		const ringingCall = stores.calls.currentCall.get();
		if (ringingCall?.callId === call.id) {
			services.systemCalls.reportAnswered(call.id);
		} else {
			if (ringingCall) finishCall(client, ringingCall, "unanswered");
			services.systemCalls.showOutgoingCall(createSystemCall(call, userId));
		}
		enterCall(client, call, kind);
	});
}

export async function callUser(client: AppClient, userId: string, kind: CallKind): Promise<void> {
	await startCall(client, await openDirectConversation(client, userId), kind);
}

/** A user who was added to someone else's one-to-one call calls back the person who added them. */
export function returnCall(client: AppClient, call: Call): Promise<void> {
	const inviterId = findParticipant(call, client.userId)?.inviterId;
	const isGuest = call.groupTitle === null && !client.stores.conversations.get(call.conversationId);
	return isGuest && inviterId
		? callUser(client, inviterId, call.kind)
		: startCall(client, call.conversationId, call.kind);
}

/** Needs no stored copy of the call, which an answer on the lock screen can precede. Answering twice joins once. */
export function answerCall(client: AppClient, callId: string): Promise<void> {
	const { api, services, stores } = client;
	return runCallTransition(client, async () => {
		if (stores.mediaRoom.access.get()?.roomId === callId) return;
		const { data: call } = await api.post<JoinedCall>(`/calls/${callId}/join`);
		storeCall(client, call);
		const currentCall = stores.calls.currentCall.get();
		if (currentCall && currentCall.callId !== callId) finishCall(client, currentCall, "ended");
		services.systemCalls.reportAnswered(callId);
		enterCall(client, call, call.kind);
	});
}

/** Keeps a call that the user dismissed from ringing again before the server has confirmed it. */
function markDismissed({ stores, userId }: AppClient, callId: string): void {
	const participants = stores.calls.recentCalls.get(callId)?.participants ?? [];
	stores.calls.recentCalls.update(callId, {
		participants: participants.map((entry) => (entry.user.id === userId ? { ...entry, state: "left" } : entry)),
	});
}

/** Declines or hangs up. It takes effect at once; if the server cannot be told, its timeouts end the call. */
export function endCall(client: AppClient, callId: string): Promise<void> {
	return runCallTransition(client, () => {
		const currentCall = client.stores.calls.currentCall.get();
		const isCurrent = currentCall?.callId === callId;
		if (isCurrent) finishCall(client, currentCall, "ended");
		markDismissed(client, callId);
		client.api
			.post(`/calls/${callId}/${isCurrent && currentCall.phase === "joined" ? "leave" : "decline"}`)
			.catch((error) => logger.info("hang-up was not delivered", { error, callId }));
	});
}

export async function addCallParticipant(client: AppClient, callId: string, user: UserProfile): Promise<void> {
	const { data: call } = await client.api.post<Call>(`/calls/${callId}/participants`, { userId: user.id });
	const isBusy = findParticipant(call, user.id)?.state === "busy";
	showToast(t(isBusy ? "calls.busy" : "calls.ringingName", { name: getFirstName(user) }));
}

/** Clears the missed-call badge and notifications. */
export function markCallsSeen({ services, stores }: AppClient, newestCall: Call): void {
	stores.calls.lastSeenCallAt.set(newestCall.startedAt);
	void services.push.dismissNotifications(({ tag }) => tag.startsWith("call:"));
}
