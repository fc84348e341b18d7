import { z } from "zod";
import type { RoomAccess } from "./media-rooms";
import { PLAN_RULES, type Plan } from "./plans";
import { createNameSchema, idSchema } from "./text";
import { instantSchema } from "./time";
import type { UserProfile } from "./users";

export const MAX_MEETING_TITLE_LENGTH = 200;
/** Above every plan's limit, so that a refusal names the plan's limit instead of this one. */
const MAX_INVITEE_IDS = 5_000;

export type MeetingState = "scheduled" | "live" | "ended" | "cancelled";
export type RecordingState = "processing" | "ready" | "failed";
/** "unavailable" means that the server has no transcription endpoint or no model. */
export type SummaryState = RecordingState | "no_speech" | "unavailable";
export type Admission = "waiting" | "admitted" | "denied";

export interface MeetingMember {
	user: UserProfile;
	/** A guest came through the link, and cannot open the recording, transcript or summary. */
	role: "host" | "invitee" | "guest";
	response: "pending" | "accepted" | "declined";
	hasJoined: boolean;
}

export interface ActionItem {
	id: string;
	title: string;
	/** Null when no member of the meeting was named. */
	ownerId: string | null;
	/** `YYYY-MM-DD`. */
	deadline: string | null;
}

export interface MeetingSummary {
	/** The overview, in plain text. */
	summary: string | null;
	decisions: string[];
	actionItems: ActionItem[];
}

/** Both states are null when nothing was recorded. */
export interface MeetingResults extends MeetingSummary {
	recordingState: RecordingState | null;
	recordingMediaId: string | null;
	recordingDurationMs: number | null;
	summaryState: SummaryState | null;
}

/** A meeting as one viewer sees it. */
export interface Meeting extends MeetingResults {
	id: string;
	hostId: string;
	title: string;
	startAt: string;
	durationMin: number;
	inviteeIds: string[];
	allowRecording: boolean;
	state: MeetingState;
	linkCode: string;
	/** The host first. */
	members: MeetingMember[];
	/** Who is asking to join. Empty for everyone but the host. */
	waitingUsers: UserProfile[];
	startedAt: string | null;
	endedAt: string | null;
	/** When the host's plan ends the meeting. */
	timeLimitAt: string | null;
	isNearTimeLimit: boolean;
	/** Set while the meeting is being recorded. */
	recordingStartedAt: string | null;
	/** Who is sharing their screen. */
	presenterId: string | null;
}

export interface MeetingPage {
	meetings: Meeting[];
	hasMore: boolean;
}

export interface JoinedMeeting extends Meeting {
	roomAccess: RoomAccess;
}

/** What anyone with the link may know. */
export interface MeetingLobby
	extends Pick<
		Meeting,
		"id" | "hostId" | "title" | "startAt" | "durationMin" | "allowRecording" | "state" | "recordingStartedAt"
	> {
	/** Null for someone who is not invited and has not asked to join. */
	admission: Admission | null;
}

export interface TranscriptLine {
	id: string;
	speakerId: string;
	/** From the start of the recording. */
	offsetMs: number;
	text: string;
}

export const meetingFieldsSchema = z.object({
	title: createNameSchema(MAX_MEETING_TITLE_LENGTH),
	startAt: instantSchema,
	durationMin: z.int32().positive(),
	inviteeIds: z.array(idSchema).max(MAX_INVITEE_IDS),
	allowRecording: z.boolean(),
});

/** Without `startAt`, the meeting is due now. With `conversationId`, that chat gets a card for it. */
export const createMeetingSchema = meetingFieldsSchema.extend({ conversationId: idSchema.optional() }).partial({
	startAt: true,
	inviteeIds: true,
	allowRecording: true,
});
export const updateMeetingSchema = meetingFieldsSchema.partial();

export const listMeetingsSchema = z.object({
	period: z.enum(["upcoming", "past"]).default("upcoming"),
	afterMeetingId: idSchema.optional(),
});

export const invitationResponseSchema = z.object({ response: z.enum(["accepted", "declined"]) });

export const admissionDecisionSchema = z.object({ admission: z.enum(["admitted", "denied"]) });
export const joinMeetingSchema = z.object({ hasSeenRecordingNotice: z.boolean().optional() });

export type AdmissionDecision = z.infer<typeof admissionDecisionSchema>["admission"];
export type JoinMeetingInput = z.infer<typeof joinMeetingSchema>;
export type MeetingFields = z.infer<typeof meetingFieldsSchema>;
export type CreateMeetingInput = z.infer<typeof createMeetingSchema>;
export type ListMeetingsInput = z.infer<typeof listMeetingsSchema>;
export type MeetingPeriod = ListMeetingsInput["period"];
export type InvitationResponse = z.infer<typeof invitationResponseSchema>["response"];

export type MeetingStatus = Pick<Meeting, "recordingStartedAt" | "presenterId" | "timeLimitAt" | "isNearTimeLimit">;
export type ExitReason = "ended" | "time_limit" | "removed";

export interface MeetingEvents {
	/** Each recipient fetches their own view of the meeting. */
	"meeting:update": (event: { meetingId: string }) => void;
	/** Sent to participants. It carries the change itself, so that a full room does not refetch at once. */
	"meeting:status": (event: { meetingId: string } & Partial<MeetingStatus>) => void;
	/** The host has muted the recipient. */
	"meeting:mute": (event: { meetingId: string }) => void;
	/** Precedes the recipient's `room:removed`, and says why. */
	"meeting:exit": (event: { meetingId: string; reason: ExitReason }) => void;
}

export type MeetingLimit = "maxMeetingDurationMin" | "maxMeetingParticipants" | "canRecordMeetings";

/** The host counts as a participant. */
export function findExceededLimit(
	plan: Plan,
	{ durationMin = 0, inviteeIds = [], allowRecording }: Partial<MeetingFields>,
): MeetingLimit | undefined {
	const rules = PLAN_RULES[plan];
	if (durationMin > rules.maxMeetingDurationMin) return "maxMeetingDurationMin";
	if (inviteeIds.length + 1 > rules.maxMeetingParticipants) return "maxMeetingParticipants";
	if (allowRecording && !rules.canRecordMeetings) return "canRecordMeetings";
	return undefined;
}

export function isMeetingOver({ state }: Pick<Meeting, "state">): boolean {
	return state === "ended" || state === "cancelled";
}
