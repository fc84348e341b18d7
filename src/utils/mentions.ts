import type { Conversation } from "@tern/protocol/conversations";
import { MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from "@tern/protocol/limits";
import { hasMention, MENTION_END_PATTERN, MENTION_START_PATTERN } from "@tern/protocol/mentions";
import type { Message } from "@tern/protocol/messages";
import { normalizeUsername, type UserProfile } from "@tern/protocol/users";
import { isUnreadMessage } from "./messages";

const MENTION = new RegExp(
	`(${MENTION_START_PATTERN}[a-z0-9_]{${MIN_USERNAME_LENGTH},${MAX_USERNAME_LENGTH}}${MENTION_END_PATTERN})`,
	"i",
);
/** Accepts any script, because people also search by display name. */
const UNFINISHED_MENTION = new RegExp(`${MENTION_START_PATTERN}([^\\s@]{0,${MAX_USERNAME_LENGTH}})$`, "i");

interface MentionSegment {
	text: string;
	/** Set when the segment is a mention. */
	username?: string;
}

export function splitMentions(text: string): MentionSegment[] {
	return text
		.split(MENTION)
		.map((segment, index) => ({ text: segment, username: index % 2 === 1 ? normalizeUsername(segment) : undefined }));
}

/** Returns what follows the "@" of a mention that is being typed at `cursorIndex`. */
export function findMentionQuery(text: string, cursorIndex: number): string | undefined {
	return UNFINISHED_MENTION.exec(text.slice(0, cursorIndex))?.[1];
}

/** Replaces the mention that is being typed at `cursorIndex`. */
export function completeMention(text: string, cursorIndex: number, username: string): string {
	const textBefore = text.slice(0, cursorIndex).replace(UNFINISHED_MENTION, "");
	const textAfter = text.slice(cursorIndex).replace(/^\w* ?/, "");
	return `${textBefore}@${username} ${textAfter}`;
}

/** Whether `message` may set the conversation's `hasUnreadMention`, or, by an edit, clear it. */
export function canChangeMentionMark(conversation: Conversation, message: Message, user: UserProfile): boolean {
	if (conversation.type !== "group" || !isUnreadMessage(message, user.id, conversation.lastReadSequence)) return false;
	return conversation.hasUnreadMention ? message.editedAt !== null : hasMention(message.body ?? "", user.username);
}
