export const SKIN_TONES = ["default", "light", "mediumLight", "medium", "mediumDark", "dark"] as const;
export type SkinTone = (typeof SKIN_TONES)[number];

const MODIFIERS: Record<Exclude<SkinTone, "default">, string> = {
	light: "\u{1f3fb}",
	mediumLight: "\u{1f3fc}",
	medium: "\u{1f3fd}",
	mediumDark: "\u{1f3fe}",
	dark: "\u{1f3ff}",
};

/** `emoji` must support skin tones. The modifier follows the first code point and replaces its U+FE0F. */
export function addSkinTone(emoji: string, skinTone: SkinTone): string {
	return skinTone === "default" ? emoji : emoji.replace(/^(.)\ufe0f?/u, `$1${MODIFIERS[skinTone]}`);
}
