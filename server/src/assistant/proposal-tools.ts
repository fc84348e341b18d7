import { randomUUID } from "node:crypto";
import { meetingFieldsSchema } from "@tern/protocol/meetings";
import { PLAN_RULES } from "@tern/protocol/plans";
import type { MeetingProposal, TaskProposal } from "@tern/protocol/proposals";
import { taskFieldsSchema } from "@tern/protocol/tasks";
import { instantSchema } from "@tern/protocol/time";
import type { User } from "@tern/protocol/users";
import { z } from "zod";
import { parseZonedTime } from "../core/zoned-time";
import type { ProposalTools } from "../language-model/language-model";

/** The part of the context that the tool definitions take. */
export const PROPOSAL_TOOL_TOKENS = 400;
const DEFAULT_DURATION_MIN = 30;

/** Models are unreliable at offsets, so they give a wall-clock time. One that has an offset anyway keeps it. */
function createFutureTimeSchema(timeZone: string, now: Date): z.ZodType<string, string> {
	const localTimeSchema = z.iso.datetime({ local: true }).transform((text) => parseZonedTime(text, timeZone));
	return z
		.string()
		.describe("The user's local time, as YYYY-MM-DDTHH:mm")
		.pipe(z.union([instantSchema, localTimeSchema.pipe(instantSchema)]))
		.refine((time) => time > now.toISOString(), "is in the past");
}

/** No tool has an effect or can name a user, so text that manipulates the model can at most show a card. */
export function createProposalTools({ timeZone, plan }: User, now: Date): ProposalTools {
	const timeSchema = createFutureTimeSchema(timeZone, now);
	return {
		propose_task: {
			description: "Show the user a card for a task or reminder. It is saved only if they tap Add.",
			inputSchema: z.object({ title: taskFieldsSchema.shape.title, deadline: timeSchema.nullish() }).transform(
				({ title, deadline }): TaskProposal => ({
					id: randomUUID(),
					kind: "task",
					title,
					deadline: deadline ?? null,
				}),
			),
		},
		propose_meeting: {
			description: "Show the user a card for a video meeting. It is scheduled only if they tap Add.",
			inputSchema: z
				.object({
					title: meetingFieldsSchema.shape.title,
					startAt: timeSchema,
					durationMin: meetingFieldsSchema.shape.durationMin.nullish(),
				})
				.transform(
					({ title, startAt, durationMin }): MeetingProposal => ({
						id: randomUUID(),
						kind: "meeting",
						title,
						startAt,
						durationMin: Math.min(durationMin ?? DEFAULT_DURATION_MIN, PLAN_RULES[plan].maxMeetingDurationMin),
					}),
				),
		},
	};
}
