import type { Conversation } from "@tern/protocol/conversations";
import MessageCircle from "lucide-react-native/icons/message-circle";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { FirstSyncPlaceholder } from "@/components/first-sync-placeholder";
import { EmptyState } from "@/components/ui/empty-state";
import { useClient } from "@/contexts/session-context";
import { useChangedMessages } from "@/hooks/useChangedMessages";
import { useChatJump } from "@/hooks/useChatJump";
import { useChatMessages } from "@/hooks/useChatMessages";
import { useChatRows } from "@/hooks/useChatRows";
import { useStoreValue } from "@/hooks/useStore";
import { requestMessageSync } from "@/src/actions/messages";
import type { MessageShard } from "@/src/stores/message-shard";
import { MessageList } from "./message-list";

interface ChatHistoryProps {
	conversation: Conversation;
	shard: MessageShard;
}

/** The message list, or why there is none. */
export function ChatHistory({ conversation, shard }: ChatHistoryProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { jump, anchorSequence, isOpening, listKey, jumpToLatest } = useChatJump(conversation, shard);
	const history = useChatMessages(conversation.id, shard, anchorSequence);
	const rows = useChatRows(conversation, useChangedMessages(history.messages));
	const catchUpError = useStoreValue(client.stores.catchUpError);
	const isOffline = useStoreValue(client.stores.connectionStatus) === "offline";

	useEffect(() => requestMessageSync(client, conversation.id), [client, conversation.id]);

	function renderPlaceholder(): ReactNode {
		if (!conversation.lastMessage)
			return <EmptyState icon={MessageCircle} title={t("chat.emptyTitle")} message={t("chat.emptyMessage")} />;
		if (isOffline)
			return <EmptyState icon={WifiOff} title={t("chat.offlineTitle")} message={t("chat.offlineMessage")} />;
		return <FirstSyncPlaceholder error={catchUpError} />;
	}

	if (rows.length === 0 || isOpening)
		return <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>;
	return (
		<MessageList
			key={listKey}
			conversation={conversation}
			rows={rows}
			history={history}
			jump={jump}
			onJumpToLatest={jumpToLatest}
		/>
	);
}

const styles = StyleSheet.create({
	placeholder: { flexGrow: 1 },
});
