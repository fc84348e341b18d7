import { z } from "zod";
import { meetingFieldsSchema } from "./meetings";
import { PLAN_RULES } from "./plans";
import { idSchema } from "./text";
import { instantSchema } from "./time";

export const SLOT_SEARCH_DAYS = 7;
const MAX_BUSY_RANGES = 2_000;

export const findSlotsSchema = z.object({
	inviteeIds: z.array(idSchema).max(PLAN_RULES.business.maxMeetingParticipants),
	durationMin: meetingFieldsSchema.shape.durationMin,
	/** From the calendar on the host's phone, which the server cannot read. */
	busyRanges: z
		.array(z.object({ from: instantSchema, to: instantSchema }))
		.max(MAX_BUSY_RANGES)
		.optional(),
});

export type FindSlotsInput = z.infer<typeof findSlotsSchema>;

export interface SlotSuggestions {
	startTimes: string[];
	/** The number of invitees whose calendars were taken into account. */
	checkedInviteeCount: number;
}
