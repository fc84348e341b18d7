import { randomInt } from "node:crypto";
import type { IdentifierInput, RequestCodeInput } from "@tern/protocol/auth";
import { ApiError, createFieldError } from "@tern/protocol/errors";
import { type Identifier, parseIdentifier } from "@tern/protocol/identifiers";
import { VERIFICATION_CODE_LENGTH } from "@tern/protocol/limits";
import { requireAdapter, type ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { hashWithSecret } from "../core/keys";
import { recordCodeAttempt, upsertCode } from "./code-queries";
import type { VerificationCodeSender } from "./code-senders";

const CODE_LIFETIME_SECONDS = 10 * 60;
const MAX_CODE_ATTEMPTS = 5;

/** What a code authorises. `user:<id>` adds the identifier to that user's account. */
type CodeScope = RequestCodeInput["purpose"] | `user:${string}`;

export function requireIdentifier(input: IdentifierInput): Identifier {
	const identifier = parseIdentifier(input.identifier, input.regionCode);
	if (!identifier)
		throw createFieldError("identifier", "is neither an email address nor a phone number with a known country code");
	return identifier;
}

function requireCodeSender(context: ServerContext, identifier: Identifier): VerificationCodeSender {
	return requireAdapter(context, identifier.kind === "email" ? "emailCodeSender" : "smsCodeSender");
}

function hashCode(context: ServerContext, code: string): string {
	return hashWithSecret(context.config.SERVER_SECRET, "verification-code", code);
}

/** Throws unless a sender is configured and both `identifier` and `ipAddress` are within their limits. */
export async function consumeCodeBudget(
	context: ServerContext,
	identifier: Identifier,
	ipAddress: string,
): Promise<void> {
	requireCodeSender(context, identifier);
	await context.rateLimiter.consumePoints("codesPerAddress", ipAddress);
	await context.rateLimiter.consumePoints("hourlyCodesPerIdentifier", identifier.value);
	await context.rateLimiter.consumePoints("dailyCodesPerIdentifier", identifier.value);
}

export async function sendCode(context: ServerContext, identifier: Identifier, scope: CodeScope): Promise<void> {
	const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, "0");
	const storedCode = { identifier: identifier.value, scope, codeHash: hashCode(context, code) };
	await upsertCode(context.database, storedCode, addSeconds(context.clock.now(), CODE_LIFETIME_SECONDS));
	try {
		await requireCodeSender(context, identifier).sendCode(identifier.value, code);
	} catch (error) {
		context.logger.error({ error, identifierKind: identifier.kind }, "verification code delivery failed");
		throw new ApiError("code_delivery_failed", `the ${identifier.kind} sender did not accept the code`);
	}
}

/** Throws unless `code` is the live code for `identifier` and `scope`. A code works once. */
export async function redeemCode(
	context: ServerContext,
	identifier: Identifier,
	scope: CodeScope,
	code: string,
): Promise<void> {
	const storedCode = { identifier: identifier.value, scope, codeHash: hashCode(context, code) };
	if (!(await recordCodeAttempt(context.database, storedCode, MAX_CODE_ATTEMPTS, context.clock.now()))) {
		const message = `is wrong, expired, used or past maxAttempts=${MAX_CODE_ATTEMPTS}`;
		throw createFieldError("verificationCode", message, "invalid_verification_code");
	}
}
