import { ApiError, createFieldError } from "@tern/protocol/errors";
import {
	type CreateMeetingInput,
	findExceededLimit,
	type InvitationResponse,
	type Meeting,
	type MeetingFields,
} from "@tern/protocol/meetings";
import { PLAN_RULES } from "@tern/protocol/plans";
import { difference, isEqual, pickBy, uniq, without } from "es-toolkit";
import { requireNotBlocked } from "../blocks/queries";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import type { Database } from "../core/database";
import { type RoomTransaction, runRoomTransaction } from "../media-rooms/membership";
import { getUser, listProfiles } from "../users/queries";
import { changeMeeting, requireHost, requireNotOver } from "./change-meeting";
import { postMeetingCard } from "./chat-meetings";
import { updateResponse, upsertInvitees, withdrawInvitations } from "./member-queries";
import { broadcastAfterCommit, emitMeetingUpdate, notifyInvitees, pushNotification } from "./notifications";
import { insertMeeting, markMeetingOver, updateMeetingFields } from "./queries";
import { requireMeeting } from "./viewer-queries";

/** Allows for a form that was open for a while and for a phone whose clock is behind. */
const START_GRACE_SECONDS = 15 * 60;

async function requireWithinPlan(database: Database, hostId: string, fields: Partial<MeetingFields>): Promise<void> {
	const { plan } = await getUser(database, hostId);
	const { maxMeetingDurationMin, maxMeetingParticipants } = PLAN_RULES[plan];
	switch (findExceededLimit(plan, fields)) {
		case "maxMeetingDurationMin":
			throw new ApiError(
				"meeting_too_long",
				`durationMin=${fields.durationMin} exceeds maxDurationMin=${maxMeetingDurationMin} for plan "${plan}"`,
			);
		case "maxMeetingParticipants":
			throw new ApiError(
				"meeting_full",
				`inviteeIds and the host exceed maxParticipants=${maxMeetingParticipants} for plan "${plan}"`,
			);
		case "canRecordMeetings":
			throw new ApiError("recording_not_in_plan", `allowRecording=true is not available for plan "${plan}"`);
	}
}

function requireFutureStart({ clock }: ServerContext, startAt: string): void {
	if (new Date(startAt) < addSeconds(clock.now(), -START_GRACE_SECONDS))
		throw createFieldError("startAt", "is in the past");
}

function requireScheduled(meeting: Meeting, operation: string): void {
	requireNotOver(meeting);
	if (meeting.state === "live")
		throw new ApiError("meeting_started", `cannot ${operation} after meetingId=${meeting.id} has started`);
}

function normalizeInviteeIds(inviteeIds: string[], hostId: string): string[] {
	return without(uniq(inviteeIds), hostId);
}

async function inviteUsers(
	{ context, database, runAfterCommit }: RoomTransaction,
	meeting: Pick<Meeting, "id" | "hostId" | "title">,
	userIds: string[],
): Promise<void> {
	const knownIds = (await listProfiles(database, userIds)).map(({ id }) => id);
	const [unknownId] = difference(userIds, knownIds);
	if (unknownId) throw new ApiError("not_found", `inviteeIds: userId=${unknownId} does not exist`);
	await requireNotBlocked(database, meeting.hostId, userIds);
	await upsertInvitees(database, meeting.id, userIds);
	runAfterCommit(() => void pushNotification(context, meeting, "invited", userIds));
}

export function createMeeting(context: ServerContext, hostId: string, input: CreateMeetingInput): Promise<Meeting> {
	const { startAt = context.clock.now().toISOString(), inviteeIds = [], allowRecording = false } = input;
	const fields = { ...input, startAt, allowRecording, inviteeIds: normalizeInviteeIds(inviteeIds, hostId) };
	return runRoomTransaction(context, async (transaction) => {
		const { database } = transaction;
		requireFutureStart(context, startAt);
		await requireWithinPlan(database, hostId, fields);
		const id = await insertMeeting(database, hostId, fields);
		await inviteUsers(transaction, { id, hostId, title: fields.title }, fields.inviteeIds);
		if (input.conversationId) await postMeetingCard(transaction, hostId, id, input.conversationId);
		broadcastAfterCommit(transaction, id);
		return requireMeeting(database, hostId, id);
	});
}

/** Only changed fields are checked, so a host who has downgraded can still rename a long meeting. */
export function updateMeeting(
	context: ServerContext,
	userId: string,
	meetingId: string,
	input: Partial<MeetingFields>,
): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, async (transaction, meeting) => {
		const { database } = transaction;
		requireHost(meeting, userId);
		requireNotOver(meeting);
		const inviteeIds = normalizeInviteeIds(input.inviteeIds ?? meeting.inviteeIds, userId);
		const changes = pickBy({ ...input, inviteeIds }, (value, field) => !isEqual(value, meeting[field]));
		// Those who have joined did so without the recording notice.
		if (changes.allowRecording !== undefined) requireScheduled(meeting, "change allowRecording");
		if (changes.startAt) {
			requireScheduled(meeting, "change startAt");
			requireFutureStart(context, changes.startAt);
		}
		await requireWithinPlan(database, userId, changes);

		const updatedMeeting = { ...meeting, ...changes };
		const removedIds = difference(meeting.inviteeIds, inviteeIds);
		await updateMeetingFields(database, meetingId, updatedMeeting);
		await withdrawInvitations(database, meetingId, removedIds);
		if (changes.startAt) await notifyInvitees(transaction, updatedMeeting, "moved");
		await inviteUsers(transaction, updatedMeeting, difference(inviteeIds, meeting.inviteeIds));
		broadcastAfterCommit(transaction, meetingId);
		transaction.runAfterCommit(() => emitMeetingUpdate(context, meetingId, removedIds));
	});
}

export function cancelMeeting(context: ServerContext, userId: string, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, async (transaction, meeting) => {
		requireHost(meeting, userId);
		if (meeting.state === "cancelled") return;
		requireScheduled(meeting, "cancel");
		await markMeetingOver(transaction.database, meetingId, "cancelled", context.clock.now());
		await notifyInvitees(transaction, meeting, "cancelled");
		broadcastAfterCommit(transaction, meetingId);
	});
}

export function respondToInvitation(
	context: ServerContext,
	userId: string,
	meetingId: string,
	response: InvitationResponse,
): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, async ({ database, runAfterCommit }, meeting) => {
		requireNotOver(meeting);
		if (!meeting.inviteeIds.includes(userId))
			throw new ApiError("forbidden", `user is not an invitee of meetingId=${meetingId}`);
		await updateResponse(database, meetingId, userId, response);
		runAfterCommit(() => emitMeetingUpdate(context, meetingId, [userId, meeting.hostId]));
	});
}
