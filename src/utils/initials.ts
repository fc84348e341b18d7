const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** Up to two initials, or the first character of a name that has no letters. */
export function getInitials(name: string): string {
	const letters = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word) ?? []);
	const initials = letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : (letters[0] ?? Array.from(name)[0] ?? "");
	return initials.toUpperCase();
}
