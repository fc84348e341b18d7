import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { requireProgram } from "../../../dev/server/program";
import { createVoiceWav } from "../../../dev/server/seed/voice-wav";
import { runInTemporaryDirectory } from "../../src/core/temporary-directory";
import { createConsentingUser, getUsage, requestReply } from "../support/assistant";
import { createDirectChat, sendText } from "../support/chats";
import { dumpDatabase } from "../support/database-dump";
import { uploadFile } from "../support/media";
import { getErrorCode } from "../support/meetings";
import { setUpServer } from "../support/test-server";

const ffmpegPath = requireProgram("ffmpeg");
const server = await setUpServer();
const { transcriptionHost, modelHost } = server.fakes;
modelHost.tokenDelayMs = 0;

const PHONE_RECORDING = await runInTemporaryDirectory((directory) => {
	const path = join(directory, "voice.m4a");
	execFileSync(ffmpegPath, ["-v", "error", "-f", "lavfi", "-i", "sine=duration=1", path]);
	return readFile(path);
});

beforeEach(() => {
	transcriptionHost.recognizeSpeech = async () => "Meet me at the pier";
});

/** Ben has sent Ana a voice message. */
async function createVoiceChat(recording = PHONE_RECORDING) {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await ana.api.patch("/users/me", { assistantConsent: true });
	const mediaId = (await uploadFile(server, ben, "voice", recording)).body.id;
	const ack = await ben.sendRequest("message:send", { conversationId, clientId: randomUUID(), kind: "voice", mediaId });
	return { ana, ben, conversationId, messageId: ack.data.id };
}

function requestTranscript(user, messageId) {
	return user.api.post("/assistant/transcript", { messageId });
}

describe("POST /assistant/transcript", () => {
	it("returns the text for one reply of quota", async () => {
		const { ana, messageId } = await createVoiceChat();
		expect((await requestTranscript(ana, messageId)).body).toEqual({ text: "Meet me at the pier" });
		expect((await getUsage(ana)).usedCount).toBe(1);
	});

	it("stores and logs no text", async () => {
		const { ana, messageId } = await createVoiceChat();
		await requestTranscript(ana, messageId);
		expect((await dumpDatabase(server)) + server.logLines.join()).not.toContain("the pier");
	});

	it("joins the parts of a long recording", async () => {
		transcriptionHost.recognizeSpeech = vi.fn().mockResolvedValueOnce("One.").mockResolvedValueOnce("Two.");
		const { ana, messageId } = await createVoiceChat(createVoiceWav(310_000));
		expect((await requestTranscript(ana, messageId)).body.text).toBe("One. Two.");
	});

	it("costs nothing when there are no words", async () => {
		transcriptionHost.recognizeSpeech = async () => "[BLANK_AUDIO]";
		const { ana, messageId } = await createVoiceChat();
		expect((await requestTranscript(ana, messageId)).body).toEqual({ text: "" });
		expect((await getUsage(ana)).usedCount).toBe(0);
	});

	it("costs nothing when the host fails", async () => {
		transcriptionHost.recognizeSpeech = () => Promise.reject();
		const { ana, messageId } = await createVoiceChat();
		expect(await getErrorCode(requestTranscript(ana, messageId))).toBe("model_failed");
		expect((await getUsage(ana)).usedCount).toBe(0);
	});

	it("refuses without consent", async () => {
		const { ben, messageId } = await createVoiceChat();
		expect(await getErrorCode(requestTranscript(ben, messageId))).toBe("consent_required");
	});

	it("refuses when the quota is used up", async () => {
		const { ana, messageId } = await createVoiceChat();
		await Promise.all(Array.from({ length: 20 }, () => requestReply(ana, "Hello")));
		expect(await getErrorCode(requestTranscript(ana, messageId))).toBe("quota_exceeded");
	});

	it("refuses a non-member", async () => {
		const { messageId } = await createVoiceChat();
		expect(await getErrorCode(requestTranscript(await createConsentingUser(server), messageId))).toBe("not_found");
	});

	it("refuses a text message", async () => {
		const { ana, conversationId } = await createVoiceChat();
		const { id } = await sendText(ana, conversationId, "Hi");
		expect(await getErrorCode(requestTranscript(ana, id))).toBe("invalid_input");
	});
});
