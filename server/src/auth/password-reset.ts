import type { AuthResponse, IdentifierInput, ResetPasswordInput } from "@tern/protocol/auth";
import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { findAccount, updatePasswordHash } from "./account-queries";
import { hashPassword } from "./passwords";
import { revokeUserSessions, startSession } from "./sessions";
import { consumeCodeBudget, redeemCode, requireIdentifier, sendCode } from "./verification-codes";

/** Sends a code only to a confirmed identifier, and responds the same way to any other. */
export async function requestPasswordResetCode(
	context: ServerContext,
	input: IdentifierInput,
	ipAddress: string,
): Promise<void> {
	const identifier = requireIdentifier(input);
	await consumeCodeBudget(context, identifier, ipAddress);
	const account = await findAccount(context.database, identifier);
	if (account?.isIdentifierConfirmed) await sendCode(context, identifier, "password_reset");
}

/** Sets the password, signs out every device and signs in this one. */
export async function resetPassword(context: ServerContext, input: ResetPasswordInput): Promise<AuthResponse> {
	const identifier = requireIdentifier(input);
	await redeemCode(context, identifier, "password_reset", input.verificationCode);
	const account = await findAccount(context.database, identifier);
	if (!account?.isIdentifierConfirmed) {
		throw new ApiError("invalid_verification_code", "identifier left its account after verificationCode was sent");
	}
	await updatePasswordHash(context.database, account.userId, await hashPassword(input.password));
	await revokeUserSessions(context, account.userId);
	return startSession(context, account.userId, input.deviceName);
}
