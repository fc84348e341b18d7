import { createWriteStream } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError, createFieldError } from "@tern/protocol/errors";
import { MAX_VOICE_DURATION_MS } from "@tern/protocol/media";
import { compact } from "es-toolkit";
import { requireAdapter, type ServerContext } from "../context";
import { runInTemporaryDirectory } from "../core/temporary-directory";
import { createUnreadableMediaError } from "../media/processing/processed-file";
import { runOnUpload } from "../media/processing/run-on-upload";
import { getStorageKey } from "../media/storage/keys";
import { requireVisibleMessage } from "../messages/queries";
import { reserveReply, settleReservation } from "./quota";
import { requireConsent } from "./replies";

/** About 10 MB of WAV. Hosts commonly refuse more than 25 MB. */
const PART_SECONDS = 300;

/** Converts a voice message to 16 kHz mono WAV files in `directory`, and returns their paths in order. */
async function extractAudioParts({ adapters }: ServerContext, mediaId: string, directory: string): Promise<string[]> {
	const inputPath = join(directory, "input");
	await pipeline(
		await adapters.mediaStorage.readObject(getStorageKey(mediaId, "original")),
		createWriteStream(inputPath),
	);
	const options = [
		["-map", "0:a:0", "-t", `${MAX_VOICE_DURATION_MS}ms`, "-ar", "16000", "-ac", "1"],
		["-map_metadata", "-1", "-bitexact"],
		["-f", "segment", "-segment_time", String(PART_SECONDS), join(directory, "part-%02d.wav")],
	];
	await runOnUpload("ffmpeg", "voice", inputPath, options).catch((error) => {
		throw error instanceof ApiError ? error : createUnreadableMediaError("cannot be decoded as audio");
	});
	const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(".wav"));
	return fileNames.sort().map((fileName) => join(directory, fileName));
}

function transcribeMedia(context: ServerContext, mediaId: string): Promise<string> {
	const transcriber = requireAdapter(context, "transcriber");
	return runInTemporaryDirectory(async (directory) => {
		const paths = await extractAudioParts(context, mediaId, directory);
		const texts: string[] = [];
		try {
			for (const path of paths) texts.push(await transcriber.transcribeAudio(await readFile(path)));
		} catch (error) {
			context.logger.warn({ error, mediaId }, "transcription failed");
			throw new ApiError("model_failed", `transcription of mediaId=${mediaId} failed`);
		}
		return compact(texts).join(" ");
	});
}

/** Costs one reply, unless it fails or finds no words. The text is not stored. */
export async function transcribeMessage(context: ServerContext, userId: string, messageId: string): Promise<string> {
	const user = await requireConsent(context, userId);
	await context.rateLimiter.consumePoints("assistantRepliesPerUser", userId);
	const { media } = await requireVisibleMessage(context.database, userId, context.clock.now(), messageId);
	if (media?.kind !== "voice") throw createFieldError("messageId", "is not a voice message");

	const reservation = await reserveReply(context, user);
	let text = "";
	try {
		text = await transcribeMedia(context, media.id);
		return text;
	} finally {
		await settleReservation(context, user, reservation, { isCounted: text !== "" });
	}
}
