import { ApiError } from "@tern/protocol/errors";
import { isMeetingOver, type Meeting } from "@tern/protocol/meetings";
import type { ServerContext } from "../context";
import { type RoomTransaction, runRoomTransaction } from "../media-rooms/membership";
import { lockMeeting } from "./queries";
import { requireMeeting } from "./viewer-queries";

export function requireHost(meeting: Meeting, userId: string): void {
	if (meeting.hostId !== userId) throw new ApiError("forbidden", `user is not the host of meetingId=${meeting.id}`);
}

export function requireNotOver(meeting: Pick<Meeting, "id" | "state">): void {
	if (isMeetingOver(meeting))
		throw new ApiError("meeting_ended", `meetingId=${meeting.id} has state "${meeting.state}"`);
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
