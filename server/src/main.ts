import { createProductionAdapters } from "./adapters";
import { parseConfig } from "./config";
import { startServer } from "./start-server";

try {
	const config = parseConfig(process.env);
	const server = await startServer(config, createProductionAdapters(config));
	process.once("SIGINT", server.stop);
	process.once("SIGTERM", server.stop);
} catch (error) {
	process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
	process.exit(1);
}
