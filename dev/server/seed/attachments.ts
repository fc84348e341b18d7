import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MAX_WAVEFORM_LEVEL, type Media, type UploadMetadata, WAVEFORM_LENGTH } from "@tern/protocol/media";
import type { ServerContext } from "@tern/server/context";
import { runInTemporaryDirectory } from "@tern/server/core/temporary-directory";
import { storeMediaFile } from "@tern/server/media/store-media";
import sharp from "sharp";
import { SEED_PICTURES } from "./pictures";
import { createVoiceWav, getVoiceLevel } from "./voice-wav";

export interface SeedAttachment extends UploadMetadata {
	createContent(): Promise<Uint8Array | string>;
}

export function createSeedPhoto(name: keyof typeof SEED_PICTURES): SeedAttachment {
	return {
		kind: "image",
		fileName: `${name}.jpg`,
		createContent: () => sharp(Buffer.from(SEED_PICTURES[name])).resize(1080).jpeg({ quality: 95 }).toBuffer(),
	};
}

export function createSeedVoice(seconds: number): SeedAttachment {
	const waveform = Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
		Math.round(getVoiceLevel((index / WAVEFORM_LENGTH) * seconds) * MAX_WAVEFORM_LEVEL),
	);
	return { kind: "voice", fileName: "voice.wav", waveform, createContent: async () => createVoiceWav(seconds * 1000) };
}

export function createSeedDocument(fileName: string, text: string): SeedAttachment {
	return { kind: "file", fileName, createContent: async () => text };
}

export function storeSeedAttachment(
	context: ServerContext,
	ownerId: string,
	attachment: SeedAttachment,
): Promise<Media> {
	return runInTemporaryDirectory(async (directory) => {
		const filePath = join(directory, "attachment");
		await writeFile(filePath, await attachment.createContent());
		return storeMediaFile(context, filePath, { ...attachment, ownerId });
	});
}
