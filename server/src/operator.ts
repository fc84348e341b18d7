import { parseConfig } from "./config";
import { systemClock } from "./core/clock";
import { createPool } from "./core/database";
import { createLogger } from "./core/logger";
import { runOperatorCommand } from "./moderation/commands";

try {
	const config = parseConfig(process.env);
	const logger = createLogger("error");
	const database = createPool({ connectionString: config.DATABASE_URL }, logger);
	const output = await runOperatorCommand({ database, clock: systemClock }, process.argv.slice(2));
	process.stdout.write(`${output}\n`);
	await database.end();
} catch (error) {
	process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
	process.exit(1);
}
