import { type Identifier, listPhoneNumberForms } from "@tern/protocol/identifiers";
import { type Database, queryOptionalRow, queryRow } from "../core/database";

interface Account {
	userId: string;
	isIdentifierConfirmed: boolean;
}

interface NewAccount {
	username: string;
	identifier: Identifier;
	passwordHash: string;
	regionCode?: string;
	timeZone: string;
	createdAt: Date;
}

interface PasswordState {
	passwordHash: string;
	failedPasswordCount: number;
	lockedUntil: string | null;
}

export function findAccount(database: Database, { kind, value }: Identifier): Promise<Account | undefined> {
	return kind === "email"
		? queryOptionalRow(
				database,
				`SELECT id AS "userId", email_confirmed AS "isIdentifierConfirmed" FROM users WHERE email = $1`,
				[value],
			)
		: queryOptionalRow(
				database,
				`SELECT id AS "userId", true AS "isIdentifierConfirmed" FROM users WHERE phone_e164 = ANY($1)`,
				[listPhoneNumberForms(value)],
			);
}

export async function insertAccount(database: Database, account: NewAccount): Promise<string> {
	const { kind, value } = account.identifier;
	const { id } = await queryRow<{ id: string }>(
		database,
		`INSERT INTO users (username, email, phone_e164, password_hash, region_code, time_zone, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
		[
			account.username,
			kind === "email" ? value : null,
			kind === "phone" ? value : null,
			account.passwordHash,
			account.regionCode,
			account.timeZone,
			account.createdAt,
		],
	);
	return id;
}

export async function updateConfirmedEmail(database: Database, userId: string, email: string): Promise<void> {
	await database.query("UPDATE users SET email = $2, email_confirmed = true WHERE id = $1", [userId, email]);
}

export async function updatePhoneNumber(
	database: Database,
	userId: string,
	phoneE164: string,
	regionCode?: string,
): Promise<void> {
	await database.query("UPDATE users SET phone_e164 = $2, region_code = coalesce($3, region_code) WHERE id = $1", [
		userId,
		phoneE164,
		regionCode,
	]);
}

/** Locks the user's row until the transaction ends. */
export function lockPasswordState(transaction: Database, userId: string): Promise<PasswordState> {
	return queryRow(
		transaction,
		`SELECT password_hash AS "passwordHash", failed_password_count AS "failedPasswordCount", locked_until AS "lockedUntil"
		FROM users WHERE id = $1 FOR NO KEY UPDATE`,
		[userId],
	);
}

export async function updatePasswordAttempts(
	database: Database,
	userId: string,
	failedCount: number,
	lockedUntil?: Date,
): Promise<void> {
	await database.query("UPDATE users SET failed_password_count = $2, locked_until = $3 WHERE id = $1", [
		userId,
		failedCount,
		lockedUntil,
	]);
}

export async function updatePasswordHash(database: Database, userId: string, passwordHash: string): Promise<void> {
	await database.query(
		"UPDATE users SET password_hash = $2, failed_password_count = 0, locked_until = NULL WHERE id = $1",
		[userId, passwordHash],
	);
}

export async function isAccountDeleted(database: Database, userId: string): Promise<boolean> {
	const { rowCount } = await database.query("SELECT FROM users WHERE id = $1 AND deleted_at IS NOT NULL", [userId]);
	return rowCount === 1;
}
