import { useEffect, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { loadOlderMessages } from "@/src/actions/messages";
import type { MessageShard } from "@/src/stores/message-shard";
import { showErrorToast } from "@/src/utils/toast";
import { useStoreValue } from "./useStore";

interface OlderMessages {
	isLoading: boolean;
	/** A page requested while offline loads when the connection returns. */
	requestPage(): void;
}

export function useOlderMessages(conversationId: string, shard: MessageShard): OlderMessages {
	const client = useClient();
	const isOnline = useStoreValue(client.stores.connectionStatus) === "online";
	const [isRequested, setIsRequested] = useState(false);
	const isLoading = isRequested && isOnline;

	useEffect(() => {
		if (!isLoading) return;
		loadOlderMessages(client, conversationId)
			.catch(showErrorToast)
			.finally(() => setIsRequested(false));
	}, [client, conversationId, isLoading]);

	return { isLoading, requestPage: () => setIsRequested(Boolean(shard.cursor.get()?.oldestCachedSequence)) };
}
