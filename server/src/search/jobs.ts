import type pg from "pg";
import type { ServerContext } from "../context";
import { scheduleRecurringJob } from "../core/job-queue";
import { insertSearchBlock, listUnindexedBlocks } from "./block-queries";

/** Keeps one run shorter than the interval between runs. */
const MAX_BLOCKS_PER_RUN = 5_000;

export async function indexSearchBlocks(pool: pg.Pool): Promise<void> {
	for (const block of await listUnindexedBlocks(pool, MAX_BLOCKS_PER_RUN)) await insertSearchBlock(pool, block);
}

export function registerSearchJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "index-search-blocks", "*/15 * * * *", () =>
		indexSearchBlocks(context.database),
	);
}
