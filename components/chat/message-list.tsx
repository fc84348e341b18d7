import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Spinner } from "@/components/ui/spinner";
import { useChatScroll } from "@/hooks/useChatScroll";
import { useMarkRead } from "@/hooks/useMarkRead";
import { useOlderMessages } from "@/hooks/useOlderMessages";
import type { MessageShard } from "@/src/stores/message-shard";
import type { ChatRow } from "@/src/utils/chat-rows";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";
import { DaySeparator, UnreadDivider } from "./chat-dividers";
import { MessageItem } from "./message-item";
import { MessageMenu } from "./message-menu";
import { ScrollToLatestButton } from "./scroll-to-latest-button";

interface MessageListProps {
	conversation: Conversation;
	shard: MessageShard;
	rows: ChatRow[];
}

export function MessageList({ conversation, shard, rows }: MessageListProps): ReactNode {
	const listRef = useRef<FlashListRef<ChatRow>>(null);
	const scroll = useChatScroll(listRef, rows);
	const olderMessages = useOlderMessages(conversation.id, shard);
	const [menuMessage, setMenuMessage] = useState<Message>();
	useMarkRead(conversation, shard, scroll.isAtLatest);

	const handleOpenMenu = useCallback((message: Message) => {
		playHaptic("medium");
		setMenuMessage(message);
	}, []);

	function renderRow(row: ChatRow): ReactElement {
		switch (row.type) {
			case "day":
				return <DaySeparator time={row.time} />;
			case "unread":
				return <UnreadDivider unreadCount={row.unreadCount} />;
			case "message":
				return (
					<MessageItem
						message={row.message}
						status={row.status}
						isRunStart={row.isRunStart}
						onOpenMenu={handleOpenMenu}
					/>
				);
		}
	}

	return (
		<View role="list" style={styles.container} onLayout={scroll.handleLayout}>
			<FlashList
				ref={listRef}
				data={rows}
				keyExtractor={(row) => row.key}
				getItemType={(row) => (row.type === "message" ? row.message.kind : row.type)}
				renderItem={({ item }) => renderRow(item)}
				maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.15 }}
				initialScrollIndex={scroll.initialScrollIndex}
				onScroll={scroll.handleScroll}
				onStartReached={olderMessages.requestPage}
				onStartReachedThreshold={1}
				keyboardDismissMode="interactive"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			/>
			{olderMessages.isLoading && <Spinner style={styles.spinner} />}
			{!scroll.isAtLatest && (
				<ScrollToLatestButton unreadCount={conversation.unreadCount} onPress={scroll.scrollToLatest} />
			)}
			{menuMessage && (
				<MessageMenu conversation={conversation} message={menuMessage} onClose={() => setMenuMessage(undefined)} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	content: { paddingBottom: SPACING.xs },
	spinner: { position: "absolute", top: SPACING.md, alignSelf: "center" },
});
