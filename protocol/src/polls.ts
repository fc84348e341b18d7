import { z } from "zod";
import { createNameSchema, idSchema } from "./text";
import type { UserProfile } from "./users";

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 10;
export const MAX_POLL_QUESTION_LENGTH = 300;
export const MAX_POLL_OPTION_LENGTH = 100;

export const pollOptionSchema = createNameSchema(MAX_POLL_OPTION_LENGTH);

/** Returns the index of the first option that repeats an earlier one, or -1. */
export function findDuplicateOptionIndex(options: string[]): number {
	return options.findIndex((option, index) => options.indexOf(option) < index);
}

export const createPollSchema = z.object({
	question: createNameSchema(MAX_POLL_QUESTION_LENGTH),
	options: z
		.array(pollOptionSchema)
		.min(MIN_POLL_OPTIONS)
		.max(MAX_POLL_OPTIONS)
		.refine((options) => findDuplicateOptionIndex(options) < 0, "contains a duplicate option"),
	multi: z.boolean().default(false),
	anonymous: z.boolean().default(false),
});

/** An empty `optionIndexes` retracts the vote. */
export const votePollSchema = z.object({
	messageId: idSchema,
	optionIndexes: z.array(z.int().nonnegative()).max(MAX_POLL_OPTIONS),
});

export type CreatePollInput = z.infer<typeof createPollSchema>;
export type VotePollInput = z.infer<typeof votePollSchema>;

export interface Poll extends CreatePollInput {
	closed: boolean;
	/** One count per option. */
	voteCounts: number[];
	voterCount: number;
}

export interface PollVote {
	user: UserProfile;
	optionIndex: number;
}

export function createEmptyPoll(input: CreatePollInput): Poll {
	return { ...input, closed: false, voteCounts: input.options.map(() => 0), voterCount: 0 };
}
