import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import { connectClient } from "@tern/server/core/database";
import pg from "pg";

const UNDEFINED_DATABASE = "3D000";

export function getDevDatabaseUrl(): string {
	return process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/tern_dev`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
	const url = new URL(databaseUrl);
	url.pathname = name;
	return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
	return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
	const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
	await client.query(sql).finally(() => client.end());
}

function createDatabase(databaseUrl: string): Promise<void> {
	return runMaintenanceQuery(
		databaseUrl,
		`CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
	);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
	try {
		const client = await connectClient(databaseUrl);
		await client.end();
	} catch (error) {
		const { cause } = error as Error;
		if (!(cause instanceof pg.DatabaseError && cause.code === UNDEFINED_DATABASE)) throw error;
		await createDatabase(databaseUrl);
	}
}

/** Rejects with the cause when PostgreSQL is unreachable or refuses the login. */
export function checkPostgres(): Promise<void> {
	return runMaintenanceQuery(getDevDatabaseUrl(), "SELECT 1");
}

/** Returns the address of a new, empty database on the development server. */
export async function createTemporaryDatabase(): Promise<string> {
	const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `tern_test_${randomBytes(6).toString("hex")}`);
	await createDatabase(databaseUrl);
	return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
	return runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`);
}
