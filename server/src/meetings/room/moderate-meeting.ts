import { ApiError } from "@tern/protocol/errors";
import type { AdmissionDecision, Meeting } from "@tern/protocol/meetings";
import type { ServerContext } from "../../context";
import { getUserRoom } from "../../core/rooms";
import { forceMute } from "../../media-rooms/forced-mute";
import { changeMeeting, requireHost, requireLive, requireParticipant } from "../change-meeting";
import { emitMeetingUpdate } from "../notifications";
import { requireMeeting } from "../viewer-queries";
import { closeMeeting, removeParticipant } from "./leave-meeting";
import { updateAdmission } from "./queries";

/** Answers a request to join. Denying a participant removes them, and they cannot ask again. */
export function decideAdmission(
	context: ServerContext,
	hostId: string,
	meetingId: string,
	userId: string,
	admission: AdmissionDecision,
): Promise<Meeting> {
	return changeMeeting(context, hostId, meetingId, async (transaction, meeting) => {
		const { database, runAfterCommit } = transaction;
		requireHost(meeting, hostId);
		requireLive(meeting);
		if (!(await updateAdmission(database, meetingId, userId, admission)))
			throw new ApiError("not_found", `userId=${userId} is not an invitee or guest of meetingId=${meetingId}`);
		if (admission === "denied") {
			runAfterCommit(() => context.io.to(getUserRoom(userId)).emit("meeting:exit", { meetingId, reason: "removed" }));
			await removeParticipant(transaction, meeting, userId);
		}
		runAfterCommit(() => emitMeetingUpdate(context, meetingId, [hostId, userId]));
	});
}

/** The participant may unmute again. */
export async function muteParticipant(
	context: ServerContext,
	hostId: string,
	meetingId: string,
	userId: string,
): Promise<void> {
	const { database, io } = context;
	const meeting = await requireMeeting(database, hostId, meetingId);
	requireHost(meeting, hostId);
	await requireParticipant(database, meeting, userId);
	await forceMute(context, meetingId, userId);
	io.to(getUserRoom(userId)).emit("meeting:mute", { meetingId });
}

export function endMeeting(context: ServerContext, hostId: string, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, hostId, meetingId, async (transaction, meeting) => {
		requireHost(meeting, hostId);
		if (meeting.state === "ended") return;
		requireLive(meeting);
		await closeMeeting(transaction, meeting, "ended");
	});
}
