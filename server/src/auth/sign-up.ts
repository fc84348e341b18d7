import { randomBytes } from "node:crypto";
import type { AuthResponse, IdentifierInput, SignUpInput } from "@tern/protocol/auth";
import { createFieldError } from "@tern/protocol/errors";
import { getPhoneRegionCode } from "@tern/protocol/identifiers";
import type { ServerContext } from "../context";
import { insertAccount } from "./account-queries";
import { requireAvailableIdentifier, rethrowIdentifierConflict } from "./identifiers";
import { hashPassword } from "./passwords";
import { startSession } from "./sessions";
import { consumeCodeBudget, redeemCode, requireIdentifier, sendCode } from "./verification-codes";

export async function requestSignUpCode(
	context: ServerContext,
	input: IdentifierInput,
	ipAddress: string,
): Promise<void> {
	const identifier = requireIdentifier(input);
	await consumeCodeBudget(context, identifier, ipAddress);
	await requireAvailableIdentifier(context, identifier);
	await sendCode(context, identifier, "signup");
}

export async function signUp(context: ServerContext, input: SignUpInput): Promise<AuthResponse> {
	const identifier = requireIdentifier(input);
	if (identifier.kind === "phone") {
		if (!input.verificationCode) {
			throw createFieldError("verificationCode", "is required for a phone number", "verification_required");
		}
		await redeemCode(context, identifier, "signup", input.verificationCode);
	}
	await requireAvailableIdentifier(context, identifier);

	const phoneRegionCode = identifier.kind === "phone" ? getPhoneRegionCode(identifier.value) : undefined;
	const userId = await insertAccount(context.database, {
		identifier,
		// Replaced in profile setup.
		username: `user_${randomBytes(6).toString("hex")}`,
		passwordHash: await hashPassword(input.password),
		regionCode: phoneRegionCode ?? input.regionCode,
		timeZone: input.timeZone ?? "UTC",
		createdAt: context.clock.now(),
	}).catch(rethrowIdentifierConflict);
	return startSession(context, userId, input.deviceName);
}
