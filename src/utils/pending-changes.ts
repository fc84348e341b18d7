import type { Message } from "@tern/protocol/messages";
import type { Poll } from "@tern/protocol/polls";
import type { ReactionCount } from "@tern/protocol/reactions";
import { orderBy } from "es-toolkit/array/orderBy";
import { sortBy } from "es-toolkit/array/sortBy";
import type { PendingChange } from "@/src/stores/schema";

// Each function here is idempotent, because the server's event arrives while its change is still pending.

const ERASED_FIELDS = {
	deleted: true,
	body: null,
	mediaId: null,
	media: null,
	poll: null,
	replyToId: null,
	forwardedFromId: null,
	pinned: false,
	editedAt: null,
	reactions: [],
} satisfies Partial<Message>;

function replaceOwnReaction({ reactions, ownReaction }: Message, emojiCode: string | null): ReactionCount[] {
	const counts = new Map(reactions.map((reaction) => [reaction.emojiCode, reaction.reactionCount]));
	if (ownReaction) counts.set(ownReaction, (counts.get(ownReaction) ?? 0) - 1);
	if (emojiCode) counts.set(emojiCode, (counts.get(emojiCode) ?? 0) + 1);
	const nextReactions = [...counts].map(([code, reactionCount]) => ({ emojiCode: code, reactionCount }));
	return orderBy(nextReactions, ["reactionCount"], ["desc"]).filter(({ reactionCount }) => reactionCount > 0);
}

function replaceOwnVote(poll: Poll, previousIndexes: number[], nextIndexes: number[]): Poll {
	return {
		...poll,
		voterCount: poll.voterCount - Math.sign(previousIndexes.length) + Math.sign(nextIndexes.length),
		voteCounts: poll.voteCounts.map(
			(count, index) => count - Number(previousIndexes.includes(index)) + Number(nextIndexes.includes(index)),
		),
	};
}

function getChangedFields(message: Message, { event, payload, createdAt }: PendingChange): Partial<Message> {
	const { body, poll, ownOptionIndexes = [] } = message;
	switch (event) {
		case "message:edit":
			return payload.body === body ? {} : { body: payload.body, editedAt: createdAt };
		case "message:delete":
			return ERASED_FIELDS;
		case "message:pin":
			return { pinned: payload.pinned };
		case "reaction:set":
			return { ownReaction: payload.emojiCode, reactions: replaceOwnReaction(message, payload.emojiCode) };
		case "poll:vote":
			return {
				ownOptionIndexes: payload.optionIndexes,
				poll: poll && replaceOwnVote(poll, ownOptionIndexes, payload.optionIndexes),
			};
		case "poll:close":
			return { poll: poll && { ...poll, closed: true } };
	}
}

function applyChange(message: Message, change: PendingChange): Message {
	return message.deleted ? message : { ...message, ...getChangedFields(message, change) };
}

function isDeletionForUser({ event, payload }: PendingChange): boolean {
	return event === "message:delete" && payload.deleteScope === "me";
}

/** Returns `messages` as they will be once the server accepts `changes`. An unchanged message keeps its identity. */
export function applyPendingChanges(messages: readonly Message[], changes: readonly PendingChange[]): Message[] {
	const orderedChanges = sortBy(changes, ["queueIndex"]);
	return messages.flatMap((message) => {
		const messageChanges = orderedChanges.filter(({ payload }) => payload.messageId === message.id);
		return messageChanges.some(isDeletionForUser) ? [] : messageChanges.reduce(applyChange, message);
	});
}

/** Whether an edit or a deletion of the message has yet to reach the other members. */
export function hasPendingContent({ id }: Message, changes: readonly PendingChange[]): boolean {
	return changes.some(
		({ event, payload }) => payload.messageId === id && (event === "message:edit" || event === "message:delete"),
	);
}
