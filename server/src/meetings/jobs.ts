import type { ServerContext } from "../context";
import { scheduleRecurringJob } from "../core/job-queue";
import { COMPOSITION_QUEUE, enqueueProcessing, registerProcessor } from "./processing-queues";
import { recordingProcessor } from "./recording/process-recording";
import { listUnfinishedMeetingIds } from "./recording/queries";
import { ROOM_SWEEP_JOB, sweepRooms } from "./room/sweep-rooms";
import { summaryProcessor } from "./summary/process-summary";
import { sweepSchedule } from "./sweep-schedule";

const EVERY_MINUTE = "* * * * *";

/** Continues whatever a stopped process left unfinished. The composition job queues the summary job. */
export async function resumeProcessing(context: ServerContext): Promise<void> {
	for (const meetingId of await listUnfinishedMeetingIds(context.database))
		await enqueueProcessing(context, COMPOSITION_QUEUE, { meetingId });
}

export async function registerMeetingJobs(context: ServerContext): Promise<void> {
	await registerProcessor(context, summaryProcessor);
	await registerProcessor(context, recordingProcessor);
	await scheduleRecurringJob(context, "resume-meeting-processing", EVERY_MINUTE, () => resumeProcessing(context));
	await scheduleRecurringJob(context, "sweep-meeting-schedule", EVERY_MINUTE, () => sweepSchedule(context));
	await scheduleRecurringJob(context, ROOM_SWEEP_JOB, EVERY_MINUTE, () => sweepRooms(context));
}
