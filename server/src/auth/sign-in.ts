import type { AuthResponse, SignInInput } from "@tern/protocol/auth";
import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { findAccount } from "./account-queries";
import { hashPassword, verifyPassword } from "./passwords";
import { startSession } from "./sessions";
import { requireIdentifier } from "./verification-codes";

/** Returns the id of the user whom `input` identifies. */
export async function authenticateCredentials(context: ServerContext, input: SignInInput): Promise<string> {
	const account = await findAccount(context.database, requireIdentifier(input));
	// Hashing makes an unknown identifier take as long as a wrong password.
	if (!account) await hashPassword(input.password);
	if (!account || !(await verifyPassword(context, account.userId, input.password))) {
		throw new ApiError("invalid_credentials", "identifier or password is wrong");
	}
	return account.userId;
}

export async function signIn(context: ServerContext, input: SignInInput): Promise<AuthResponse> {
	return startSession(context, await authenticateCredentials(context, input), input.deviceName);
}
