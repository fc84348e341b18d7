// Extracts the fields that the emoji panel needs from Emojibase, whose full data is too large for the app bundle.
import { writeFile } from "node:fs/promises";
import { normalizeSearchText } from "@tern/protocol/text";
import emojibase from "emojibase-data/en/data.json" with { type: "json" };
import spanishEmojibase from "emojibase-data/es/data.json" with { type: "json" };
import { mapValues } from "es-toolkit";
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

/** The tags that the name does not already contain, separated by spaces. */
function getKeywords({ label, tags = [] }: EmojibaseEntry): string {
	const nameWords = normalizeSearchText(label).split(/[\s:,]+/);
	return tags
		.map(normalizeSearchText)
		.filter((tag) => !nameWords.includes(tag))
		.join(" ");
}

function hasSkinTones(entry: EmojibaseEntry): boolean {
	return entry.skins?.some((skin) => skin.emoji === addSkinTone(getEmojiCode(entry), SKIN_TONES[1])) ?? false;
}

const entriesByCategory = mapValues(GROUP_IDS, (groupIds) =>
	emojibase
		.filter(({ group = -1, version }) => groupIds.includes(group) && version <= MAX_EMOJI_VERSION)
		.sort((left, right) => (left.order ?? 0) - (right.order ?? 0)),
);

// Parallel arrays, because Hermes compiles an object literal to bytecode of its own.
const categories = mapValues(entriesByCategory, (entries) => ({
	emojiCodes: entries.map(getEmojiCode),
	names: entries.map(({ label }) => label),
	keywords: entries.map(getKeywords),
	skinToneCodes: entries.filter(hasSkinTones).map(getEmojiCode),
}));
await writeFile("locales/en/unicode-emoji.json", JSON.stringify(categories));

// Names only: keywords would double the file's share of the bundle.
const spanishLabels = new Map(spanishEmojibase.map(({ hexcode, label }) => [hexcode, label]));
const spanishNames = mapValues(entriesByCategory, (entries) =>
	entries.map(({ hexcode, label }) => spanishLabels.get(hexcode) ?? label),
);
await writeFile("locales/es/unicode-emoji-names.json", JSON.stringify(spanishNames));
