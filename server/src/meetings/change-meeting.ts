import { ApiError } from "@tern/protocol/errors";
import { isMeetingOver, type Meeting } from "@tern/protocol/meetings";
import type { ServerContext } from "../context";
import type { Database } from "../core/database";
import { type RoomTransaction, runRoomTransaction } from "../media-rooms/membership";
import { findMember } from "../media-rooms/queries";
import { findMeetingRow, lockMeeting, type MeetingRow } from "./queries";
import { requireMeeting } from "./viewer-queries";

export function requireHost(meeting: Meeting, userId: string): void {
	if (meeting.hostId !== userId) throw new ApiError("forbidden", `user is not the host of meetingId=${meeting.id}`);
}

export function requireNotOver(meeting: Pick<Meeting, "id" | "state">): void {
	if (isMeetingOver(meeting))
		throw new ApiError("meeting_ended", `meetingId=${meeting.id} has state "${meeting.state}"`);
}

export function requireLive(meeting: Meeting): void {
	requireNotOver(meeting);
	if (meeting.state !== "live") throw new ApiError("meeting_not_started", `meetingId=${meeting.id} has not started`);
}

export async function requireParticipant(database: Database, meeting: Meeting, userId: string): Promise<void> {
	requireLive(meeting);
	if (!(await findMember(database, meeting.id, userId)))
		throw new ApiError("forbidden", `userId=${userId} is not in the room of meetingId=${meeting.id}`);
}

/** For the server's own changes. Runs `change` under the meeting's lock, if the meeting is live. */
export function changeLiveMeeting(
	context: ServerContext,
	meetingId: string,
	change: (transaction: RoomTransaction, meeting: MeetingRow) => Promise<void>,
): Promise<void> {
	return runRoomTransaction(context, async (transaction) => {
		await lockMeeting(transaction.database, meetingId);
		const meeting = await findMeetingRow(transaction.database, meetingId);
		if (meeting?.state === "live") await change(transaction, meeting);
	});
}

/** Runs `change` under the meeting's lock, and returns the changed meeting as `userId` sees it. */
export function changeMeeting(
	context: ServerContext,
	userId: string,
	meetingId: string,
	change: (transaction: RoomTransaction, meeting: Meeting) => Promise<void>,
): Promise<Meeting> {
	return runRoomTransaction(context, async (transaction) => {
		await lockMeeting(transaction.database, meetingId);
		await change(transaction, await requireMeeting(transaction.database, userId, meetingId));
		return requireMeeting(transaction.database, userId, meetingId);
	});
}
