import { randomUUID } from "node:crypto";
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";
import { runInTemporaryDirectory } from "../../src/core/temporary-directory";
import { deleteUnusedMedia } from "../../src/media/cleanup";
import { findMedia } from "../../src/media/queries";
import { storeMediaFile } from "../../src/media/store-media";
import { eraseUserMeetings } from "../../src/meetings/delete-meeting";
import { runProcessingJob } from "../../src/meetings/processing-queues";
import { deleteSegments, saveRecording } from "../../src/meetings/recording/queries";
import { summaryProcessor } from "../../src/meetings/summary/process-summary";
import { insertTranscriptLines } from "../../src/meetings/summary/queries";
import { summarizeTranscript } from "../../src/meetings/summary/summarize-transcript";
import { getSpeechKey } from "../../src/meetings/working-files";
import { createRecordedMeeting, pauseMeetingJobs } from "../support/meetings";
import { setUpServer } from "../support/test-server";

const server = await setUpServer({ MODEL_CONTEXT_TOKENS: "2048" });
const { context } = server;
const { modelHost, transcriptionHost } = server.fakes;
modelHost.tokenDelayMs = 0;
await pauseMeetingJobs(server);

beforeEach(() => {
	// The stored "audio" of these tests is its own text.
	transcriptionHost.recognizeSpeech = async (audio) => String(audio);
	modelHost.listRequests().length = 0;
});

/** An ended meeting as composition leaves it. Ben said `text`, and Cleo was a guest. */
async function createComposedMeeting(text) {
	const fixture = await createRecordedMeeting(server);
	const { ana, ben, cleo, path, linkPath, meeting } = fixture;
	await cleo.api.put(`${linkPath}/request`);
	await ana.api.put(`${path}/members/${cleo.id}/admission`, { admission: "admitted" });
	await ana.api.post(`${path}/end`);
	const line = { id: randomUUID(), speakerId: ben.id, offsetMs: 1_500 };
	const media = await runInTemporaryDirectory(async (directory) => {
		const filePath = join(directory, "file");
		await writeFile(filePath, text);
		await context.adapters.mediaStorage.writeObject(getSpeechKey(meeting.id, line), filePath);
		return storeMediaFile(context, filePath, { ownerId: ana.id, kind: "file", fileName: "recording" });
	});
	await insertTranscriptLines(context.database, meeting.id, [line]);
	await deleteSegments(context.database, meeting.id);
	await saveRecording(context.database, meeting.id, media.id, 0);
	return { ...fixture, mediaId: media.id };
}

/** Runs the job's last attempt, and resolves to the meeting as Ana sees it. */
async function summarizeMeeting({ ana, path, meeting }) {
	await runProcessingJob(context, summaryProcessor, { meetingId: meeting.id, failureCount: 2 });
	return (await ana.api.get(path)).body;
}

describe("the summary job", () => {
	it("transcribes each line under its speaker", async () => {
		const fixture = await createComposedMeeting("Good morning");
		await summarizeMeeting(fixture);
		expect((await fixture.ben.api.get(`${fixture.path}/transcript`)).body.lines).toMatchObject([
			{ speakerId: fixture.ben.id, offsetMs: 1_500, text: "Good morning" },
		]);
	});

	it("stores decisions, and action items with their owner and deadline", async () => {
		const fixture = await createComposedMeeting("I'll book the room");
		const actionItems = [
			{ title: "Book the room", owner: "ben", deadline: "2027-05-09" },
			{ title: "Order lunch", owner: "Zed", deadline: "soon" },
		];
		const json = JSON.stringify({ overview: "Planning.", decisions: ["Meet in May"], actionItems });
		modelHost.enqueueResponse({ text: `\`\`\`json\n${json}\n\`\`\`` });
		expect(await summarizeMeeting(fixture)).toMatchObject({
			summary: "Planning.",
			decisions: ["Meet in May"],
			actionItems: [
				{ title: "Book the room", ownerId: fixture.ben.id, deadline: "2027-05-09" },
				{ title: "Order lunch", ownerId: null, deadline: null },
			],
		});
	});

	it("gives no action item to someone who only asked to join", async () => {
		const fixture = await createComposedMeeting("Cleo will book the room");
		await context.database.query("UPDATE meeting_members SET admission = 'waiting' WHERE user_id = $1", [
			fixture.cleo.id,
		]);
		const actionItems = [{ title: "Book the room", owner: "Cleo" }];
		modelHost.enqueueResponse({ text: JSON.stringify({ overview: "Planning.", actionItems }) });
		expect((await summarizeMeeting(fixture)).actionItems).toMatchObject([{ ownerId: null }]);
	});

	it("does not ask the model when nobody spoke", async () => {
		const { summaryState } = await summarizeMeeting(await createComposedMeeting("[BLANK_AUDIO]"));
		expect([summaryState, modelHost.listRequests()]).toEqual(["no_speech", []]);
	});

	it("fails when the model does not return minutes", async () => {
		const fixture = await createComposedMeeting("Good morning");
		modelHost.enqueueResponse({ text: "Sure!" });
		modelHost.enqueueResponse({ text: "Sure!" });
		expect((await summarizeMeeting(fixture)).summaryState).toBe("failed");
	});

	it("can be retried after transcription failed", async () => {
		const fixture = await createComposedMeeting("audio");
		transcriptionHost.recognizeSpeech = () => Promise.reject(new Error("unavailable"));
		expect((await summarizeMeeting(fixture)).summaryState).toBe("failed");

		transcriptionHost.recognizeSpeech = async () => "We agreed on Friday";
		await fixture.ben.api.post(`${fixture.path}/retry`);
		expect((await summarizeMeeting(fixture)).decisions).toEqual(["We agreed on Friday"]);
	});
});

