import type { Conversation } from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { getPresenceText } from "@/src/utils/presence-text";
import { TypingLabel } from "./typing-label";

interface ChatSubtitleProps {
	conversation: Conversation;
}

export function ChatSubtitle({ conversation: { id, peer } }: ChatSubtitleProps): ReactNode {
	const { stores } = useClient();
	const typingUserIds = useRecord(stores.typingUserIds, id);
	const presence = useRecord(stores.presences, peer?.id);

	if (typingUserIds?.length) return <TypingLabel variant="caption" />;
	if (!peer) return null;
	return (
		<Text variant="caption" color={presence?.online ? "accent" : "textSecondary"} numberOfLines={1}>
			{getPresenceText(presence) ?? `@${peer.username}`}
		</Text>
	);
}
