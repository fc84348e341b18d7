import { z } from "zod";
import type { ServerConfig } from "../config";
import { requireSuccess } from "../core/external-response";

const REQUEST_TIMEOUT_MS = 120_000;
/** Whisper describes a sound without words as, for example, "[BLANK_AUDIO]" or "(keyboard clicking)". */
const SOUND_DESCRIPTION = /^(\[[^\]]*\]|\([^)]*\))$/;

const responseSchema = z.object({ text: z.string() });

export interface Transcriber {
	/** Returns "" when the audio has no words. An error never quotes the response. */
	transcribeAudio(wav: Buffer<ArrayBuffer>): Promise<string>;
}

/** An adapter for any server with the OpenAI audio transcriptions API. */
export function createTranscriber(config: ServerConfig): Transcriber | undefined {
	const { TRANSCRIPTION_BASE_URL: baseUrl, TRANSCRIPTION_MODEL: model, TRANSCRIPTION_API_KEY: apiKey } = config;
	if (!baseUrl || !model) return undefined;
	return {
		async transcribeAudio(wav) {
			const body = new FormData();
			body.set("model", model);
			body.set("response_format", "json");
			body.set("file", new Blob([wav], { type: "audio/wav" }), "speech.wav");
			const response = await fetch(`${baseUrl}/audio/transcriptions`, {
				method: "POST",
				headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
				body,
				signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
			});
			requireSuccess(response, "Transcription host");
			const { data } = responseSchema.safeParse(await response.json().catch(() => undefined));
			if (!data) throw new Error('Transcription response has no field "text"');
			const text = data.text.replace(/[\s\p{Cc}]+/gu, " ").trim();
			return SOUND_DESCRIPTION.test(text) ? "" : text;
		},
	};
}
