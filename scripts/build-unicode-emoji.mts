// Extracts the fields that the emoji panel needs from Emojibase, whose full data is too large for the app bundle.
import { writeFile } from "node:fs/promises";
import { normalizeSearchText } from "@tern/protocol/text";
import emojibase from "emojibase-data/en/data.json" with { type: "json" };
import spanishEmojibase from "emojibase-data/es/data.json" with { type: "json" };
import { addSkinTone, SKIN_TONES } from "../src/utils/skin-tones";

type EmojibaseEntry = (typeof emojibase)[number];

/** The newest version that iOS 16.4 can draw. */
const MAX_EMOJI_VERSION = 15;
const GROUP_IDS = {
	people: [0, 1],
	animals: [3],
	food: [4],
	travel: [5],
	activities: [6],
	objects: [7],
	symbols: [8],
	flags: [9],
};
const EMOJI_PRESENTATION = 1;

/** Emojibase appends U+FE0F even where it is redundant. Keyboards do not. */
function getEmojiCode({ emoji, type }: EmojibaseEntry): string {
	return type === EMOJI_PRESENTATION ? emoji.replace(/^(.)\ufe0f$/u, "$1") : emoji;
}

function filterEntries(entries: EmojibaseEntry[], groupIds: number[]): EmojibaseEntry[] {
	return entries.filter(({ group = -1, version }) => groupIds.includes(group) && version <= MAX_EMOJI_VERSION);
}

function convertEntry(entry: EmojibaseEntry): object {
	const { label, tags = [], skins = [] } = entry;
	const emojiCode = getEmojiCode(entry);
	const nameWords = normalizeSearchText(label).split(/[\s:,]+/);
	const keywords = tags
		.map(normalizeSearchText)
		.filter((tag) => !nameWords.includes(tag))
		.join(" ");
	const hasSkinTones = skins.some((skin) => skin.emoji === addSkinTone(emojiCode, SKIN_TONES[1]));
	return { emojiCode, name: label, keywords, ...(hasSkinTones && { hasSkinTones }) };
}

const categories = Object.entries(GROUP_IDS).map(([category, groupIds]) => [
	category,
	filterEntries(emojibase, groupIds)
		.sort((left, right) => (left.order ?? 0) - (right.order ?? 0))
		.map(convertEntry),
]);
await writeFile("locales/en/unicode-emoji.json", JSON.stringify(Object.fromEntries(categories)));

// Names only: keywords would double the file's share of the bundle.
const spanishEntries = filterEntries(spanishEmojibase, Object.values(GROUP_IDS).flat());
const spanishNames = Object.fromEntries(spanishEntries.map((entry) => [getEmojiCode(entry), entry.label]));
await writeFile("locales/es/unicode-emoji-names.json", JSON.stringify(spanishNames));
