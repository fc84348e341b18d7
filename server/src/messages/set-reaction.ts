import { findAnimatedEmoji } from "@tern/protocol/emoji";
import { createFieldError } from "@tern/protocol/errors";
import type { SetReactionInput } from "@tern/protocol/reactions";
import type { ServerContext } from "../context";
import { changeMessage } from "./change-message";
import { deleteReaction, upsertReaction } from "./change-queries";

// biome-ignore lint/complexity/useRegexLiterals: TypeScript accepts the "v" flag in a literal only from ES2024.
const SINGLE_EMOJI = new RegExp("^\\p{RGI_Emoji}$", "v");
const EMOJI_SELECTOR = "\ufe0f";

/** Keyboards differ in whether they append U+FE0F. Both spellings count as one reaction. */
function normalizeEmojiCode(emojiCode: string): string {
	if (findAnimatedEmoji(emojiCode)) return emojiCode;
	const spellings = [emojiCode, emojiCode + EMOJI_SELECTOR, emojiCode.replaceAll(EMOJI_SELECTOR, "")];
	const emoji = spellings.find((spelling) => SINGLE_EMOJI.test(spelling));
	if (!emoji) throw createFieldError("emojiCode", "is neither one Unicode emoji nor the code of a 3D emoji");
	return emoji;
}

export function setReaction(
	context: ServerContext,
	userId: string,
	{ messageId, emojiCode }: SetReactionInput,
): Promise<void> {
	return changeMessage(context, userId, messageId, async (transaction) => {
		if (emojiCode === null) await deleteReaction(transaction, userId, messageId);
		else await upsertReaction(transaction, userId, messageId, normalizeEmojiCode(emojiCode), context.clock.now());
	});
}
