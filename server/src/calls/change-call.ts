import { type Call, type CallState, isCallLive, listParticipantIds } from "@tern/protocol/calls";
import type { ServerContext } from "../context";
import { closeRoom, type RoomTransaction, removeMember, runRoomTransaction } from "../media-rooms/membership";
import { broadcastCall, postCallEntry, pushStateChanges } from "./notifications";
import { listBlockedInviteeIds, markDeparted } from "./participant-queries";
import { getCall, lockCall, updateCallState } from "./queries";

/** Changes the participants of a live call. */
export type CallChange = (transaction: RoomTransaction, call: Call) => Promise<void>;

/** A call's state follows from its participants' states. */
function deriveCallState(call: Call): CallState {
	const joinedCount = listParticipantIds(call, "joined").length;
	if (joinedCount > 1) return "active";
	const inviteeCount = call.participants.length - 1;
	const isWaiting = inviteeCount === 0 || listParticipantIds(call, "ringing").length > 0;
	if (joinedCount === 1 && isWaiting) return call.state;
	if (call.state === "active") return "ended";
	return inviteeCount > 0 && listParticipantIds(call, "declined").length === inviteeCount ? "declined" : "missed";
}

/** Every change goes through here, under the call's row lock. A finished call is returned unchanged. */
export async function applyCallChange(transaction: RoomTransaction, callId: string, change: CallChange): Promise<Call> {
	const { context, database, runAfterCommit } = transaction;
	await lockCall(database, callId);
	const previousCall = await getCall(database, callId);
	if (!isCallLive(previousCall)) return previousCall;

	await change(transaction, previousCall);
	const changedCall = await getCall(database, callId);
	const state = deriveCallState(changedCall);
	const hasEnded = !isCallLive({ ...changedCall, state });
	const now = context.clock.now();
	if (hasEnded) await markDeparted(database, callId, listParticipantIds(changedCall, "ringing", "joined"), now);
	const call = await updateCallState(database, callId, state, now);

	const blockedIds = await listBlockedInviteeIds(database, callId);
	runAfterCommit(() => broadcastCall(context, previousCall, call));
	runAfterCommit(() => void pushStateChanges(context, previousCall, call, blockedIds));
	runAfterCommit(() => postCallEntry(context, call));
	if (hasEnded) await closeRoom(transaction, callId);
	return call;
}

export function changeCall(context: ServerContext, callId: string, change: CallChange): Promise<Call> {
	return runRoomTransaction(context, (transaction) => applyCallChange(transaction, callId, change));
}

export async function removeParticipants(
	transaction: RoomTransaction,
	callId: string,
	userIds: string[],
): Promise<void> {
	await markDeparted(transaction.database, callId, userIds, transaction.context.clock.now());
	for (const userId of userIds) await removeMember(transaction, callId, userId);
}
