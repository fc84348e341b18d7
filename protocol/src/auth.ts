import { z } from "zod";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, VERIFICATION_CODE_LENGTH } from "./limits";
import { normalizeTypedText } from "./text";
import { regionCodeSchema, timeZoneSchema, type User } from "./users";

export interface Tokens {
	accessToken: string;
	refreshToken: string;
}

export interface AuthResponse extends Tokens {
	user: User;
}

/** NFKC, so that one password typed on different keyboards gives one hash. */
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize("NFKC");
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

export const verificationCodeSchema = z
	.string()
	.max(32, { abort: true })
	.overwrite((code) => normalizeTypedText(code).replace(/\D/g, ""))
	.length(VERIFICATION_CODE_LENGTH);

const identifierInputSchema = z.object({
	identifier: z.string().max(254),
	regionCode: regionCodeSchema.optional(),
});

export const signInSchema = identifierInputSchema.extend({
	password: passwordSchema,
});

export const signUpSchema = identifierInputSchema.extend({
	password: newPasswordSchema,
	timeZone: timeZoneSchema.optional(),
	verificationCode: verificationCodeSchema.optional(),
});

export const requestCodeSchema = identifierInputSchema.extend({
	purpose: z.enum(["signup", "password_reset"]),
});

export const resetPasswordSchema = identifierInputSchema.extend({
	password: newPasswordSchema,
	verificationCode: verificationCodeSchema,
});

export const requestIdentifierCodeSchema = identifierInputSchema.extend({
	/** Required unless `identifier` is already the account's email address. */
	password: passwordSchema.optional(),
});

export const confirmIdentifierSchema = identifierInputSchema.extend({
	verificationCode: verificationCodeSchema,
});

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(1_000) });

export type IdentifierInput = z.infer<typeof identifierInputSchema>;
export type SignInInput = z.infer<typeof signInSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
export type RequestIdentifierCodeInput = z.infer<typeof requestIdentifierCodeSchema>;
export type ConfirmIdentifierInput = z.infer<typeof confirmIdentifierSchema>;
