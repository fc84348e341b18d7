import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { Media } from "@tern/protocol/media";
import type { ServerContext } from "@tern/server/context";
import { insertMedia } from "@tern/server/media/queries";
import { getStorageKey } from "@tern/server/media/storage/keys";
import { updateResponse, upsertInvitees } from "@tern/server/meetings/member-queries";
import { insertMeeting } from "@tern/server/meetings/queries";
import { insertTranscriptLines, saveSummary } from "@tern/server/meetings/summary/queries";
import dayjs from "dayjs";
import { SEED_ACCOUNTS, type SeedAccount } from "./accounts";

// dev/scripts/build-meeting-clip.mts writes both files, so that seeding needs no ffmpeg.
const CLIP_PATH = fileURLToPath(new URL("meeting-clip.mp4", import.meta.url));
const THUMBNAIL_PATH = fileURLToPath(new URL("meeting-clip.webp", import.meta.url));

interface SeedMeeting {
	title: string;
	host: SeedAccount;
	dayOffset: number;
	hour: number;
	durationMin: number;
	accepted: SeedAccount[];
	pending?: SeedAccount[];
}

const { alex, maya, daniel, kenji, ines, omar, priya } = SEED_ACCOUNTS;

const UPCOMING_MEETINGS: SeedMeeting[] = [
	{ title: "Design catch-up", host: alex, dayOffset: 1, hour: 14, durationMin: 30, accepted: [ines], pending: [kenji] },
	{
		title: "Trip planning",
		host: maya,
		dayOffset: 2,
		hour: 18,
		durationMin: 40,
		accepted: [alex, daniel, omar, priya],
	},
	{ title: "Weekly kick-off", host: daniel, dayOffset: 5, hour: 9, durationMin: 25, accepted: [ines], pending: [alex] },
	{ title: "Book club", host: alex, dayOffset: 7, hour: 19, durationMin: 60, accepted: [kenji, maya] },
];

export const SEED_LINE_DURATION_MS = 5_000;

export const SEED_TRANSCRIPT = [
	{ speaker: ines, text: "The beta is growing, but testers still find sign-up too long." },
	{ speaker: daniel, text: "Then let's cut onboarding to three steps. I'll shorten sign-up." },
	{ speaker: kenji, text: "And we keep pricing unchanged for launch." },
	{ speaker: alex, text: "Agreed. We launch next month. I'll write the release notes." },
	{ speaker: ines, text: "I'll brief the support team in two weeks." },
];

function getDateAfter(dayCount: number): string {
	return dayjs().add(dayCount, "day").format("YYYY-MM-DD");
}

async function seedMeeting({ database }: ServerContext, meeting: SeedMeeting): Promise<string> {
	const { host, dayOffset, hour, accepted, pending = [] } = meeting;
	const inviteeIds = [...accepted, ...pending].map(({ id }) => id);
	const startAt = dayjs(getDateAfter(dayOffset)).hour(hour).toISOString();
	const allowRecording = host.plan !== "free";
	const meetingId = await insertMeeting(database, host.id, { ...meeting, startAt, inviteeIds, allowRecording });
	await upsertInvitees(database, meetingId, inviteeIds);
	for (const { id } of accepted) await updateResponse(database, meetingId, id, "accepted");
	return meetingId;
}

async function seedClip({ database, adapters, clock }: ServerContext): Promise<string> {
	const media: Media = {
		id: randomUUID(),
		ownerId: alex.id,
		kind: "video",
		mime: "video/mp4",
		bytes: (await stat(CLIP_PATH)).size,
		fileName: "recording.mp4",
		width: 640,
		height: 360,
		durationMs: SEED_TRANSCRIPT.length * SEED_LINE_DURATION_MS,
		waveform: null,
	};
	await adapters.mediaStorage.writeObject(getStorageKey(media.id, "original"), CLIP_PATH);
	await adapters.mediaStorage.writeObject(getStorageKey(media.id, "thumbnail"), THUMBNAIL_PATH);
	await insertMedia(database, media, clock.now());
	return media.id;
}

async function seedRecordedMeeting(context: ServerContext): Promise<void> {
	const { database } = context;
	const meetingId = await seedMeeting(context, {
		title: "Launch review",
		host: alex,
		dayOffset: -1,
		hour: 10,
		durationMin: 40,
		accepted: [ines, daniel, kenji],
	});
	await database.query(
		`WITH attendance AS (UPDATE meeting_members SET has_joined = true WHERE meeting_id = $1)
		UPDATE meetings SET state = 'ended', started_at = start_at, ended_at = start_at + interval '42 minutes',
			recording_state = 'ready', recording_media_id = $2, summary_state = 'processing'
		WHERE id = $1`,
		[meetingId, await seedClip(context)],
	);
	const lines = SEED_TRANSCRIPT.map(({ speaker, text }, index) => ({
		id: randomUUID(),
		speakerId: speaker.id,
		offsetMs: index * SEED_LINE_DURATION_MS,
		text,
	}));
	await insertTranscriptLines(database, meetingId, lines);
	await saveSummary(database, meetingId, {
		summary: "The team agreed to launch next month. The beta is growing, but testers still find sign-up too long.",
		decisions: ["Cut onboarding to three steps", "Keep pricing unchanged for launch"],
		actionItems: [
			{ id: randomUUID(), title: "Write release notes", ownerId: alex.id, deadline: getDateAfter(6) },
			{ id: randomUUID(), title: "Shorten sign-up", ownerId: daniel.id, deadline: getDateAfter(10) },
			{ id: randomUUID(), title: "Brief the support team", ownerId: ines.id, deadline: getDateAfter(13) },
		],
	});
}

export async function seedMeetings(context: ServerContext): Promise<void> {
	for (const meeting of UPCOMING_MEETINGS) await seedMeeting(context, meeting);
	await seedRecordedMeeting(context);
}
