import { ApiError } from "@tern/protocol/errors";
import type { JoinedMeeting, JoinMeetingInput, Meeting } from "@tern/protocol/meetings";
import { PLAN_RULES, type Plan } from "@tern/protocol/plans";
import { union } from "es-toolkit";
import type { ServerContext } from "../../context";
import { addSeconds } from "../../core/clock";
import type { Database } from "../../core/database";
import { admitDevice, type RoomTransaction } from "../../media-rooms/membership";
import type { Device } from "../../media-rooms/queries";
import { createRoomAccess } from "../../media-rooms/room-access";
import { getUser } from "../../users/queries";
import { changeMeeting, requireLive } from "../change-meeting";
import { listParticipantIds } from "../member-queries";
import { broadcastAfterCommit, notifyInvitees } from "../notifications";
import { markJoined, markLive } from "./queries";
import { endScreenShare } from "./share-screen";

/** The host always has a seat, and a participant who rejoins keeps theirs. */
async function requireSeat(database: Database, meeting: Meeting, userId: string, plan: Plan): Promise<void> {
	const { maxMeetingParticipants } = PLAN_RULES[plan];
	const seatedIds = union(await listParticipantIds(database, meeting.id), [meeting.hostId]);
	if (!seatedIds.includes(userId) && seatedIds.length >= maxMeetingParticipants)
		throw new ApiError("meeting_full", `meeting has maxParticipants=${maxMeetingParticipants} for plan "${plan}"`);
}

async function startMeeting(transaction: RoomTransaction, meeting: Meeting, plan: Plan): Promise<void> {
	const now = transaction.context.clock.now();
	await markLive(transaction.database, meeting.id, now, addSeconds(now, PLAN_RULES[plan].maxMeetingDurationMin * 60));
	await notifyInvitees(transaction, meeting, "started");
	broadcastAfterCommit(transaction, meeting.id);
}

/** Admits `device` to the room. The host's join starts a scheduled meeting. */
export async function joinMeeting(
	context: ServerContext,
	device: Device,
	meetingId: string,
	{ hasSeenRecordingNotice }: JoinMeetingInput,
): Promise<JoinedMeeting> {
	const { userId } = device;
	const joinedMeeting = await changeMeeting(context, userId, meetingId, async (transaction, meeting) => {
		const { database } = transaction;
		const { plan } = await getUser(database, meeting.hostId);
		if (meeting.state === "scheduled" && meeting.hostId === userId) await startMeeting(transaction, meeting, plan);
		else requireLive(meeting);
		if (meeting.allowRecording && !hasSeenRecordingNotice)
			throw new ApiError("recording_notice_required", "allowRecording=true requires hasSeenRecordingNotice=true");
		await requireSeat(database, meeting, userId, plan);
		// The share came from a previous device or app launch.
		if (meeting.presenterId === userId) await endScreenShare(transaction, meetingId);
		await markJoined(database, meetingId, userId);
		await admitDevice(transaction, meetingId, device);
	});
	return { ...joinedMeeting, roomAccess: createRoomAccess(context, meetingId, userId) };
}
