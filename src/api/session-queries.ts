import type { UseQueryOptions } from "@tanstack/react-query";
import type { DeviceSession } from "@tern/protocol/auth";
import type { AppClient } from "@/src/client";

export function getSessionsQuery({ api }: AppClient): UseQueryOptions<DeviceSession[]> {
	return {
		queryKey: ["sessions"],
		staleTime: 0,
		queryFn: async () => (await api.get<{ sessions: DeviceSession[] }>("/sessions")).data.sessions,
	};
}
