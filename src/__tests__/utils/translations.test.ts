import { flattenObject, mapValues, omitBy } from "es-toolkit";
import { t } from "i18next";
import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { applyLanguage } from "@/src/i18n";
import { formatDay } from "@/src/utils/dates";
import { getEmojiName, searchEmoji } from "@/src/utils/emoji-sections";
import { buildSystemText, getViewerContext } from "@/src/utils/system-message-text";

const VIEWER_CONTEXT_SUFFIX = /_(byViewer|toViewer)$/;

/** The `{{variable` and `<tag>` tokens of each key. */
function getPlaceholdersByKey(resources) {
	const texts = omitBy(flattenObject(resources), (_text, key) => VIEWER_CONTEXT_SUFFIX.test(key));
	return mapValues(texts, (text) => (text.match(/{{\w+|<\/?\w+>/g) ?? []).sort());
}

function describeMembersAdded(senderId, addedUserId, addedName) {
	const message = { senderId, systemEvent: { type: "members_added", userIds: [addedUserId] } };
	const names = { actor: "Maya", firstUser: addedName, secondUser: "" };
	const segments = buildSystemText(message.systemEvent, names, getViewerContext(message, "viewer"));
	return segments.map(({ text }) => text).join("");
}

beforeEach(() => applyLanguage("es"));

test("Spanish has the same keys and placeholders as English", () => {
	expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test.each([
	[0, "Sin votos"],
	[1, "1 voto"],
	[12000, "12.000 votos"],
])("a count of %i selects the plural form %s", (count, expected) => {
	expect(t("chat.poll.voteCount", { count })).toBe(expected);
});

test("a date is written in Spanish", () => {
	expect(formatDay("2020-03-05T12:00:00")).toBe("5 de marzo de 2020");
});

test.each([
	["Maya añadió a Kenji", "maya", "kenji", "Kenji"],
	["Añadiste a Kenji", "viewer", "kenji", "Kenji"],
	["Maya te añadió a ti", "maya", "viewer", "ti"],
])("a system message is conjugated for the viewer: %s", (expected, senderId, addedUserId, addedName) => {
	expect(describeMembersAdded(senderId, addedUserId, addedName)).toBe(expected);
});

test("a Unicode emoji's name follows the language", () => {
	expect(getEmojiName("🥑")).toBe("aguacate");
	applyLanguage("en");
	expect(getEmojiName("🥑")).toBe("avocado");
});

test.each(["pinguino", "penguin"])("a Unicode emoji is found by the query %s", (query) => {
	expect(searchEmoji(query).map(({ emojiCode }) => emojiCode)).toEqual(["🐧"]);
});
