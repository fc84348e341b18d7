import { z } from "zod";
import { createRequiredTextSchema } from "./text";

/** The calendars that the server syncs. The device calendar is synced by the app. */
export const HOSTED_PROVIDERS = ["google", "outlook"] as const;

export type HostedProvider = (typeof HOSTED_PROVIDERS)[number];
export type CalendarProviderName = HostedProvider | "device";

/** Where the OAuth callback sends the browser. Android also opens it as a link, so it is the connecting screen. */
export const CALENDAR_RETURN_URL = "tern://settings/calendars";

export interface CalendarLink {
	id: string;
	userId: string;
	provider: HostedProvider;
	accountLabel: string;
	lastSyncAt: string | null;
	state: "active" | "expired";
}

/** What the app needs to build a provider's authorization request. */
export interface AuthorizationSettings {
	authorizationEndpoint: string;
	clientId: string;
	scopes: string[];
	extraParams: Record<string, string>;
	redirectUri: string;
}

export const providerReferenceSchema = z.object({ provider: z.enum(HOSTED_PROVIDERS) });

export const connectCalendarSchema = providerReferenceSchema.extend({
	code: createRequiredTextSchema(4096),
	codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, "is not a PKCE code verifier"),
});

export type ConnectCalendarInput = z.infer<typeof connectCalendarSchema>;
