import type { UseQueryOptions } from "@tanstack/react-query";
import { type AgendaEntry, listBusyRanges, type TimeRange } from "@tern/protocol/agenda";
import { type FindSlotsInput, SLOT_SEARCH_DAYS, type SlotSuggestions } from "@tern/protocol/availability";
import dayjs from "dayjs";
import type { AppClient } from "@/src/client";
import type { DeviceEvent } from "@/src/services/device-calendar/types";
import type { DeviceCalendarLink } from "@/src/stores/planner-stores";
import { buildAgenda } from "@/src/utils/agenda";
import { getDeviceTimeZone } from "@/src/utils/device-locale";

/** Every kind of entry except tasks, of which the phone has its own copy. */
export function getServerAgendaQuery({ api }: AppClient, range: TimeRange): UseQueryOptions<AgendaEntry[]> {
	const params = { ...range, timeZone: getDeviceTimeZone(), excludeTasks: true };
	return {
		queryKey: ["agenda", "server", params],
		queryFn: async () => (await api.get<{ entries: AgendaEntry[] }>("/agenda", { params })).data.entries,
	};
}

export function getDeviceEventsQuery(
	{ services }: AppClient,
	range: TimeRange,
	deviceLink: DeviceCalendarLink | null,
): UseQueryOptions<DeviceEvent[]> {
	const isDeviceLinked = deviceLink?.state === "active";
	return {
		queryKey: ["agenda", "device", range, isDeviceLinked],
		queryFn: () => (isDeviceLinked ? services.deviceCalendar.listEvents(range) : []),
	};
}

/** The meetings and events of every calendar, the phone's included. */
export async function fetchCalendarEntries(client: AppClient, range: TimeRange): Promise<AgendaEntry[]> {
	const [serverEntries, deviceEvents] = await Promise.all([
		client.queryClient.fetchQuery(getServerAgendaQuery(client, range)),
		client.queryClient.fetchQuery(getDeviceEventsQuery(client, range, client.stores.planner.deviceLink.get())),
	]);
	return buildAgenda({ tasks: [], serverEntries, deviceEvents }, range);
}

export function getSlotsQuery(client: AppClient, input: FindSlotsInput): UseQueryOptions<SlotSuggestions> {
	return {
		queryKey: ["meeting-slots", input],
		gcTime: 0,
		async queryFn() {
			const range = {
				from: dayjs().toISOString(),
				to: dayjs()
					.add(SLOT_SEARCH_DAYS + 1, "day")
					.toISOString(),
			};
			const busyRanges = listBusyRanges(await fetchCalendarEntries(client, range));
			return (await client.api.post<SlotSuggestions>("/meeting-slots", { ...input, busyRanges })).data;
		},
	};
}
