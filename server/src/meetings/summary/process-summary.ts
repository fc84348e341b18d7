import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import type { MeetingSummary, TranscriptLine } from "@tern/protocol/meetings";
import { normalizeSearchText } from "@tern/protocol/text";
import type { UserProfile } from "@tern/protocol/users";
import { chunk } from "es-toolkit";
import type { ServerContext } from "../../context";
import type { Database } from "../../core/database";
import type { LanguageModel } from "../../language-model/language-model";
import type { Transcriber } from "../../transcription/transcriber";
import { getUser, listProfiles } from "../../users/queries";
import { listAdmittedMemberIds } from "../member-queries";
import { broadcastMeetingUpdate } from "../notifications";
import { type Processor, SUMMARY_QUEUE } from "../processing-queues";
import { findMeetingRow, type MeetingRow } from "../queries";
import { deleteSpeechFiles, getSpeechKey, getSpeechPrefix } from "../working-files";
import {
	hasUncomposedSegment,
	listPendingLines,
	listTranscriptLines,
	markSummaryMissing,
	saveSummary,
	updateLineText,
} from "./queries";
import { type SpokenLine, summarizeTranscript } from "./summarize-transcript";

const TRANSCRIPTION_BATCH_SIZE = 4;

async function transcribePendingLines(
	context: ServerContext,
	transcriber: Transcriber,
	meetingId: string,
): Promise<void> {
	const { database, adapters } = context;

	async function transcribeLine(line: Pick<TranscriptLine, "id" | "speakerId">): Promise<void> {
		const wav = await buffer(await adapters.mediaStorage.readObject(getSpeechKey(meetingId, line)));
		await updateLineText(database, line.id, await transcriber.transcribeAudio(wav));
		await adapters.mediaStorage.deleteObjects(getSpeechPrefix(meetingId, line));
	}

	for (const batch of chunk(await listPendingLines(database, meetingId), TRANSCRIPTION_BATCH_SIZE))
		await Promise.all(batch.map(transcribeLine));
}

/** Matches a full name or a first name. Returns null unless exactly one member has it. */
function findOwnerId(members: UserProfile[], ownerName: string): string | null {
	const prefix = `${normalizeSearchText(ownerName)} `;
	const [owner, ...namesakes] = members.filter(({ displayName }) =>
		`${normalizeSearchText(displayName)} `.startsWith(prefix),
	);
	return ownerName && owner && namesakes.length === 0 ? owner.id : null;
}

async function generateSummary(
	database: Database,
	model: LanguageModel,
	meeting: MeetingRow,
	lines: TranscriptLine[],
): Promise<MeetingSummary> {
	const members = await listProfiles(database, await listAdmittedMemberIds(database, meeting.id));
	const namesById = new Map(members.map(({ id, displayName }) => [id, displayName]));
	const { timeZone } = await getUser(database, meeting.hostId);
	const startedAt = new Date(meeting.startedAt ?? meeting.startAt);
	const { overview, decisions, actionItems } = await summarizeTranscript(
		model,
		lines.map(({ speakerId, text }): SpokenLine => [namesById.get(speakerId) ?? "", text]),
		startedAt.toLocaleDateString("en-GB", { timeZone, dateStyle: "full" }),
	);
	return {
		summary: overview,
		decisions,
		actionItems: actionItems.map(({ owner, ...item }) => ({
			...item,
			id: randomUUID(),
			ownerId: findOwnerId(members, owner),
		})),
	};
}

async function summarizeMeeting({ database, adapters }: ServerContext, meeting: MeetingRow): Promise<void> {
	const { transcriber, languageModel } = adapters;
	if (!transcriber || !languageModel) return markSummaryMissing(database, meeting.id, "unavailable");
	const lines = await listTranscriptLines(database, meeting.id);
	if (lines.length === 0) return markSummaryMissing(database, meeting.id, "no_speech");
	await saveSummary(database, meeting.id, await generateSummary(database, languageModel, meeting, lines));
}

async function processSummary(context: ServerContext, meetingId: string): Promise<void> {
	const { database, adapters } = context;
	const meeting = await findMeetingRow(database, meetingId);
	if (meeting?.summaryState !== "processing") return;
	// Read first, so that no line can be added between the transcription and the summary.
	const hasAllSpeech = meeting.state === "ended" && !(await hasUncomposedSegment(database, meetingId));
	if (adapters.transcriber) await transcribePendingLines(context, adapters.transcriber, meetingId);
	if (!hasAllSpeech) return;
	await deleteSpeechFiles(context, meetingId);
	await summarizeMeeting(context, meeting);
	await broadcastMeetingUpdate(context, meetingId);
}

export const summaryProcessor: Processor = {
	queueName: SUMMARY_QUEUE,
	processMeeting: processSummary,
	markFailed: ({ database }, meetingId) => markSummaryMissing(database, meetingId, "failed"),
};
