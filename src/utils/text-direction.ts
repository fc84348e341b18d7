const LETTER = /\p{L}/u;
/** The Hebrew, Arabic, Syriac, Thaana and N'Ko blocks and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u08c9\ufb1d-\ufdfb\ufe70-\ufefc]/;

/** The direction of the first letter, whatever the language of the interface. */
export function getTextDirection(text: string): "ltr" | "rtl" {
	return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(text)?.[0] ?? "") ? "rtl" : "ltr";
}
