import { ASSISTANT_QUERY_KEY, getUsageQuery } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import type { Unsubscribe } from "@/src/utils/subscriptions";

/** Follows the user's other devices. Stopping aborts every reply in progress. */
export function startAssistantSync(client: AppClient): Unsubscribe {
	const { socket, queryClient, stores } = client;
	const usageQueryKey = getUsageQuery(client).queryKey;

	function invalidateQueries(): void {
		void queryClient.invalidateQueries({ queryKey: ASSISTANT_QUERY_KEY });
	}

	socket.on("connect", invalidateQueries);
	socket.on("assistant:update", invalidateQueries);
	socket.on("assistant:usage", (usage) => queryClient.setQueryData(usageQueryKey, usage));
	// The plan sets the daily limit.
	socket.on("user:update", () => queryClient.resetQueries({ queryKey: usageQueryKey }));
	return () => {
		for (const controller of stores.assistant.replyControllers.values()) controller.abort();
	};
}
