import { chunk } from "es-toolkit/array/chunk";
import type { EmojiCategory, EmojiOption, EmojiSection } from "./emoji-sections";

const HEADING_HEIGHT = 30;

/** Heights are fixed, so the grid can jump to a category that it has not rendered. */
export interface EmojiRow {
	category?: EmojiCategory;
	/** Absent from a heading. */
	options?: EmojiOption[];
	offset: number;
	height: number;
}

export function createEmojiRows(sections: EmojiSection[], columnCount: number, rowHeight: number): EmojiRow[] {
	const rows: EmojiRow[] = [];
	let offset = 0;
	for (const { category, options } of sections) {
		if (category) {
			rows.push({ category, offset, height: HEADING_HEIGHT });
			offset += HEADING_HEIGHT;
		}
		for (const rowOptions of chunk(options, columnCount)) {
			rows.push({ category, options: rowOptions, offset, height: rowHeight });
			offset += rowHeight;
		}
	}
	return rows;
}
