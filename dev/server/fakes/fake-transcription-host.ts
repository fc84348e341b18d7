import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { runInTemporaryDirectory } from "@tern/server/core/temporary-directory";
import express from "express";
import which from "which";
import { listenOnLoopback } from "../listen";
import type { FakeServer } from "./fake-server";

const API_KEY = "fake-transcription-key";
const MODEL_NAME = "stand-in";
const RECOGNIZER = "pocketsphinx_continuous";

/** A stand-in for an OpenAI-compatible transcription server. */
export interface FakeTranscriptionHost extends FakeServer {
	/** Tests replace it. When it rejects, the host answers 503. */
	recognizeSpeech(wav: Buffer): Promise<string>;
}

async function runPocketSphinx(wav: Buffer): Promise<string> {
	if (!(await which(RECOGNIZER, { nothrow: true }))) return `Stand-in transcript: "${RECOGNIZER}" is not on PATH.`;
	return runInTemporaryDirectory(async (directory) => {
		const path = join(directory, "speech.wav");
		await writeFile(path, wav);
		return (await promisify(execFile)(RECOGNIZER, ["-infile", path, "-logfn", join(directory, "log")])).stdout;
	});
}

export async function startFakeTranscriptionHost(): Promise<FakeTranscriptionHost> {
	const parseBody = express.raw({ type: "multipart/form-data", limit: "25mb" });
	const app = express().post("/v1/audio/transcriptions", parseBody, async (request, response) => {
		const sendError = (status: number, message: string): void =>
			void response.status(status).json({ error: { message } });
		if (request.get("Authorization") !== `Bearer ${API_KEY}`) return sendError(401, "Invalid API key");
		const headers = { "Content-Type": request.get("Content-Type") ?? "" };
		const form = await new Response(request.body, { headers }).formData();
		const file = form.get("file");
		if (!(file instanceof Blob) || form.get("model") !== MODEL_NAME) return sendError(400, "Invalid file or model");
		await fake.recognizeSpeech(Buffer.from(await file.arrayBuffer())).then(
			(text) => response.json({ text }),
			() => sendError(503, "The model is unavailable"),
		);
	});
	const server = await listenOnLoopback(app);

	const fake: FakeTranscriptionHost = {
		environment: {
			TRANSCRIPTION_BASE_URL: `${server.url}/v1`,
			TRANSCRIPTION_MODEL: MODEL_NAME,
			TRANSCRIPTION_API_KEY: API_KEY,
		},
		overrideVariable: "TRANSCRIPTION_BASE_URL",
		recognizeSpeech: runPocketSphinx,
		stop: server.stop,
	};
	return fake;
}
