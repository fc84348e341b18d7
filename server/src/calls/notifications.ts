import {
	type Call,
	type CallParticipant,
	type CallPushData,
	findParticipant,
	listParticipantIds,
	RING_TIMEOUT_SECONDS,
} from "@tern/protocol/calls";
import type { ServerContext } from "../context";
import { postSystemMessage } from "../conversations/system-messages";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { sendPushes } from "../push/send-pushes";
import type { Push } from "../push/types";

const MISSED_CALL_TTL_SECONDS = 24 * 60 * 60;
const MISSED_CALL_TEXTS = {
	voice: { en: "Missed voice call", es: "Llamada perdida" },
	video: { en: "Missed video call", es: "Videollamada perdida" },
};

/** Also reaches a participant who has just lost their membership of the group, so that their phone stops ringing. */
export function broadcastCall({ io }: ServerContext, previousCall: Call, call: Call): void {
	const rooms =
		call.groupTitle === null
			? call.participants.map(({ user }) => getUserRoom(user.id))
			: [
					getConversationRoom(call.conversationId),
					...listParticipantIds(previousCall, "ringing", "joined").map(getUserRoom),
				];
	io.to(rooms).emit("call:update", call);
}

function createPush(call: Call, { state, inviterId, joinedAt }: CallParticipant): Push | undefined {
	const inviter = findParticipant(call, inviterId)?.user;
	if (!inviter) return undefined;
	const title = call.groupTitle ?? (inviter.displayName || `@${inviter.username}`);
	if (state === "ringing") {
		const data: CallPushData = { type: "call", callId: call.id, title, kind: call.kind };
		return { type: "call", ttlSeconds: RING_TIMEOUT_SECONDS, data };
	}
	if (joinedAt || (state !== "missed" && state !== "busy")) return undefined;
	return {
		type: "alert",
		category: "call",
		title,
		body: MISSED_CALL_TEXTS[call.kind],
		ttlSeconds: MISSED_CALL_TTL_SECONDS,
		data: { route: "/calls", tag: `call:${call.conversationId}` },
	};
}

/** Rings the phones of newly rung participants, and tells those who have just missed the call. */
export function pushStateChanges(
	context: ServerContext,
	previousCall: Call,
	call: Call,
	skippedUserIds: string[],
): Promise<void> {
	const requests = call.participants.flatMap((participant) => {
		const userId = participant.user.id;
		const hasChanged = participant.state !== findParticipant(previousCall, userId)?.state;
		const push = hasChanged && !skippedUserIds.includes(userId) && createPush(call, participant);
		return push ? [{ userId, push }] : [];
	});
	return sendPushes(context, requests);
}

/** Does nothing for a live call. */
export async function postCallEntry(context: ServerContext, call: Call): Promise<void> {
	const { conversationId, callerId, kind, state, answeredAt, endedAt } = call;
	if (state === "ringing" || state === "active") return;
	const durationSeconds = answeredAt && endedAt ? Math.round((Date.parse(endedAt) - Date.parse(answeredAt)) / 1000) : 0;
	await postSystemMessage(context, {
		conversationId,
		actorId: callerId,
		event: { type: "call", kind, state, durationSeconds },
	});
}
