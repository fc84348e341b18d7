// Both patterns mean the same to JavaScript and to PostgreSQL, and are matched without regard to case.

/** An "@" that is not part of an email address or a URL path. */
export const MENTION_START_PATTERN = "(?<![a-z0-9_@/])@";
export const MENTION_END_PATTERN = "(?![a-z0-9_@])";

export function hasMention(text: string, username: string): boolean {
	return new RegExp(MENTION_START_PATTERN + username + MENTION_END_PATTERN, "i").test(text);
}
