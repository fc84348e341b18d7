import { readdirSync, statSync } from "node:fs";
import { convertToUnicodeText, getEmojiText, splitAnimatedEmoji } from "@tern/protocol/emoji";
import { ANIMATED_EMOJI } from "@tern/protocol/emoji-catalog";
import { sumBy, uniqBy } from "es-toolkit";
import { getEmojiName, getEmojiSections, searchEmoji } from "@/src/utils/emoji-sections";
import { getLargeEmojiCodes, limitAnimatedEmoji, removeLastCharacter } from "@/src/utils/emoji-text";
import { addSkinTone } from "@/src/utils/skin-tones";

const FIRE = "🔥\ufe0d";
const LOVE = "❤️\ufe0d";

function getAnimatedCodes(text) {
	return splitAnimatedEmoji(text).flatMap((segment) => segment.emoji?.code ?? []);
}

function searchCodes(query) {
	return searchEmoji(query).map((option) => option.emojiCode);
}

describe("the 3D emoji catalog", () => {
	it.each(["code", "unicode"])("has 48 distinct values of %s", (field) => {
		expect(uniqBy(ANIMATED_EMOJI, (emoji) => emoji[field])).toHaveLength(48);
	});

	it("has translated names", () => {
		expect(getEmojiName(":thumbs_up:")).toBe("Thumbs up");
	});

	it("has at most 8 MB of assets", () => {
		const fileNames = readdirSync("assets/emoji", { recursive: true });
		expect(sumBy(fileNames, (fileName) => statSync(`assets/emoji/${fileName}`).size)).toBeLessThan(8_000_000);
	});
});

describe("3D emoji in text", () => {
	it("reads back every emoji that it writes", () => {
		const codes = ANIMATED_EMOJI.map((emoji) => emoji.code);
		expect(getAnimatedCodes(codes.map(getEmojiText).join(""))).toEqual(codes);
	});

	it("keeps the text around an emoji", () => {
		expect(splitAnimatedEmoji(`So ${FIRE}!`).map((segment) => segment.text)).toEqual(["So ", FIRE, "!"]);
	});

	it.each([":fire:", "std::lock::guard", "🔥", "❤️‍🔥"])("finds none in the typed text %s", (text) => {
		expect(getAnimatedCodes(text)).toEqual([]);
	});

	it("converts to plain Unicode", () => {
		expect(convertToUnicodeText(`${LOVE} it ${FIRE}`)).toBe("❤️ it 🔥");
	});

	it("falls back to Unicode after 50 in one message", () => {
		expect(limitAnimatedEmoji(FIRE.repeat(52))).toBe(`${FIRE.repeat(50)}🔥🔥`);
	});
});

describe("getLargeEmojiCodes", () => {
	it.each([
		[FIRE, [":fire:"]],
		[`${LOVE} 👍🏽${FIRE}`, [":love:", "👍🏽", ":fire:"]],
		["👨‍👩‍👧‍👦🇵🇹", ["👨‍👩‍👧‍👦", "🇵🇹"]],
	])("enlarges %s", (text, expectedCodes) => {
		expect(getLargeEmojiCodes(text)).toEqual(expectedCodes);
	});

	it.each(["", "123", "#", `ok ${FIRE}`, FIRE.repeat(4)])("does not enlarge '%s'", (text) => {
		expect(getLargeEmojiCodes(text)).toBeUndefined();
	});
});

describe("removeLastCharacter", () => {
	it.each(["b", "𠮷", FIRE, LOVE, "👍🏽", "👨‍👩‍👧‍👦", "🇵🇹"])("removes all of %s", (character) => {
		expect(removeLastCharacter(`🙂a${character}`)).toBe("🙂a");
	});
});

describe("searchEmoji", () => {
	it("lists the 3D emoji before its Unicode equivalent", () => {
		expect(searchCodes("pizza")).toEqual([":pizza:", "🍕"]);
	});

	it("finds a 3D emoji by a keyword of its equivalent", () => {
		expect(searchCodes("donut")).toEqual([":doughnut:", "🍩"]);
	});

	it.each(["  THUMBS  Up ", ":thumbs_up:", "up thu", "👍", "👍🏽"])("finds thumbs up by '%s'", (query) => {
		expect(searchCodes(query)).toEqual([":thumbs_up:", "👍"]);
	});

	it("ignores accents", () => {
		expect(searchCodes("pinata")).toEqual(["🪅"]);
	});
});

describe("Unicode emoji", () => {
	it("offers only sequences that are valid reactions, with or without a skin tone", () => {
		const emojiCodes = getEmojiSections("unicode", [])
			.flatMap((section) => section.options)
			.flatMap(({ emojiCode, hasSkinTones }) =>
				hasSkinTones ? [emojiCode, addSkinTone(emojiCode, "dark")] : emojiCode,
			);
		expect(emojiCodes.filter((emojiCode) => !/^\p{RGI_Emoji}$/v.test(emojiCode))).toEqual([]);
	});

	it("names an emoji that has a skin tone", () => {
		expect(getEmojiName("✌🏽")).toBe("victory hand");
	});
});
