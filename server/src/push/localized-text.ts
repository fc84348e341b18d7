import { LANGUAGES, type Language } from "@tern/protocol/languages";

/** A plain string is the same in every language, such as a name or a user's own text. */
export type LocalizedText = string | Record<Language, string>;

export function resolveText(text: LocalizedText, language: Language): string {
	return typeof text === "string" ? text : text[language];
}

/** Omits the parts that are empty. */
export function joinTexts(parts: LocalizedText[], separator: string): LocalizedText {
	const entries = LANGUAGES.map((language) => {
		const texts = parts.map((part) => resolveText(part, language));
		return [language, texts.filter(Boolean).join(separator)];
	});
	return Object.fromEntries(entries);
}
