import {
	type AuthorizationSettings,
	CALENDAR_RETURN_URL,
	type CalendarProviderName,
	type HostedProvider,
} from "@tern/protocol/calendars";
import { ApiError } from "@tern/protocol/errors";
import { AuthRequest } from "expo-auth-session";
import type { AppClient } from "@/src/client";
import { refreshCalendarLinks } from "@/src/sync/planner";
import { disconnectDeviceCalendar, syncDeviceCalendar } from "./device-calendar";

/** Asks for consent with PKCE. The server redeems the code, so the provider's tokens never reach the phone. */
export async function connectHostedCalendar(client: AppClient, provider: HostedProvider): Promise<void> {
	const response = await client.api.get<AuthorizationSettings>(`/calendar-providers/${provider}`);
	const { authorizationEndpoint, ...requestConfig } = response.data;
	const request = new AuthRequest(requestConfig);
	// `promptAsync` would wait for `redirectUri`, which is the server's callback and not the app.
	const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
	const returnUrl = await client.services.authBrowser.openAuthSession(authorizationUrl, CALENDAR_RETURN_URL);
	if (!returnUrl) return;

	const result = request.parseReturnUrl(returnUrl);
	if (result.type !== "success") {
		throw new ApiError("calendar_access_denied", "authorization was refused or returned a different state");
	}
	await client.api.post("/calendar-links", { provider, code: result.params.code, codeVerifier: request.codeVerifier });
	await refreshCalendarLinks(client);
}

export async function disconnectCalendar(client: AppClient, provider: CalendarProviderName): Promise<void> {
	if (provider === "device") return disconnectDeviceCalendar(client);
	const link = client.stores.planner.calendarLinks.get().find((candidate) => candidate.provider === provider);
	if (link) await client.api.delete(`/calendar-links/${link.id}`);
	await refreshCalendarLinks(client);
}

/** Syncs the device calendar, and asks the server to sync the others. */
export async function syncAllCalendars(client: AppClient): Promise<void> {
	await syncDeviceCalendar(client);
	if (client.stores.planner.calendarLinks.get().length > 0) await client.api.post("/calendar-links/sync");
}
