import { convertToUnicodeText, splitAnimatedEmoji } from "@tern/protocol/emoji";
import createEmojiPattern from "emoji-regex";

const MAX_LARGE_EMOJI_COUNT = 3;
/** Each inline 3D emoji is a native view, and a message has room for thousands. */
const MAX_INLINE_EMOJI_COUNT = 50;
/** In UTF-16 units. The longest Unicode emoji has 15. */
const MAX_EMOJI_LENGTH = 16;
const UNICODE_EMOJI = createEmojiPattern();

/** The `emojiCode`s of a text that is one to three emoji and nothing else. Otherwise undefined. */
export function getLargeEmojiCodes(text: string): string[] | undefined {
	if (text.length > MAX_LARGE_EMOJI_COUNT * MAX_EMOJI_LENGTH) return undefined;
	if (convertToUnicodeText(text).replace(UNICODE_EMOJI, "").trim() !== "") return undefined;
	const emojiCodes = splitAnimatedEmoji(text).flatMap(
		(segment) => segment.emoji?.code ?? segment.text.match(UNICODE_EMOJI) ?? [],
	);
	return emojiCodes.length > 0 && emojiCodes.length <= MAX_LARGE_EMOJI_COUNT ? emojiCodes : undefined;
}

/** Converts the 3D emoji after the first `MAX_INLINE_EMOJI_COUNT` to Unicode. */
export function limitAnimatedEmoji(text: string): string {
	const excessIndex = splitAnimatedEmoji(text).filter((segment) => segment.emoji)[MAX_INLINE_EMOJI_COUNT]?.startIndex;
	return excessIndex === undefined ? text : text.slice(0, excessIndex) + convertToUnicodeText(text.slice(excessIndex));
}

/** Removes a whole emoji, or else one code point. */
export function removeLastCharacter(text: string): string {
	const lastSegment = splitAnimatedEmoji(text).at(-1);
	if (lastSegment?.emoji) return text.slice(0, lastSegment.startIndex);
	const lastEmoji = text.match(UNICODE_EMOJI)?.at(-1);
	if (lastEmoji && text.endsWith(lastEmoji)) return text.slice(0, -lastEmoji.length);
	return [...text].slice(0, -1).join("");
}
