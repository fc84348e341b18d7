import { type Call, findParticipant } from "@tern/protocol/calls";
import type { ServerContext } from "../context";
import { type Device, findMember } from "../media-rooms/queries";
import { changeCall, removeParticipants } from "./change-call";
import { markDeclined } from "./participant-queries";
import { listLiveCalls, requireVisibleCall } from "./queries";

export async function declineCall(context: ServerContext, userId: string, callId: string): Promise<Call> {
	await requireVisibleCall(context.database, userId, callId);
	return changeCall(context, callId, ({ database }) => markDeclined(database, callId, userId));
}

/** Does nothing unless `device` is the one that is in the call. */
export async function leaveCall(context: ServerContext, device: Device, callId: string): Promise<Call> {
	await requireVisibleCall(context.database, device.userId, callId);
	return changeCall(context, callId, async (transaction) => {
		const member = await findMember(transaction.database, callId, device.userId);
		if (member?.sessionId === device.sessionId) await removeParticipants(transaction, callId, [device.userId]);
	});
}

/** A user is in one call at a time. */
export async function leaveOtherCalls(context: ServerContext, userId: string, currentCallId: string): Promise<void> {
	for (const call of await listLiveCalls(context.database, userId)) {
		if (call.id === currentCallId || findParticipant(call, userId)?.state !== "joined") continue;
		await changeCall(context, call.id, (transaction) => removeParticipants(transaction, call.id, [userId]));
	}
}
