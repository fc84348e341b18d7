export const LANGUAGES = ["en", "es"] as const;
export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export function resolveLanguage<Tag extends string>(
	preference: LanguagePreference,
	systemLanguage: Tag,
): Language | Tag {
	return preference === "system" ? systemLanguage : preference;
}
