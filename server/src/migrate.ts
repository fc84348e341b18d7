import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { connectClient } from "./core/database";

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

/** Applies pending migrations. Processes that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
	const client = await connectClient(databaseUrl);
	try {
		await runner({
			dbClient: client,
			dir: MIGRATIONS_DIRECTORY,
			direction: "up",
			migrationsTable: "migrations",
			advisoryLockMode: "wait",
			log: () => {},
		});
	} finally {
		await client.end();
	}
}
