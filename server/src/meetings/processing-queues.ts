import type { ServerContext } from "../context";
import { connectClient } from "../core/database";
import { registerJobHandler } from "../core/job-queue";
import { broadcastMeetingUpdate } from "./notifications";

// A job names only a meeting. What remains to be done is in PostgreSQL, so any run continues an interrupted one.

export const COMPOSITION_QUEUE = "compose-meeting-recording";
export const SUMMARY_QUEUE = "summarize-meeting";

const WORKERS_PER_QUEUE = 2;
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_SECONDS = 3;

type QueueName = typeof COMPOSITION_QUEUE | typeof SUMMARY_QUEUE;

interface ProcessingJob {
	meetingId: string;
	failureCount?: number;
}

export interface Processor {
	queueName: QueueName;
	processMeeting(context: ServerContext, meetingId: string): Promise<void>;
	/** Called after the last attempt. */
	markFailed(context: ServerContext, meetingId: string): Promise<void>;
}

export async function enqueueProcessing(
	{ jobQueue }: ServerContext,
	queueName: QueueName,
	job: ProcessingJob,
	delaySeconds = 0,
): Promise<void> {
	await jobQueue.send(queueName, job, { singletonKey: job.meetingId, startAfter: delaySeconds });
}

/** Returns false when another connection holds the lock. PostgreSQL releases it if this process dies. */
async function runWithLock(
	{ config }: ServerContext,
	lockName: string,
	runTask: () => Promise<void>,
): Promise<boolean> {
	const client = await connectClient(config.DATABASE_URL);
	// Without a listener, a dropped connection would end the process.
	client.on("error", () => {});
	try {
		const { rows } = await client.query(`SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "hasLock"`, [
			lockName,
		]);
		if (rows[0].hasLock) await runTask();
		return rows[0].hasLock;
	} finally {
		await client.end();
	}
}

export async function runProcessingJob(
	context: ServerContext,
	processor: Processor,
	job: ProcessingJob,
): Promise<void> {
	const { queueName, processMeeting, markFailed } = processor;
	const { meetingId } = job;
	try {
		const hasRun = await runWithLock(context, `${queueName}:${meetingId}`, () => processMeeting(context, meetingId));
		if (!hasRun) await enqueueProcessing(context, queueName, job);
	} catch (error) {
		const failureCount = (job.failureCount ?? 0) + 1;
		context.logger.warn({ error, queueName, meetingId, failureCount }, "meeting processing failed");
		if (failureCount < MAX_ATTEMPT_COUNT)
			return enqueueProcessing(context, queueName, { meetingId, failureCount }, RETRY_DELAY_SECONDS * failureCount);
		await markFailed(context, meetingId);
		await broadcastMeetingUpdate(context, meetingId);
	}
}

/** A job can outlast a shutdown, after which the queue could not record its result. The next process continues it. */
function abandonOnShutdown({ jobQueue }: ServerContext, runningJob: Promise<void>): Promise<void> {
	return new Promise((resolve, reject) => {
		jobQueue.once("stopped", resolve);
		runningJob.finally(() => jobQueue.off("stopped", resolve)).then(resolve, reject);
	});
}

export async function registerProcessor(context: ServerContext, processor: Processor): Promise<void> {
	const name = processor.queueName;
	// The "short" policy keeps at most one waiting job for each meeting.
	await context.jobQueue.createQueue(name, { name, policy: "short" });
	for (let workerIndex = 0; workerIndex < WORKERS_PER_QUEUE; workerIndex += 1) {
		await registerJobHandler<ProcessingJob>(context, name, (job) =>
			abandonOnShutdown(context, runProcessingJob(context, processor, job)),
		);
	}
}
