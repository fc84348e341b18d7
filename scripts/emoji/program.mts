import { readFile } from "node:fs/promises";
import type { AnimatedEmoji } from "@tern/protocol/emoji-catalog";

const LIBRARY_NAMES = ["motion", "shapes", "surfaces", "props", "face", "hand"];

/** ":thumbs_up:" gives "thumbs-up". */
export function getBaseName({ code }: AnimatedEmoji): string {
	return code.replaceAll(":", "").replaceAll("_", "-");
}

/** SkSL has no imports, so a program is the libraries, the emoji and the lighting, concatenated. */
export async function readProgram(emoji: AnimatedEmoji): Promise<string> {
	const paths = [
		...LIBRARY_NAMES.map((name) => `lib/${name}`),
		`${emoji.category}/${getBaseName(emoji)}`,
		"lib/lighting",
	];
	const sources = await Promise.all(
		paths.map((path) => readFile(new URL(`shaders/${path}.sksl`, import.meta.url), "utf8")),
	);
	return sources.join("\n");
}
