import { z } from "zod";
import { createTextSchema, idSchema, normalizeSearchText } from "./text";

const MAX_QUERY_LENGTH = 200;
/** They choose how an emoji is drawn: as text, in colour or in 3D. */
const VARIATION_SELECTORS = /[\ufe00-\ufe0f]/g;
/** Pasting from right-to-left text adds these. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function foldMessageText(text: string): string {
	return normalizeSearchText(text.replace(VARIATION_SELECTORS, ""));
}

/** A message matches when its folded text contains every term. */
export function getSearchTerms(query: string): string[] {
	return [...new Set(foldMessageText(query.replace(DIRECTION_MARKS, " ")).split(" "))].filter(Boolean);
}

export const searchMessagesSchema = z.object({
	query: createTextSchema(MAX_QUERY_LENGTH).refine((query) => getSearchTerms(query).length > 0, "has no search term"),
	conversationId: idSchema.optional(),
	offset: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
});

export type SearchMessagesInput = z.infer<typeof searchMessagesSchema>;
