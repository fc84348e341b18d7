import type { TimeRange } from "@tern/protocol/agenda";
import type { AuthorizationSettings } from "@tern/protocol/calendars";
import type { SyncedFields, TaskEvent } from "@tern/protocol/task-events";

export interface OAuthTokens {
	accessToken: string;
	refreshToken: string;
}

/** An event or one occurrence of a series. The times of an all-day event are its dates' midnights in UTC. */
export interface ProviderEvent extends TaskEvent {
	id: string;
	etag: string;
	seriesId: string | null;
	referencedTaskId: string | null;
	isBusy: boolean;
}

export interface EventChanges {
	/** Each id at most once. */
	events: ProviderEvent[];
	/** Ids of events or of whole series. */
	removedIds: string[];
	/** Series whose remaining occurrences are all in `events`. */
	relistedSeriesIds: string[];
	cursor: string;
}

export interface NewTaskEvent extends SyncedFields {
	taskId: string;
	/** The same for every attempt at one creation. */
	idempotencyKey: string;
}

export interface OAuthClient {
	authorization: Omit<AuthorizationSettings, "redirectUri">;
	exchangeCode(
		code: string,
		codeVerifier: string,
		redirectUri: string,
	): Promise<{ accountLabel: string; tokens: OAuthTokens }>;
	refreshTokens(refreshToken: string): Promise<OAuthTokens>;
	revokeGrant(refreshToken: string): Promise<void>;
}

/** An account's primary calendar. Methods reject with `ProviderError`. */
export interface CalendarProvider extends OAuthClient {
	/** Reads every page: of all events in a range, or of the changes after a cursor. */
	listChanges(accessToken: string, start: TimeRange | { cursor: string }): Promise<EventChanges>;
	/** Returns undefined for a deleted or cancelled event. */
	findEvent(accessToken: string, eventId: string): Promise<ProviderEvent | undefined>;
	createEvent(accessToken: string, event: NewTaskEvent): Promise<ProviderEvent>;
	/** Fails with `conflict` when the event has changed since `event` was read. */
	updateEvent(accessToken: string, event: ProviderEvent, changes: Partial<SyncedFields>): Promise<ProviderEvent>;
	/** Also succeeds when the event is already deleted. */
	deleteEvent(accessToken: string, eventId: string): Promise<void>;
}

export type FailureCode =
	/** The user must give consent again. */
	| "invalid_grant"
	/** The access token needs a refresh. */
	| "unauthorized"
	/** The event or the cursor no longer exists. */
	| "gone"
	/** The id is taken or the etag is stale. */
	| "conflict"
	/** The same request will never succeed. */
	| "rejected"
	/** A timeout, a rate limit or a server error. */
	| "transient";

export class ProviderError extends Error {
	override readonly name = "ProviderError";
	readonly code: FailureCode;
	readonly retryAfterSeconds: number;

	constructor(code: FailureCode, message: string, retryAfterSeconds = 0) {
		super(message);
		this.code = code;
		this.retryAfterSeconds = retryAfterSeconds;
	}
}

export function hasFailureCode(error: unknown, code: FailureCode): boolean {
	return error instanceof ProviderError && error.code === code;
}
