import { useEffect, useState } from "react";
import { useClient } from "@/contexts/session-context";
import type { MessageShard } from "@/src/stores/message-shard";
import { showErrorToast } from "@/src/utils/toast";

/** Loads a conversation's cached messages from disk and keeps them in memory while mounted. */
export function useMessageShard(conversationId: string): MessageShard | undefined {
	const { messageCache } = useClient().stores;
	const [shard, setShard] = useState<MessageShard>();

	useEffect(() => {
		const releaseShard = messageCache.retainShard(conversationId);
		messageCache.openShard(conversationId).then(setShard, showErrorToast);
		return releaseShard;
	}, [messageCache, conversationId]);

	return shard;
}
