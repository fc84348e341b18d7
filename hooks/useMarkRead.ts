import type { Conversation } from "@tern/protocol/conversations";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useClient } from "@/contexts/session-context";
import { markConversationRead } from "@/src/actions/conversations";
import type { MessageShard } from "@/src/stores/message-shard";
import { useIsForeground } from "./useIsForeground";
import { useRecord } from "./useStore";

/** Marks the chat read while its newest message is loaded and the user can see it. */
export function useMarkRead({ id, lastMessage }: Conversation, shard: MessageShard, isAtLatest: boolean): void {
	const client = useClient();
	const isFocused = useIsFocused();
	const isForeground = useIsForeground();
	const loadedMessageId = useRecord(shard.messages, lastMessage?.id)?.id;

	useEffect(() => {
		if (loadedMessageId && isAtLatest && isFocused && isForeground) markConversationRead(client, id);
	}, [client, id, loadedMessageId, isAtLatest, isFocused, isForeground]);
}
