import { delay } from "es-toolkit";
import type pg from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { ServerContext } from "../context";
import { isTransientDatabaseError } from "./database";

const RETRY_DELAY_MS = 1_000;

/** A query with a transient failure is repeated for as long as `canRetry` returns true. */
export async function startJobQueue(database: pg.Pool, logger: Logger, canRetry?: () => boolean): Promise<PgBoss> {
	/**
	 * pg-boss does not await the query that ends a job, so its rejection would end the process.
	 * Processes that create the same queue together can also deadlock.
	 */
	async function executeSql(sql: string, values: unknown[]): Promise<pg.QueryResult> {
		for (;;) {
			try {
				return await database.query(sql, values);
			} catch (error) {
				if (!isTransientDatabaseError(error) || !canRetry?.()) throw error;
				await delay(RETRY_DELAY_MS);
			}
		}
	}

	const jobQueue = new PgBoss({ db: { executeSql } });
	jobQueue.on("error", (error) => logger.error({ error }, "job queue failed"));
	return jobQueue.start();
}

/** Creates the queue `name` and runs `runJob` for each job sent to it. A job that throws is retried. */
export async function registerJobHandler<Data extends object>(
	{ jobQueue, logger }: ServerContext,
	name: string,
	runJob: (data: Data) => Promise<void>,
): Promise<void> {
	await jobQueue.createQueue(name, { name, retryLimit: 5, retryDelay: 5, retryBackoff: true });
	await jobQueue.work<Data>(name, async (jobs) => {
		try {
			for (const job of jobs) await runJob(job.data);
		} catch (error) {
			logger.error({ error, jobName: name }, "job failed");
			// pg-boss stores what a handler throws, and the original error may hold user content.
			throw new Error(`Job "${name}" failed`);
		}
	});
}

/** Runs `runJob` on the `cron` schedule, in one process at a time. */
export async function scheduleRecurringJob(
	context: ServerContext,
	name: string,
	cron: string,
	runJob: () => Promise<void>,
): Promise<void> {
	await registerJobHandler(context, name, runJob);
	await context.jobQueue.schedule(name, cron);
}
