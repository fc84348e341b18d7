import { ASSISTANT_QUERY_KEY, getUsageQuery } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import { syncThreads } from "./assistant-history";

const logger = getModuleLogger("assistant");

/** Follows the user's other devices. Stopping aborts every reply in progress. */
export function startAssistantSync(client: AppClient): Unsubscribe {
	const { socket, queryClient, stores } = client;
	const usageQueryKey = getUsageQuery(client).queryKey;

	function refreshHistory(): void {
		void queryClient.invalidateQueries({ queryKey: ASSISTANT_QUERY_KEY });
		// Even with no Juno screen open, a thread that was deleted elsewhere must leave the saved copy.
		if (stores.assistant.history.hasLoaded.get())
			syncThreads(client, "recent").catch((error) => logger.info("thread sync failed", { error }));
	}

	socket.on("connect", refreshHistory);
	socket.on("assistant:update", refreshHistory);
	socket.on("assistant:usage", (usage) => queryClient.setQueryData(usageQueryKey, usage));
	// The plan sets the daily limit.
	socket.on("user:update", () => queryClient.resetQueries({ queryKey: usageQueryKey }));
	return () => {
		for (const controller of stores.assistant.replyControllers.values()) controller.abort();
	};
}
