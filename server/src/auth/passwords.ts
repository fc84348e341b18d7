import { ApiError, createFieldError } from "@tern/protocol/errors";
import { ACCOUNT_LOCK_SECONDS, MAX_PASSWORD_ATTEMPTS } from "@tern/protocol/limits";
import argon2 from "argon2";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { type Database, runTransaction } from "../core/database";
import { lockPasswordState, updatePasswordAttempts } from "./account-queries";

interface AttemptResult {
	isCorrect: boolean;
	lockSeconds?: number;
}

export function hashPassword(password: string): Promise<string> {
	return argon2.hash(password, { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

/**
 * Returns whether `password` is correct. Every caller shares one attempt counter.
 * Throws `account_locked` on the fifth consecutive failure and until the lock ends.
 */
export async function verifyPassword(context: ServerContext, userId: string, password: string): Promise<boolean> {
	const { isCorrect, lockSeconds } = await runTransaction(context.database, (transaction) =>
		recordAttempt(transaction, userId, password, context.clock.now()),
	);
	if (lockSeconds) {
		throw new ApiError("account_locked", `account is locked after maxAttempts=${MAX_PASSWORD_ATTEMPTS}`, {
			retryAfter: lockSeconds,
		});
	}
	return isCorrect;
}

/** For a signed-in user who confirms a sensitive change. */
export async function requirePassword(context: ServerContext, userId: string, password: string): Promise<void> {
	if (!(await verifyPassword(context, userId, password))) {
		throw createFieldError("password", "is wrong", "wrong_password");
	}
}

/** Runs under the row lock, so parallel guesses cannot exceed the attempt limit. */
async function recordAttempt(
	transaction: Database,
	userId: string,
	password: string,
	now: Date,
): Promise<AttemptResult> {
	const { passwordHash, failedPasswordCount, lockedUntil } = await lockPasswordState(transaction, userId);
	const remainingLockMs = lockedUntil ? Date.parse(lockedUntil) - now.getTime() : 0;
	if (remainingLockMs > 0) return { isCorrect: false, lockSeconds: Math.ceil(remainingLockMs / 1000) };

	const isCorrect = await argon2.verify(passwordHash, password);
	const failedCount = isCorrect ? 0 : failedPasswordCount + 1;
	if (failedCount < MAX_PASSWORD_ATTEMPTS) {
		await updatePasswordAttempts(transaction, userId, failedCount);
		return { isCorrect };
	}
	await updatePasswordAttempts(transaction, userId, 0, addSeconds(now, ACCOUNT_LOCK_SECONDS));
	return { isCorrect, lockSeconds: ACCOUNT_LOCK_SECONDS };
}
