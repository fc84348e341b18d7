import { getSearchTerms } from "@tern/protocol/search";
import { createExcerpt } from "@/src/utils/search-highlight";

test.each([
	["ines", "Olá INÊS!", "Olá [INÊS]!"],
	["cafe", "Cafe\u0301 at 5", "[Cafe\u0301] at 5"],
	["strasse 4", "Hauptstraße 4", "Haupt[straße] [4]"],
	["東京", "明日東京駅で", "明日[東京]駅で"],
	["ガイド", "ｶﾞｲﾄﾞです", "[ｶﾞｲﾄﾞ]です"],
	["ab", "a b\nab", "a b [ab]"],
	["🥪", "Lunch 🥪", "Lunch [🥪]"],
	["ferry", "If the weather holds we could take the ferry", "…could take the [ferry]"],
])("%j in %j is marked as %j", (query, text, expectedExcerpt) => {
	const segments = createExcerpt(text, getSearchTerms(query));
	expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join("")).toBe(
		expectedExcerpt,
	);
});
