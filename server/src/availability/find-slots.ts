import { listBusyRanges, type TimeRange } from "@tern/protocol/agenda";
import { type FindSlotsInput, SLOT_SEARCH_DAYS, type SlotSuggestions } from "@tern/protocol/availability";
import { range, uniq } from "es-toolkit";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { listZonedDates, parseZonedTime } from "../core/zoned-time";
import { listAgendaEntries } from "../planner/agenda";
import { getUser } from "../users/queries";
import { listSharingUsers } from "./queries";

const SLOT_STEP_MS = 30 * 60_000;
/** In the host's time zone. Each period of each day gives at most one suggestion. */
const HOST_PERIODS: TimeRange[] = [
	{ from: "09:00", to: "12:00" },
	{ from: "13:00", to: "18:00" },
];
/** In each invitee's time zone. */
const INVITEE_HOURS: TimeRange = { from: "08:00", to: "21:00" };

function containsRange(outer: TimeRange, inner: TimeRange): boolean {
	return outer.from <= inner.from && inner.to <= outer.to;
}

/** Returns the wall-clock `hours` of every date that a search from `start` covers in `timeZone`. */
function listDailyRanges(hours: TimeRange, start: string, timeZone: string): TimeRange[] {
	return listZonedDates(start, timeZone, SLOT_SEARCH_DAYS + 1).map((date) => ({
		from: parseZonedTime(`${date}T${hours.from}`, timeZone),
		to: parseZonedTime(`${date}T${hours.to}`, timeZone),
	}));
}

/** Returns every slot that starts in `period`. */
function listSlots(period: TimeRange, durationMin: number): TimeRange[] {
	return range(Date.parse(period.from), Date.parse(period.to), SLOT_STEP_MS).map((startMs) => ({
		from: new Date(startMs).toISOString(),
		to: new Date(startMs + durationMin * 60_000).toISOString(),
	}));
}

/** The result holds only times that suit everyone: no event, and nothing about any one invitee. */
export async function findSlots(
	{ database, clock }: ServerContext,
	hostId: string,
	input: FindSlotsInput,
): Promise<SlotSuggestions> {
	const now = clock.now();
	const searchRange = { from: now.toISOString(), to: addSeconds(now, SLOT_SEARCH_DAYS * 86_400).toISOString() };
	const host = await getUser(database, hostId);
	const invitees = await listSharingUsers(database, hostId, input.inviteeIds);

	const busyRanges = [...(input.busyRanges ?? [])];
	for (const { id, timeZone } of [host, ...invitees]) {
		const entries = await listAgendaEntries(database, id, { ...searchRange, timeZone, excludeTasks: true });
		busyRanges.push(...listBusyRanges(entries));
	}
	const daytimesByZone = uniq(invitees.map(({ timeZone }) => timeZone)).map((timeZone) =>
		listDailyRanges(INVITEE_HOURS, searchRange.from, timeZone),
	);

	function isSlotAvailable(slot: TimeRange): boolean {
		return (
			containsRange(searchRange, slot) &&
			daytimesByZone.every((daytimes) => daytimes.some((daytime) => containsRange(daytime, slot))) &&
			busyRanges.every(({ from, to }) => to <= slot.from || slot.to <= from)
		);
	}

	const startTimes = HOST_PERIODS.flatMap((hours) => listDailyRanges(hours, searchRange.from, host.timeZone))
		.flatMap((period) => listSlots(period, input.durationMin).find(isSlotAvailable)?.from ?? [])
		.sort();
	return { startTimes, checkedInviteeCount: invitees.length };
}
