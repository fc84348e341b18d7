import { readdir } from "node:fs/promises";
import { once } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";
import { dumpDatabase } from "../support/database-dump";
import { setUpServer } from "../support/test-server";
import { createActiveUser, deleteAccount, MARKER } from "./support";

const server = await setUpServer();
const { database, config } = server.context;

/** Every foreign key to `users`, as "table.column", read from the schema. */
async function listUserColumns() {
	const { rows } = await database.query(
		`SELECT conrelid::regclass || '.' || attname AS name
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
		WHERE confrelid = 'users'::regclass`,
	);
	return rows.map(({ name }) => name).sort();
}

async function listColumnsContaining(userId) {
	const names = [];
	for (const name of await listUserColumns()) {
		const { rowCount } = await database.query(`SELECT FROM ${name.split(".")[0]} WHERE ${name} = $1`, [userId]);
		if (rowCount > 0) names.push(name);
	}
	return names;
}

async function listStoredFiles() {
	const entries = await readdir(config.MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
	return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

describe("erasure of a user who used every feature", () => {
	let user;
	let stateBeforeDeletion;

	// Not `beforeAll`: a test socket can connect only inside a test.
	beforeEach(
		once(async () => {
			user = await createActiveUser(server);
			stateBeforeDeletion = { columns: await listColumnsContaining(user.id), files: await listStoredFiles() };
			await deleteAccount(user);
		}),
	);

	// When this fails for a new table, fill it in `createActiveUser` and erase it in `eraseAccountData`.
	it("starts with the user in every column that references users", async () => {
		expect(stateBeforeDeletion.columns).toEqual(await listUserColumns());
	});

	it("keeps the user's id only in the other person's direct conversation", async () => {
		expect(await listColumnsContaining(user.id)).toEqual(["conversations.owner_id", "memberships.user_id"]);
	});

	it("leaves none of the user's text in any table", async () => {
		expect(await dumpDatabase(server)).not.toContain(MARKER);
	});

	it.each(["email", "phoneE164", "pushToken"])("leaves the user's %s in no table", async (field) => {
		expect(await dumpDatabase(server)).not.toContain(user[field]);
	});

	it("leaves no queued job for the user", async () => {
		const { rows } = await database.query("SELECT data FROM pgboss.job");
		expect(JSON.stringify(rows)).not.toContain(user.id);
	});

	it("leaves nothing in storage", async () => {
		expect(stateBeforeDeletion.files).not.toEqual([]);
		await expect.poll(listStoredFiles).toEqual([]);
	});
});
