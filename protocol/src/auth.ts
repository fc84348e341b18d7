import { z } from "zod";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, VERIFICATION_CODE_LENGTH } from "./limits";
import { createTextSchema, normalizeTypedText } from "./text";
import { regionCodeSchema, timeZoneSchema, type User } from "./users";

export interface Tokens {
	accessToken: string;
	refreshToken: string;
}

export interface AuthResponse extends Tokens {
	user: User;
}

/** One signed-in device. */
export interface DeviceSession {
	id: string;
	deviceName: string | null;
	isCurrent: boolean;
	/** The latest token refresh, which an active device makes every 15 minutes. */
	lastActiveAt: string;
}

export const MAX_DEVICE_NAME_LENGTH = 100;
const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH).optional();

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
	deviceName: deviceNameSchema,
	password: passwordSchema,
});

export const signUpSchema = identifierInputSchema.extend({
	deviceName: deviceNameSchema,
	password: newPasswordSchema,
	timeZone: timeZoneSchema.optional(),
	verificationCode: verificationCodeSchema.optional(),
});

export const requestCodeSchema = identifierInputSchema.extend({
	purpose: z.enum(["signup", "password_reset"]),
});

export const resetPasswordSchema = identifierInputSchema.extend({
	deviceName: deviceNameSchema,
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

export const changePasswordSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });

export const deleteAccountSchema = z.object({ password: passwordSchema });

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(1_000) });

export type IdentifierInput = z.infer<typeof identifierInputSchema>;
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
export type SignInInput = z.infer<typeof signInSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
export type RequestIdentifierCodeInput = z.infer<typeof requestIdentifierCodeSchema>;
export type ConfirmIdentifierInput = z.infer<typeof confirmIdentifierSchema>;
