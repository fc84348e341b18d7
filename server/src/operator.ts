import { parseConfig } from "./config";
import { systemClock } from "./core/clock";
import { createPool } from "./core/database";
import { startJobQueue } from "./core/job-queue";
import { createLogger } from "./core/logger";
import { runOperatorCommand } from "./moderation/commands";

try {
	const config = parseConfig(process.env);
	const logger = createLogger("error");
	const database = createPool({ connectionString: config.DATABASE_URL }, logger);
	const jobQueue = await startJobQueue(database, logger);
	const output = await runOperatorCommand({ database, jobQueue, clock: systemClock }, process.argv.slice(2));
	process.stdout.write(`${output}\n`);
	await jobQueue.stop();
	await database.end();
} catch (error) {
	process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
	process.exit(1);
}
