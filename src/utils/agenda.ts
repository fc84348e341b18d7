import {
	type AgendaEntry,
	type EventEntry,
	listTaskEntries,
	overlapsRange,
	sortAgendaEntries,
	type TimeRange,
} from "@tern/protocol/agenda";
import { parseTaskId } from "@tern/protocol/task-events";
import type { Task } from "@tern/protocol/tasks";
import { differenceBy } from "es-toolkit/array/differenceBy";
import type { DeviceEvent } from "../services/device-calendar/types";

interface AgendaSources {
	tasks: readonly Task[];
	/** Every kind that the server holds, except tasks. */
	serverEntries: AgendaEntry[];
	deviceEvents: DeviceEvent[];
}

/** An entry's position in a day's timeline. Overlapping entries share the width in columns. */
export interface TimelineBlock {
	entry: AgendaEntry;
	/** Elapsed minutes since the start of the day. */
	startMinute: number;
	endMinute: number;
	columnIndex: number;
	columnCount: number;
}

function convertDeviceEvent({ id, title, startAt, endAt, isAllDay, isBusy }: DeviceEvent): EventEntry {
	return { kind: "event", provider: "device", id: `device:${id}:${startAt}`, title, startAt, endAt, isAllDay, isBusy };
}

/** Merges the sources. The phone's copy of a task or of a linked calendar's event is left out. */
export function buildAgenda({ tasks, serverEntries, deviceEvents }: AgendaSources, range: TimeRange): AgendaEntry[] {
	const deviceEntries = differenceBy(
		deviceEvents.filter(({ notes }) => !parseTaskId(notes)).map(convertDeviceEvent),
		serverEntries,
		({ title, startAt, endAt }) => `${startAt} ${endAt} ${title.trim()}`,
	);
	return sortAgendaEntries([...serverEntries, ...deviceEntries, ...listTaskEntries(tasks, range)]);
}

/** The entries of one day, cut to it. An entry that covers the whole day counts as all-day. */
export function listDayEntries(entries: AgendaEntry[], day: TimeRange): AgendaEntry[] {
	const dayEntries = entries
		.filter((entry) => overlapsRange(entry, day))
		.map((entry) => {
			const coversStart = entry.startAt <= day.from;
			const coversEnd = entry.endAt >= day.to;
			return {
				...entry,
				startAt: coversStart ? day.from : entry.startAt,
				endAt: coversEnd ? day.to : entry.endAt,
				isAllDay: coversStart && coversEnd,
			};
		});
	return sortAgendaEntries(dayEntries);
}

export function getElapsedMinutes(from: string, to: string): number {
	return (Date.parse(to) - Date.parse(from)) / 60_000;
}

/** `entries` are one day's timed entries in start order. A block lasts at least `minMinutes`. */
export function layOutTimeline(entries: AgendaEntry[], day: TimeRange, minMinutes: number): TimelineBlock[] {
	const blocks: TimelineBlock[] = [];
	let cluster: TimelineBlock[] = [];
	for (const entry of entries) {
		const startMinute = getElapsedMinutes(day.from, entry.startAt);
		const endMinute = Math.max(getElapsedMinutes(day.from, entry.endAt), startMinute + minMinutes);
		const usedColumns = cluster.filter((block) => block.endMinute > startMinute).map((block) => block.columnIndex);
		if (usedColumns.length === 0) cluster = [];
		let columnIndex = 0;
		while (usedColumns.includes(columnIndex)) columnIndex += 1;

		const columnCount = Math.max(cluster[0]?.columnCount ?? 0, columnIndex + 1);
		const block = { entry, startMinute, endMinute, columnIndex, columnCount };
		for (const earlierBlock of cluster) earlierBlock.columnCount = columnCount;
		cluster.push(block);
		blocks.push(block);
	}
	return blocks;
}
