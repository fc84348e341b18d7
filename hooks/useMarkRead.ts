import type { Conversation } from "@tern/protocol/conversations";
import { useEffect } from "react";
import { useClient } from "@/contexts/session-context";
import { markConversationRead } from "@/src/actions/conversations";
import type { MessageShard } from "@/src/stores/message-shard";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useRecord } from "./useStore";

/** Marks the chat read while its newest message is loaded and the user can see it. */
export function useMarkRead({ id, lastMessage }: Conversation, shard: MessageShard, isAtLatest: boolean): void {
	const client = useClient();
	const isVisible = useIsScreenVisible();
	const loadedMessageId = useRecord(shard.messages, lastMessage?.id)?.id;

	useEffect(() => {
		if (loadedMessageId && isAtLatest && isVisible) markConversationRead(client, id);
	}, [client, id, loadedMessageId, isAtLatest, isVisible]);
}
