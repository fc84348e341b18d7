import { randomUUID } from "node:crypto";

export interface FakeEvent {
	id: string;
	title: string;
	description?: string;
	/** An ISO 8601 time, or a date for an all-day event. */
	start: string;
	end: string;
	isFree?: boolean;
	/** Set on an occurrence. */
	seriesId?: string;
	isSeriesMaster?: boolean;
	isDeleted?: boolean;
	transactionId?: string;
	/** The account's `version` at the event's latest change. */
	version: number;
	updatedAt: string;
}

type EventInput = Omit<FakeEvent, "id" | "version" | "updatedAt"> & { id?: string };

/** Affects the next calendar request with `method`, once. */
export interface Fault {
	method: "GET" | "POST" | "PATCH" | "DELETE";
	/** Runs before the request is handled, like an edit that races with it. */
	onRequest?(): void;
	error?: { status: number; reason: string; retryAfterSeconds?: number };
}

/** One user's calendar at a fake provider. Its methods act as that user in the provider's own app. */
export class FakeCalendarAccount {
	readonly email: string;
	/** Includes deleted events and series masters. */
	readonly eventsById = new Map<string, FakeEvent>();
	readonly accessTokens = new Set<string>();
	readonly refreshTokens = new Set<string>();
	/** Clearing it forces a full sync. */
	readonly cursors = new Map<string, { version: number; from: string; to: string }>();
	readonly faults: Fault[] = [];
	version = 0;
	/** POST, PATCH and DELETE requests received. */
	writeCount = 0;

	constructor(email: string) {
		this.email = email;
	}

	listEvents(): FakeEvent[] {
		return [...this.eventsById.values()].filter((event) => !event.isDeleted && !event.isSeriesMaster);
	}

	listChangesAfter(version: number): FakeEvent[] {
		return [...this.eventsById.values()].filter((event) => event.version > version);
	}

	addEvent({ id = randomUUID().replaceAll("-", ""), ...input }: EventInput): FakeEvent {
		this.version += 1;
		const event = { ...input, id, version: this.version, updatedAt: new Date().toISOString() };
		this.eventsById.set(id, event);
		return event;
	}

	/** Returns the occurrences. */
	addSeries(title: string, spans: Pick<FakeEvent, "start" | "end">[]): FakeEvent[] {
		if (!spans[0]) throw new RangeError("Expected spans.length >= 1");
		const master = this.addEvent({ title, ...spans[0], isSeriesMaster: true });
		return spans.map((span) => this.addEvent({ title, ...span, seriesId: master.id }));
	}

	updateEvent(id: string, changes: Partial<EventInput>): FakeEvent {
		const event = this.eventsById.get(id);
		if (!event) throw new RangeError(`No event with id=${id}`);
		const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
		return this.addEvent({ ...event, ...Object.fromEntries(definedChanges) });
	}

	deleteEvent(id: string): void {
		this.updateEvent(id, { isDeleted: true });
	}

	createCursor({ from, to }: { from: string; to: string }): string {
		const token = randomUUID();
		this.cursors.set(token, { version: this.version, from, to });
		return token;
	}

	revokeGrant(): void {
		this.accessTokens.clear();
		this.refreshTokens.clear();
	}
}

export function isAllDayEvent({ start }: FakeEvent): boolean {
	return !start.includes("T");
}

export function isEventInRange({ start, end }: FakeEvent, { from, to }: { from: string; to: string }): boolean {
	return Date.parse(end) > Date.parse(from) && Date.parse(start) < Date.parse(to);
}
