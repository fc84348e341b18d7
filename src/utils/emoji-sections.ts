import { findAnimatedEmoji } from "@tern/protocol/emoji";
import { ANIMATED_EMOJI, type AnimatedEmoji, type AnimatedEmojiCode } from "@tern/protocol/emoji-catalog";
import { normalizeSearchText } from "@tern/protocol/text";
import { partition } from "es-toolkit/array/partition";
import { uniq } from "es-toolkit/array/uniq";
import { memoize } from "es-toolkit/function/memoize";
import i18next, { t } from "i18next";
import unicodeEmojiData from "@/locales/en/unicode-emoji.json";
import spanishEmojiNames from "@/locales/es/unicode-emoji-names.json";

/** A translation key cannot contain a colon, which i18next reads as a namespace separator. */
type WithoutColons<Code> = Code extends `:${infer Name}:` ? Name : never;
type UnicodeCategory = keyof typeof unicodeEmojiData;
export type EmojiCategory = "recent" | AnimatedEmoji["category"] | UnicodeCategory;
export type EmojiSet = "animated" | "unicode";

export interface EmojiOption {
	emojiCode: string;
	name: string;
	/** Further search terms, separated by spaces. */
	keywords: string;
	hasSkinTones?: boolean;
}

export interface EmojiSection {
	/** Search results have no category. */
	category?: EmojiCategory;
	options: EmojiOption[];
}

interface UnicodeCatalog {
	sections: EmojiSection[];
	options: EmojiOption[];
	optionsByCode: Map<string, EmojiOption>;
}

const EMOJI_NAMES_BY_LANGUAGE: Record<string, Record<UnicodeCategory, string[]>> = { es: spanishEmojiNames };

/** In another language, the English name stays as a search term. */
function createUnicodeOptions(category: UnicodeCategory, language: string): EmojiOption[] {
	const { emojiCodes, names, keywords, skinToneCodes } = unicodeEmojiData[category];
	const translatedNames = EMOJI_NAMES_BY_LANGUAGE[language]?.[category] ?? names;
	const codesWithSkinTones = new Set<string>(skinToneCodes);
	return emojiCodes.map((emojiCode, index) => ({
		emojiCode,
		name: translatedNames[index] ?? emojiCode,
		keywords: `${names[index]} ${keywords[index]}`,
		hasSkinTones: codesWithSkinTones.has(emojiCode),
	}));
}

const getUnicodeCatalog = memoize((language: string): UnicodeCatalog => {
	const categories = Object.keys(unicodeEmojiData) as UnicodeCategory[];
	const sections = categories.map((category) => ({ category, options: createUnicodeOptions(category, language) }));
	const options = sections.flatMap((section) => section.options);
	const optionsByCode = new Map(options.map((option) => [removeModifiers(option.emojiCode), option]));
	return { sections, options, optionsByCode };
});

/** Removes skin tones and U+FE0F. */
function removeModifiers(emoji: string): string {
	return emoji.replace(/[\u{1f3fb}-\u{1f3ff}]|\ufe0f/gu, "");
}

function findUnicodeOption(emoji: string): EmojiOption | undefined {
	return getUnicodeCatalog(i18next.language).optionsByCode.get(removeModifiers(emoji));
}

export function getEmojiName(emojiCode: string): string {
	if (!findAnimatedEmoji(emojiCode)) return findUnicodeOption(emojiCode)?.name ?? emojiCode;
	return t(`emoji.names.${emojiCode.slice(1, -1) as WithoutColons<AnimatedEmojiCode>}`);
}

/** A 3D emoji is also found by the terms of its Unicode equivalent. */
function createAnimatedOption({ code, unicode }: AnimatedEmoji): EmojiOption {
	const equivalent = findUnicodeOption(unicode);
	return {
		emojiCode: code,
		name: getEmojiName(code),
		keywords: [unicode, equivalent?.name, equivalent?.keywords].join(" "),
	};
}

function getAnimatedSections(): EmojiSection[] {
	return uniq(ANIMATED_EMOJI.map((emoji) => emoji.category)).map((category) => ({
		category,
		options: ANIMATED_EMOJI.filter((emoji) => emoji.category === category).map(createAnimatedOption),
	}));
}

function getEmojiSet(emojiCode: string): EmojiSet {
	return findAnimatedEmoji(emojiCode) ? "animated" : "unicode";
}

export function getEmojiSections(emojiSet: EmojiSet, recentCodes: readonly string[]): EmojiSection[] {
	const sections = emojiSet === "animated" ? getAnimatedSections() : getUnicodeCatalog(i18next.language).sections;
	const recentOptions = recentCodes
		.filter((emojiCode) => getEmojiSet(emojiCode) === emojiSet)
		.map((emojiCode) => ({ emojiCode, name: getEmojiName(emojiCode), keywords: "" }));
	return recentOptions.length > 0 ? [{ category: "recent", options: recentOptions }, ...sections] : sections;
}

function splitWords(text: string): string[] {
	return normalizeSearchText(removeModifiers(text))
		.split(/[\s:,_“”()-]+/)
		.filter(Boolean);
}

const splitWordsCached = memoize(splitWords);

function hasEveryPrefix(text: string, prefixes: string[]): boolean {
	const words = splitWordsCached(text);
	return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Matches by name come before matches by keyword. */
function filterOptions(options: EmojiOption[], queryWords: string[]): EmojiOption[] {
	const matches = options.filter(({ emojiCode, name, keywords }) =>
		hasEveryPrefix(`${emojiCode} ${name} ${keywords}`, queryWords),
	);
	return partition(matches, (option) => hasEveryPrefix(option.name, queryWords)).flat();
}

/** Searches both sets, 3D first. An empty query matches everything. */
export function searchEmoji(query: string): EmojiOption[] {
	const queryWords = splitWords(query);
	return [ANIMATED_EMOJI.map(createAnimatedOption), getUnicodeCatalog(i18next.language).options].flatMap((options) =>
		filterOptions(options, queryWords),
	);
}
