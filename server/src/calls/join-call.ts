import {
	type Call,
	findParticipant,
	isCallLive,
	type JoinedCall,
	listParticipantIds,
	MAX_CALL_PARTICIPANTS,
	type StartCallInput,
} from "@tern/protocol/calls";
import { ApiError } from "@tern/protocol/errors";
import { requireNotBlocked } from "../blocks/queries";
import type { ServerContext } from "../context";
import { admitDevice, type RoomTransaction, runRoomTransaction } from "../media-rooms/membership";
import type { Device } from "../media-rooms/queries";
import { createRoomAccess } from "../media-rooms/room-access";
import { findMembership, requireUnblockedMembership } from "../memberships/queries";
import { requireProfile } from "../users/queries";
import { applyCallChange, changeCall } from "./change-call";
import { leaveOtherCalls } from "./leave-call";
import { listMemberIdsToRing, markJoined, markRinging } from "./participant-queries";
import { requireVisibleCall, upsertLiveCall } from "./queries";
import { scheduleCallSweep } from "./sweep-calls";

/** A ringing participant holds a seat, so that answering never fails. */
function requireSeat(call: Call, userId: string): void {
	const seatedIds = listParticipantIds(call, "ringing", "joined");
	if (!seatedIds.includes(userId) && seatedIds.length >= MAX_CALL_PARTICIPANTS)
		throw new ApiError("call_full", `callId=${call.id} has maxParticipants=${MAX_CALL_PARTICIPANTS}`);
}

function requireLiveCall(call: Call): Call {
	if (!isCallLive(call)) throw new ApiError("call_ended", `callId=${call.id} has state "${call.state}"`);
	return call;
}

async function addDevice(transaction: RoomTransaction, call: Call, device: Device): Promise<void> {
	requireSeat(call, device.userId);
	await markJoined(transaction.database, call.id, device.userId, transaction.context.clock.now());
	await admitDevice(transaction, call.id, device);
}

async function completeJoin(context: ServerContext, { userId }: Device, call: Call): Promise<JoinedCall> {
	await leaveOtherCalls(context, userId, call.id);
	return { ...call, roomAccess: createRoomAccess(context, call.id, userId) };
}

/** Joins the conversation's live call if it has one, which also merges two people's simultaneous calls. */
export async function startCall(context: ServerContext, device: Device, input: StartCallInput): Promise<JoinedCall> {
	const { userId } = device;
	const { conversationType } = await requireUnblockedMembership(context.database, userId, input.conversationId);
	if (conversationType === "channel") throw new ApiError("forbidden", 'a conversation of type "channel" has no calls');

	const call = await runRoomTransaction(context, async (transaction) => {
		const { database } = transaction;
		const now = context.clock.now();
		const callId = await upsertLiveCall(database, userId, input, now);
		return applyCallChange(transaction, callId, async (_transaction, liveCall) => {
			await addDevice(transaction, liveCall, device);
			if (liveCall.participants.length > 0) return;
			const memberIds = await listMemberIdsToRing(database, input.conversationId, userId);
			await markRinging(database, callId, userId, memberIds, now);
		});
	});
	await scheduleCallSweep(context);
	return completeJoin(context, device, call);
}

/** Answers a call, joins a running one, or moves it to another of the user's devices. */
export async function joinCall(context: ServerContext, device: Device, callId: string): Promise<JoinedCall> {
	const visibleCall = await requireVisibleCall(context.database, device.userId, callId);
	const inviterId = findParticipant(visibleCall, device.userId)?.inviterId;
	if (visibleCall.groupTitle === null && inviterId)
		await requireNotBlocked(context.database, device.userId, [inviterId]);
	const call = await changeCall(context, callId, (transaction, liveCall) => addDevice(transaction, liveCall, device));
	return completeJoin(context, device, requireLiveCall(call));
}

/** A group's call takes only its members. A call from a direct conversation takes any user. */
export async function addParticipant(
	context: ServerContext,
	inviterId: string,
	callId: string,
	userId: string,
): Promise<Call> {
	const { conversationId, groupTitle } = await requireVisibleCall(context.database, inviterId, callId);
	await requireProfile(context.database, userId);
	if (groupTitle !== null && !(await findMembership(context.database, userId, conversationId)))
		throw new ApiError("forbidden", `userId=${userId} is not a member of conversationId=${conversationId}`);
	await requireNotBlocked(context.database, inviterId, [userId]);

	const call = await changeCall(context, callId, async ({ database }, liveCall) => {
		if (!listParticipantIds(liveCall, "joined").includes(inviterId))
			throw new ApiError("forbidden", `user has not joined callId=${callId}`);
		if (listParticipantIds(liveCall, "ringing", "joined").includes(userId)) return;
		requireSeat(liveCall, userId);
		await markRinging(database, callId, inviterId, [userId], context.clock.now());
	});
	return requireLiveCall(call);
}
