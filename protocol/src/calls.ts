import { z } from "zod";
import type { RoomAccess } from "./media-rooms";
import { idSchema } from "./text";
import type { UserProfile } from "./users";

export const MAX_CALL_PARTICIPANTS = 32;
export const RING_TIMEOUT_SECONDS = 45;

export const CALL_KINDS = ["voice", "video"] as const;

const callKindSchema = z.enum(CALL_KINDS);

export type CallKind = z.infer<typeof callKindSchema>;
export type FinalCallState = "ended" | "missed" | "declined";
export type CallState = "ringing" | "active" | FinalCallState;
export type CallParticipantState = "ringing" | "joined" | "left" | "declined" | "missed" | "busy";

export interface CallParticipant {
	user: UserProfile;
	state: CallParticipantState;
	/** Who rang this participant. Null for the caller and for a member who joined unasked. */
	inviterId: string | null;
	/** When the participant first joined. */
	joinedAt: string | null;
	leftAt: string | null;
}

export interface Call {
	id: string;
	conversationId: string;
	/** Always null: a meeting enters its media room without a call. */
	meetingId: string | null;
	/** Null for a call in a direct conversation. */
	groupTitle: string | null;
	callerId: string;
	kind: CallKind;
	state: CallState;
	/** Incremented by every change, so that a device can discard an older copy. */
	version: number;
	startedAt: string;
	answeredAt: string | null;
	endedAt: string | null;
	participants: CallParticipant[];
}

/** The response to the device that started or joined the call. */
export interface JoinedCall extends Call {
	roomAccess: RoomAccess;
}

export interface CallPage {
	calls: Call[];
	hasMore: boolean;
}

export const startCallSchema = z.object({ conversationId: idSchema, kind: callKindSchema });
export const addCallParticipantSchema = z.object({ userId: idSchema });
export const listCallsSchema = z.object({ beforeCallId: idSchema.optional() });

export type StartCallInput = z.infer<typeof startCallSchema>;

export function isCallLive({ state }: Call): boolean {
	return state === "ringing" || state === "active";
}

export function findParticipant(call: Call, userId: string | null): CallParticipant | undefined {
	return call.participants.find(({ user }) => user.id === userId);
}

export function listParticipantIds(call: Call, ...states: CallParticipantState[]): string[] {
	return call.participants.filter(({ state }) => states.includes(state)).map(({ user }) => user.id);
}

/** The data of the push that wakes a phone. iOS reads `title` and `kind` natively, before JavaScript has loaded. */
export const callPushSchema = z.object({
	type: z.literal("call"),
	callId: idSchema,
	title: z.string(),
	kind: callKindSchema,
});

export type CallPushData = z.infer<typeof callPushSchema>;

/** The system message that a finished call leaves in its conversation. */
export interface CallEvent {
	type: "call";
	kind: CallKind;
	state: FinalCallState;
	durationSeconds: number;
}
