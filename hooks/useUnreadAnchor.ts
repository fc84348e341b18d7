import type { Conversation } from "@tern/protocol/conversations";
import { useEffect, useEffectEvent, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { loadPagesAround } from "@/src/actions/messages";
import { MAX_SHARD_MESSAGES } from "@/src/stores/message-shard";

interface UnreadAnchor {
	anchorSequence?: number;
	isLoading: boolean;
}

/** When more is unread than a shard holds, loads the history around the first unread message. */
export function useUnreadAnchor({ id, unreadCount, lastReadSequence }: Conversation, isEnabled: boolean): UnreadAnchor {
	const client = useClient();
	const [anchor, setAnchor] = useState<UnreadAnchor>({
		isLoading: isEnabled && unreadCount >= MAX_SHARD_MESSAGES && client.stores.connectionStatus.get() !== "offline",
	});

	const loadAnchor = useEffectEvent(async () => {
		const anchorSequence = lastReadSequence + 1;
		await loadPagesAround(client, id, anchorSequence);
		setAnchor({ anchorSequence, isLoading: false });
	});

	useEffect(() => {
		// After a failure, the chat opens at its cached messages.
		if (anchor.isLoading) loadAnchor().catch(() => setAnchor({ isLoading: false }));
	}, [anchor.isLoading]);

	return anchor;
}
