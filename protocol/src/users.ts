import { z } from "zod";
import { LANGUAGE_PREFERENCES, LANGUAGES, type Language, type LanguagePreference } from "./languages";
import { MAX_CONTACT_MATCH_NUMBERS, MAX_DISPLAY_NAME_LENGTH, MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH } from "./limits";
import type { Plan } from "./plans";
import { createNameSchema, createTextSchema, idSchema, normalizeTypedText } from "./text";

/** What any signed-in user may know about another. */
export interface UserProfile {
	id: string;
	/** Empty until the user finishes profile setup. */
	displayName: string;
	/** Empty for a deleted account. */
	username: string;
	avatarUrl: string | null;
}

/** Who may add a user to groups and channels. "messaged" is everyone whom the user has written to directly. */
export const GROUP_ADD_POLICIES = ["everyone", "messaged", "nobody"] as const;
export const MAX_PROFILE_LOOKUP_IDS = 500;

/** The signed-in user's own account. */
export interface User extends UserProfile {
	email: string | null;
	emailConfirmed: boolean;
	phoneE164: string | null;
	regionCode: string | null;
	languagePreference: LanguagePreference;
	/** The language of the device that was last in the foreground. */
	systemLanguage: Language;
	timeZone: string;
	/** The better of the user's own subscription and their team seat. */
	plan: Plan;
	teamId: string | null;
	/** Whether the user allows their questions to be sent to the model host. */
	assistantConsent: boolean;
	readReceipts: boolean;
	groupAddPolicy: (typeof GROUP_ADD_POLICIES)[number];
	showLastSeen: boolean;
	/** Whether "Find a time" may use the user's free and busy times. */
	shareAvailability: boolean;
	createdAt: string;
	/** Null for every account that can sign in. */
	deletedAt: string | null;
}

/** Hidden presence is `online: false` with `lastSeenAt: null`. */
export interface Presence {
	userId: string;
	online: boolean;
	lastSeenAt: string | null;
}

export interface ContactMatch {
	/** Every spelling of the user's number that the request had. */
	phoneNumbers: string[];
	user: UserProfile;
}

export function isDeletedUser(user: UserProfile | null): boolean {
	return user?.username === "";
}

export function normalizeUsername(text: string): string {
	return normalizeTypedText(text).replace(/^@/, "").toLowerCase();
}

function isTimeZone(timeZone: string): boolean {
	try {
		new Intl.DateTimeFormat("en", { timeZone });
		return true;
	} catch {
		return false;
	}
}

export const timeZoneSchema = z
	.string()
	.max(64)
	.regex(/^[A-Za-z]/)
	.refine(isTimeZone, "is not an IANA time zone");

export const regionCodeSchema = z
	.string()
	.trim()
	.toUpperCase()
	.regex(/^[A-Z]{2}$/, "is not an ISO 3166-1 alpha-2 code");

export const usernameSchema = z
	.string()
	.overwrite(normalizeUsername)
	.min(MIN_USERNAME_LENGTH)
	.max(MAX_USERNAME_LENGTH)
	.regex(/^[a-z0-9_]+$/, "contains a character other than a-z, 0-9 and _");

export const profileSchema = z.object({
	displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
	username: usernameSchema,
});

export const updateUserSchema = profileSchema
	.extend({
		assistantConsent: z.boolean(),
		readReceipts: z.boolean(),
		groupAddPolicy: z.enum(GROUP_ADD_POLICIES),
		showLastSeen: z.boolean(),
		shareAvailability: z.boolean(),
		timeZone: timeZoneSchema,
		languagePreference: z.enum(LANGUAGE_PREFERENCES),
		systemLanguage: z.enum(LANGUAGES),
	})
	.partial();

export const searchUsersSchema = z.object({
	username: createTextSchema(200).overwrite(normalizeUsername).min(1),
});

export const lookupProfilesSchema = z.object({ userIds: z.array(idSchema).max(MAX_PROFILE_LOOKUP_IDS) });

export const matchContactsSchema = z.object({
	phoneNumbers: z.array(z.string()).max(MAX_CONTACT_MATCH_NUMBERS),
});

export type UpdateUserInput = z.infer<typeof updateUserSchema>;
