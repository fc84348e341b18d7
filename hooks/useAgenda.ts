import { useQuery } from "@tanstack/react-query";
import type { AgendaEntry, TimeRange } from "@tern/protocol/agenda";
import { useClient } from "@/contexts/session-context";
import { buildAgenda } from "@/src/utils/agenda";
import { getDeviceTimeZone } from "@/src/utils/device-locale";
import { useStoreValue } from "./useStore";
import { useTasks } from "./useTasks";

interface Agenda {
	/** Tasks are always present. The other kinds join them once loaded. */
	entries: AgendaEntry[];
	isLoading: boolean;
	hasError: boolean;
	reload(): void;
}

/** Invalidate the query key `["agenda"]` when anything on the user's calendar changes. */
export function useAgenda(range: TimeRange): Agenda {
	const { api, services, stores, queryClient } = useClient();
	const tasks = useTasks();
	const isDeviceLinked = useStoreValue(stores.planner.deviceLink)?.state === "active";
	const params = { ...range, timeZone: getDeviceTimeZone(), excludeTasks: true };

	const serverQuery = useQuery({
		queryKey: ["agenda", "server", params],
		queryFn: async () => (await api.get<{ entries: AgendaEntry[] }>("/agenda", { params })).data.entries,
	});
	const deviceQuery = useQuery({
		queryKey: ["agenda", "device", range, isDeviceLinked],
		queryFn: () => (isDeviceLinked ? services.deviceCalendar.listEvents(range) : []),
	});

	return {
		entries: buildAgenda({ tasks, serverEntries: serverQuery.data ?? [], deviceEvents: deviceQuery.data ?? [] }, range),
		isLoading: serverQuery.isPending || deviceQuery.isPending,
		hasError: serverQuery.isError || deviceQuery.isError,
		reload: () => void queryClient.invalidateQueries({ queryKey: ["agenda"] }),
	};
}
