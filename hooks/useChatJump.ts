import type { Conversation } from "@tern/protocol/conversations";
import { differenceBy } from "es-toolkit/array/differenceBy";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { markConversationRead } from "@/src/actions/conversations";
import { loadHistoryWindow } from "@/src/actions/messages";
import type { MessageShard } from "@/src/stores/message-shard";
import { showErrorToast } from "@/src/utils/toast";
import { useUnreadAnchor } from "./useUnreadAnchor";

/** Each jump is a new object, so that jumping to the same message twice scrolls twice. */
export interface ChatJump {
	/** Undefined for a jump to the newest message. */
	messageId?: string;
	/** Set when the message is older than the shard. */
	anchorSequence?: number;
}

interface ChatJumpState {
	/** Undefined until the first jump. */
	jump?: ChatJump;
	/** Set while the list shows history that is older than the shard. */
	anchorSequence?: number;
	/** True while the first unread messages are being fetched. */
	isOpening: boolean;
	/** Changes when the list must be rebuilt at the jump's target, instead of scrolling there. */
	listKey: string;
	jumpToLatest(): void;
}

/** Scrolls the open chat to a message, however old. */
export function jumpToMessage(messageId: string): void {
	router.setParams({ messageId });
}

/** Turns the route's `messageId` into a jump, after loading the history around that message if necessary. */
export function useChatJump(conversation: Conversation, shard: MessageShard): ChatJumpState {
	const conversationId = conversation.id;
	const client = useClient();
	const { messageId: requestedId } = useLocalSearchParams<{ messageId?: string }>();
	const [jump, setJump] = useState<ChatJump>();
	const unreadAnchor = useUnreadAnchor(conversation, !requestedId);
	const { anchorSequence } = jump ?? unreadAnchor;

	const [rebuildCount, setRebuildCount] = useState(0);
	const isFocused = useIsFocused();
	const wasFocusedRef = useRef(isFocused);

	const startJump = useEffectEvent(async (messageId: string) => {
		const isFromOtherScreen = !wasFocusedRef.current;
		router.setParams({ messageId: undefined });
		const isCached = shard.messages.get(messageId) !== undefined;
		const sequence = isCached ? undefined : await loadHistoryWindow(client, conversationId, messageId);
		setJump({ messageId, anchorSequence: sequence });
		// A list that comes back into view returns to its end, which would undo a scroll.
		if (isFromOtherScreen) setRebuildCount((count) => count + 1);
	});

	useEffect(() => {
		if (requestedId) startJump(requestedId).catch(showErrorToast);
	}, [requestedId]);

	useEffect(() => {
		wasFocusedRef.current = isFocused;
	}, [isFocused]);

	const handleSend = useEffectEvent(() => {
		if (isFocused) markConversationRead(client, conversationId);
		// Sending from old history returns to the newest messages, where the sent one appears.
		if (anchorSequence !== undefined) setJump({});
	});

	useEffect(() => {
		const { outbox } = client.stores;
		let previousItems = outbox.getAll();
		return outbox.subscribe(() => {
			const newItems = differenceBy(outbox.getAll(), previousItems, (item) => item.clientId);
			previousItems = outbox.getAll();
			if (newItems.some((item) => item.payload.conversationId === conversationId)) handleSend();
		});
	}, [client, conversationId]);

	return {
		jump,
		anchorSequence,
		isOpening: unreadAnchor.isLoading,
		listKey: `${anchorSequence}:${rebuildCount}`,
		jumpToLatest: () => setJump({}),
	};
}
