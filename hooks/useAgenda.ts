import { useQuery } from "@tanstack/react-query";
import type { AgendaEntry, TimeRange } from "@tern/protocol/agenda";
import { useClient } from "@/contexts/session-context";
import { getDeviceEventsQuery, getServerAgendaQuery } from "@/src/api/agenda-queries";
import { buildAgenda } from "@/src/utils/agenda";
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
	const client = useClient();
	const tasks = useTasks();
	const deviceLink = useStoreValue(client.stores.planner.deviceLink);
	const serverQuery = useQuery(getServerAgendaQuery(client, range));
	const deviceQuery = useQuery(getDeviceEventsQuery(client, range, deviceLink));

	return {
		entries: buildAgenda({ tasks, serverEntries: serverQuery.data ?? [], deviceEvents: deviceQuery.data ?? [] }, range),
		isLoading: serverQuery.isPending || deviceQuery.isPending,
		hasError: serverQuery.isError || deviceQuery.isError,
		reload: () => void client.queryClient.invalidateQueries({ queryKey: ["agenda"] }),
	};
}
