import { PLAN_RULES } from "@tern/protocol/plans";
import { union } from "es-toolkit";
import type { ServerContext } from "../../context";
import { addSeconds } from "../../core/clock";
import { closeRoom, listTimedOutUserIds, type RoomTransaction } from "../../media-rooms/membership";
import { getUser } from "../../users/queries";
import { changeLiveMeeting } from "../change-meeting";
import { listBlockedParticipantIds } from "../member-queries";
import { announceStatus, broadcastAfterCommit, pushNotification } from "../notifications";
import type { MeetingRow } from "../queries";
import { syncRecorder } from "../recording/control-recording";
import { closeMeeting, removeParticipant } from "./leave-meeting";
import { listLiveMeetingIds, markScheduled, updateEmptySince, updateTimeLimit } from "./queries";

export const ROOM_SWEEP_JOB = "sweep-meeting-rooms";
const SWEEP_INTERVAL_SECONDS = 3;
const TIME_LIMIT_WARNING_SECONDS = 5 * 60;
const EMPTY_TIMEOUT_SECONDS = 5 * 60;

/** At most one sweep is queued per interval, however many meetings and processes ask for it. */
export async function scheduleRoomSweep({ jobQueue }: ServerContext): Promise<void> {
	const options = { startAfter: SWEEP_INTERVAL_SECONDS, singletonSeconds: SWEEP_INTERVAL_SECONDS };
	await jobQueue.send(ROOM_SWEEP_JOB, {}, options);
}

/** An upgrade extends a running meeting. A downgrade does not shorten it. */
async function getTimeLimit({ database }: RoomTransaction, meeting: MeetingRow): Promise<Date> {
	const { plan } = await getUser(database, meeting.hostId);
	const planLimitMs = Date.parse(meeting.startedAt ?? "") + PLAN_RULES[plan].maxMeetingDurationMin * 60_000;
	return new Date(Math.max(planLimitMs, Date.parse(meeting.timeLimitAt ?? "")));
}

async function announceTimeLimit(transaction: RoomTransaction, meeting: MeetingRow, timeLimitAt: Date): Promise<void> {
	const { context, database, runAfterCommit } = transaction;
	const isNear = addSeconds(context.clock.now(), TIME_LIMIT_WARNING_SECONDS) >= timeLimitAt;
	if (isNear === meeting.isNearTimeLimit && timeLimitAt.toISOString() === meeting.timeLimitAt) return;
	await updateTimeLimit(database, meeting.id, timeLimitAt, isNear);
	await announceStatus(transaction, meeting.id, { timeLimitAt: timeLimitAt.toISOString(), isNearTimeLimit: isNear });
	// A host who is presenting from another app does not see the banner.
	if (isNear) runAfterCommit(() => void pushNotification(context, meeting, "ending", [meeting.hostId]));
}

/** A meeting that was only tried out ahead of its start time returns to the schedule. */
async function closeEmptyMeeting(transaction: RoomTransaction, meeting: MeetingRow, emptySince: string): Promise<void> {
	if (emptySince >= meeting.startAt || meeting.recordingState) return closeMeeting(transaction, meeting, "ended");
	await markScheduled(transaction.database, meeting.id);
	await closeRoom(transaction, meeting.id);
	broadcastAfterCommit(transaction, meeting.id);
}

async function sweepRoom(context: ServerContext, meetingId: string): Promise<void> {
	const timedOutIds = await listTimedOutUserIds(context, meetingId);
	await changeLiveMeeting(context, meetingId, async (transaction, meeting) => {
		const { database } = transaction;
		const now = context.clock.now();
		const timeLimitAt = await getTimeLimit(transaction, meeting);
		if (now >= timeLimitAt) return closeMeeting(transaction, meeting, "time_limit");
		await announceTimeLimit(transaction, meeting, timeLimitAt);

		const blockedIds = await listBlockedParticipantIds(database, meetingId);
		for (const userId of union(timedOutIds, blockedIds)) await removeParticipant(transaction, meeting, userId);
		if (meeting.recordingState) await syncRecorder(transaction, meetingId);

		const emptySince = await updateEmptySince(database, meetingId, now);
		if (emptySince && addSeconds(new Date(emptySince), EMPTY_TIMEOUT_SECONDS) <= now)
			await closeEmptyMeeting(transaction, meeting, emptySince);
	});
}

/** Applies time limits and timeouts, and rotates recordings. Requeues itself while any meeting is live. */
export async function sweepRooms(context: ServerContext): Promise<void> {
	const meetingIds = await listLiveMeetingIds(context.database);
	if (meetingIds.length > 0) await scheduleRoomSweep(context);
	for (const meetingId of meetingIds) {
		await sweepRoom(context, meetingId).catch((error) =>
			context.logger.error({ error, meetingId }, "room sweep failed"),
		);
	}
}
