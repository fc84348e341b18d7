import { copyFile } from "node:fs/promises";

/** Puts Skia's browser build where the preview's index.html loads it. */
export async function copyCanvasKit(): Promise<void> {
	for (const fileName of ["canvaskit.js", "canvaskit.wasm"]) {
		const sourceUrl = new URL(import.meta.resolve(`canvaskit-wasm/bin/full/${fileName}`));
		await copyFile(sourceUrl, new URL(`../public/${fileName}`, import.meta.url));
	}
}
