import { createProductionAdapters } from "./adapters";
import { parseConfig } from "./config";
import { startServer } from "./start-server";

try {
	const config = parseConfig(process.env);
	const server = await startServer(config, createProductionAdapters(config));
	for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => server.stop().then(() => process.exit(0)));
} catch (error) {
	process.stderr.write(`${error instanceof Error ? error.message : error}\n`);
	process.exit(1);
}
