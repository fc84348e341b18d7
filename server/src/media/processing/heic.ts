import { once } from "node:events";
import { stat } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import { MAX_IMAGE_PIXELS } from "@tern/protocol/media";
import { Mutex } from "async-mutex";
import { createUnreadableMediaError } from "./processed-file";

// A subpath import resolves to the same file from src/ and from the bundle in dist/.
const WORKER_PATH = createRequire(import.meta.url).resolve("#workers/convert-heic.mjs");
/** The decoder holds the file and its pixels in memory, so it takes one bounded file at a time. */
const MAX_HEIC_BYTES = 64 * 1024 * 1024;
const decoderMutex = new Mutex();

/** Returns the path of an upright JPEG. sharp's prebuilt binary has no HEVC decoder. */
export async function convertHeic(inputPath: string, outputDirectory: string): Promise<string> {
	if ((await stat(inputPath)).size > MAX_HEIC_BYTES)
		throw createUnreadableMediaError(`exceeds maxHeicBytes=${MAX_HEIC_BYTES}`);
	const outputPath = join(outputDirectory, "decoded.jpg");
	const workerData = { inputPath, outputPath, maxPixels: MAX_IMAGE_PIXELS };
	await decoderMutex.runExclusive(() => once(new Worker(WORKER_PATH, { workerData, execArgv: [] }), "exit"));
	return outputPath;
}