describe("a long transcript", () => {
	const summarizeLines = (lines) =>
		summarizeTranscript(context.adapters.languageModel, lines, "Friday, 8 January 2027");
	const listPrompts = () =>
		modelHost.listRequests().map(({ messages }) => messages.map(({ content }) => content).join(""));

	it("keeps the decisions of its first and last minutes", async () => {
		const lines = range(300).map((minute) => ["Ana", `Minute ${minute}. ${"More on the budget. ".repeat(20)}`]);
		lines[3] = ["Ana", "We settled on the blue logo"];
		lines[295] = ["Ben", "We agreed to launch 9 May"];
		expect((await summarizeLines(lines)).decisions).toEqual([
			"We settled on the blue logo",
			"We agreed to launch 9 May",
		]);
	});

	it("reaches the model whole, in requests that fit its context", async () => {
		await summarizeLines([["Ana", "語<".repeat(5_000)]]);
		const transcriptPrompts = listPrompts().filter((prompt) => prompt.includes("</transcript>"));
		expect(transcriptPrompts.join("").match(/語/g)).toHaveLength(5_000);
		// Three bytes for each of the 1,536 tokens that the reply leaves.
		expect(Math.max(...listPrompts().map((prompt) => Buffer.byteLength(prompt)))).toBeLessThan(4_608);
	});
});

describe("access to the results", () => {
	it("gives the recording to the host and invitees, but not to a guest", async () => {
		const { ana, ben, cleo, mediaId } = await createComposedMeeting("Good morning");
		const responses = await Promise.all([ana, ben, cleo].map(({ api }) => api.get(`/media/${mediaId}`)));
		expect(responses.map(({ status }) => status)).toEqual([200, 200, 404]);
	});

	it("hides the transcript and summary from a guest", async () => {
		const fixture = await createComposedMeeting("We agreed on Friday");
		await summarizeMeeting(fixture);
		expect((await fixture.cleo.api.get(fixture.path)).body).toMatchObject({ summary: null, decisions: [] });
		expect((await fixture.cleo.api.get(`${fixture.path}/transcript`)).body.lines).toEqual([]);
	});
});

describe("erasure", () => {
	it.each([
		["deleting the meeting", ({ ana, path }) => ana.api.delete(path)],
		["erasing the host", ({ ana }) => eraseUserMeetings(context, ana.id)],
	])("%s deletes the recording and untranscribed speech", async (_name, eraseData) => {
		const fixture = await createComposedMeeting("Good morning");
		await eraseData(fixture);
		await deleteUnusedMedia(context);
		expect(await findMedia(context.database, fixture.mediaId)).toBeUndefined();
		expect(await readdir(join(context.config.MEDIA_DIRECTORY, "meetings"))).not.toContain(fixture.meeting.id);
	});

	it("erasing an invitee deletes their lines and unassigns their action items", async () => {
		const fixture = await createComposedMeeting("I'll book the room");
		const { ana, ben, path } = fixture;
		await summarizeMeeting(fixture);
		await eraseUserMeetings(context, ben.id);
		expect((await ana.api.get(`${path}/transcript`)).body.lines).toEqual([]);
		expect((await ana.api.get(path)).body).toMatchObject({ inviteeIds: [], actionItems: [{ ownerId: null }] });
	});
});
