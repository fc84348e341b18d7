import pg from "pg";
import type { Logger } from "pino";

/** A pool, or the client of a running transaction. */
export type Database = Pick<pg.Pool, "query">;

const CONNECTION_TIMEOUT_MS = 10_000;
const UNIQUE_VIOLATION = "23505";
/** SQLSTATE codes: connection exception, deadlock, too many connections, and a server that is stopping or starting. */
const TRANSIENT_ERROR_CODES = /^(08|40P01|53300|57P)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

/** Rows from this pool are in wire format: times are ISO 8601 strings and counts are numbers. */
export function createPool(poolConfig: pg.PoolConfig, logger: Logger): pg.Pool {
	// JIT compilation takes longer than any query that this server runs.
	const pool = new pg.Pool({
		types,
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
		// Without probes, a query whose database host has vanished would wait forever.
		keepAlive: true,
		keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
		options: "-c jit=off",
		...poolConfig,
	});
	pool.on("error", (error) => logger.warn({ error }, "idle database connection failed"));
	// A checked-out client also emits "error" when its connection drops; its query rejects with the cause.
	pool.on("connect", (client) => client.on("error", () => {}));
	return pool;
}

/** Opens one connection. A failure names the cause and a sample `DATABASE_URL`. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
	const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
	try {
		await client.connect();
		return client;
	} catch (cause) {
		const { message, code } = cause as NodeJS.ErrnoException;
		throw new Error(
			`Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${message || code}\n` +
				"Start PostgreSQL or set its address, for example DATABASE_URL=postgres://user:password@localhost:5432/tern_dev",
			{ cause },
		);
	}
}

export async function queryRows<Row extends pg.QueryResultRow>(
	database: Database,
	sql: string,
	values: unknown[],
): Promise<Row[]> {
	const { rows } = await database.query<Row>(sql, values);
	return rows;
}

/** Returns the column `id` of each row. */
export async function queryIds(database: Database, sql: string, values: unknown[]): Promise<string[]> {
	return (await queryRows<{ id: string }>(database, sql, values)).map((row) => row.id);
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
	database: Database,
	sql: string,
	values: unknown[],
): Promise<Row | undefined> {
	const [row] = await queryRows<Row>(database, sql, values);
	return row;
}

/** For statements that always return a row. */
export async function queryRow<Row extends pg.QueryResultRow>(
	database: Database,
	sql: string,
	values: unknown[],
): Promise<Row> {
	const row = await queryOptionalRow<Row>(database, sql, values);
	if (!row) throw new Error("Expected rowCount=1, received rowCount=0");
	return row;
}

export async function runTransaction<Result>(
	pool: pg.Pool,
	runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
	const client = await pool.connect();
	try {
		await client.query("BEGIN");
		const result = await runQueries(client);
		await client.query("COMMIT");
		return result;
	} catch (error) {
		await client.query("ROLLBACK");
		throw error;
	} finally {
		client.release();
	}
}

/** Whether the statement that failed with `error` can succeed later without any change. */
export function isTransientDatabaseError(error: unknown): boolean {
	if (error instanceof pg.DatabaseError) return TRANSIENT_ERROR_CODES.test(error.code ?? "");
	// The driver reports a lost connection as a plain Error, and a value that it cannot serialise as a TypeError.
	return !(error instanceof TypeError);
}

/** Whether `error` violates the unique constraint `constraintName`, or any when it is omitted. */
export function isUniqueViolation(error: unknown, constraintName?: string): boolean {
	if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) return false;
	return !constraintName || error.constraint === constraintName;
}
