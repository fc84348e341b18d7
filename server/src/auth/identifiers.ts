import type { ConfirmIdentifierInput, RequestIdentifierCodeInput } from "@tern/protocol/auth";
import { type ApiError, createFieldError } from "@tern/protocol/errors";
import { getPhoneRegionCode, type Identifier } from "@tern/protocol/identifiers";
import type { User } from "@tern/protocol/users";
import type { ServerContext } from "../context";
import { isUniqueViolation } from "../core/database";
import { getUserRoom } from "../core/rooms";
import { getUser } from "../users/queries";
import { findAccount, updateConfirmedEmail, updatePhoneNumber } from "./account-queries";
import { requirePassword } from "./passwords";
import { consumeCodeBudget, redeemCode, requireIdentifier, sendCode } from "./verification-codes";

function createIdentifierTakenError(): ApiError {
	return createFieldError("identifier", "belongs to another account", "identifier_taken");
}

/** Throws `identifier_taken` when an account other than `userId` has `identifier`. */
export async function requireAvailableIdentifier(
	context: ServerContext,
	identifier: Identifier,
	userId?: string,
): Promise<void> {
	const account = await findAccount(context.database, identifier);
	if (account && account.userId !== userId) throw createIdentifierTakenError();
}

/** Handles the race in which two accounts pass `requireAvailableIdentifier` together. */
export function rethrowIdentifierConflict(error: unknown): never {
	throw isUniqueViolation(error) ? createIdentifierTakenError() : error;
}

export async function requestIdentifierCode(
	context: ServerContext,
	userId: string,
	input: RequestIdentifierCodeInput,
	ipAddress: string,
): Promise<void> {
	const identifier = requireIdentifier(input);
	const { email } = await getUser(context.database, userId);
	// A new identifier can reset the password, so an unlocked phone alone must not add one.
	if (identifier.value !== email) {
		if (!input.password) throw createFieldError("password", "is required to add an identifier");
		await requirePassword(context, userId, input.password);
	}
	await consumeCodeBudget(context, identifier, ipAddress);
	await requireAvailableIdentifier(context, identifier, userId);
	await sendCode(context, identifier, `user:${userId}`);
}

export async function confirmIdentifier(
	context: ServerContext,
	userId: string,
	input: ConfirmIdentifierInput,
): Promise<User> {
	const identifier = requireIdentifier(input);
	await redeemCode(context, identifier, `user:${userId}`, input.verificationCode);
	await requireAvailableIdentifier(context, identifier, userId);
	const update =
		identifier.kind === "email"
			? updateConfirmedEmail(context.database, userId, identifier.value)
			: updatePhoneNumber(context.database, userId, identifier.value, getPhoneRegionCode(identifier.value));
	await update.catch(rethrowIdentifierConflict);
	context.io.to(getUserRoom(userId)).emit("user:update");
	return getUser(context.database, userId);
}
