import { ANIMATED_EMOJI, type AnimatedEmoji } from "./emoji-catalog";

/**
 * In text, a 3D emoji is its Unicode equivalent followed by this variation selector. No keyboard produces it and no
 * font draws it, so typed text never becomes a 3D emoji, and a plain text field shows the Unicode equivalent.
 */
const ANIMATED_EMOJI_SELECTOR = "\ufe0d";

const EMOJI_BY_CODE = new Map<string, AnimatedEmoji>(ANIMATED_EMOJI.map((emoji) => [emoji.code, emoji]));
const EMOJI_BY_TEXT = new Map(ANIMATED_EMOJI.map((emoji) => [emoji.unicode + ANIMATED_EMOJI_SELECTOR, emoji]));
const ANIMATED_EMOJI_PATTERN = new RegExp(`(${[...EMOJI_BY_TEXT.keys()].join("|")})`);

export interface EmojiTextSegment {
	text: string;
	startIndex: number;
	/** Set when the segment is one 3D emoji. */
	emoji?: AnimatedEmoji;
}

/** An `emojiCode` is either a 3D emoji's code, such as ":fire:", or one Unicode emoji. */
export function findAnimatedEmoji(emojiCode: string): AnimatedEmoji | undefined {
	return EMOJI_BY_CODE.get(emojiCode);
}

/** The characters that represent `emojiCode` in a message body. */
export function getEmojiText(emojiCode: string): string {
	const emoji = findAnimatedEmoji(emojiCode);
	return emoji ? emoji.unicode + ANIMATED_EMOJI_SELECTOR : emojiCode;
}

/** Replaces each 3D emoji in `text` with its Unicode equivalent. */
export function convertToUnicodeText(text: string): string {
	return text.replaceAll(ANIMATED_EMOJI_SELECTOR, "");
}

export function splitAnimatedEmoji(text: string): EmojiTextSegment[] {
	const segments: EmojiTextSegment[] = [];
	let startIndex = 0;
	for (const segmentText of text.split(ANIMATED_EMOJI_PATTERN)) {
		if (segmentText) segments.push({ text: segmentText, startIndex, emoji: EMOJI_BY_TEXT.get(segmentText) });
		startIndex += segmentText.length;
	}
	return segments;
}
