import { z } from "zod";
import { idSchema } from "./text";
import type { UserProfile } from "./users";

const MAX_EMOJI_CODE_LENGTH = 48;

/** `emojiCode` is one Unicode emoji or a `:code:`. Null removes the reaction. */
export const setReactionSchema = z.object({
	messageId: idSchema,
	emojiCode: z.string().max(MAX_EMOJI_CODE_LENGTH).nullable(),
});

export type SetReactionInput = z.infer<typeof setReactionSchema>;

export interface ReactionCount {
	emojiCode: string;
	reactionCount: number;
}

export interface Reaction {
	user: UserProfile;
	emojiCode: string;
}
