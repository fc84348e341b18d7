import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import pg from "pg";
import { afterAll, expect, test } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../../dev/server/databases";
import { migrateDatabase } from "../../src/migrate";

const databaseUrl = await createTemporaryDatabase();
const database = new pg.Pool({ connectionString: databaseUrl, max: 1 });
afterAll(() => database.end().then(() => dropDatabase(databaseUrl)));

/** The rows of each table, in a stable order. */
async function readTables(columnsByTable) {
	const tables = {};
	for (const { name, columns } of columnsByTable)
		tables[name] = (await database.query(`SELECT (${columns})::text AS row FROM ${name} ORDER BY 1`)).rows;
	return tables;
}

const dump = await readFile(new URL("../../../dev/releases/0.1.0/database.sql.gz", import.meta.url));
await database.query(`${gunzipSync(dump)}; RESET ALL`);
const { rows: releasedColumns } = await database.query(
	`SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
	FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'migrations' GROUP BY 1`,
);
const releasedTables = await readTables(releasedColumns);
await migrateDatabase(databaseUrl);

test("migrating a 0.1.0 database keeps every stored value", async () => {
	expect(await readTables(releasedColumns)).toEqual(releasedTables);
});

test("a message forwarded in 0.1.0 gains its author", async () => {
	const { rows } = await database.query(
		"SELECT body, username FROM messages JOIN users ON users.id = original_sender_id",
	);
	expect(rows).toEqual([{ body: "Lighthouse on Saturday?", username: "maya" }]);
});
