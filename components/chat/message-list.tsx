import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { Conversation } from "@tern/protocol/conversations";
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { CatchUpSheet } from "@/components/assistant/catch-up";
import { SystemMessage } from "@/components/groups/system-message";
import { ChatMeetingCard } from "@/components/meeting/chat-meeting-card";
import { OverlayModal } from "@/components/ui/overlay";
import { Spinner } from "@/components/ui/spinner";
import { useClient } from "@/contexts/session-context";
import { useChatArrivals } from "@/hooks/useChatArrivals";
import { useChatHighlight } from "@/hooks/useChatHighlight";
import type { ChatJump } from "@/hooks/useChatJump";
import type { ChatMessages } from "@/hooks/useChatMessages";
import { useChatScroll, VIEWABILITY_CONFIG } from "@/hooks/useChatScroll";
import { useMarkRead } from "@/hooks/useMarkRead";
import { markConversationRead } from "@/src/actions/conversations";
import type { ChatRow } from "@/src/utils/chat-rows";
import { playHaptic } from "@/src/utils/haptics";
import { canPostMessages } from "@/src/utils/messages";
import { SPACING } from "@/theme/metrics";
import { DaySeparator, UnreadDivider } from "./chat-dividers";
import { type MenuTarget, MessageItem } from "./message-item";
import { MessageMenu } from "./message-menu";
import { ScrollToLatestButton } from "./scroll-to-latest-button";

interface MessageListProps {
	conversation: Conversation;
	rows: ChatRow[];
	history: ChatMessages;
	jump?: ChatJump;
	onJumpToLatest(): void;
}

export function MessageList({ conversation, rows, history, jump, onJumpToLatest }: MessageListProps): ReactNode {
	const client = useClient();
	const listRef = useRef<FlashListRef<ChatRow>>(null);
	const scroll = useChatScroll(listRef, rows, jump, history.isDetached);
	const highlight = useChatHighlight(listRef, rows, jump);
	const consumeArrival = useChatArrivals(conversation.lastChangeId);
	const [menuTarget, setMenuTarget] = useState<MenuTarget>();
	const [catchUpSequence, setCatchUpSequence] = useState<number>();
	const menuRow = rows.find((row) => row.key === menuTarget?.rowKey);
	useMarkRead(conversation, history.messages, scroll.viewedSequence);

	const handleOpenMenu = useCallback((target: MenuTarget) => {
		playHaptic("medium");
		Keyboard.dismiss();
		setMenuTarget(target);
	}, []);

	function handleCloseMenu(): void {
		setMenuTarget(undefined);
	}

	function handleGoToLatest(): void {
		markConversationRead(client, conversation.id);
		if (history.isDetached) onJumpToLatest();
		else scroll.scrollToLatest();
	}

	function renderRow(row: ChatRow): ReactElement {
		switch (row.type) {
			case "day":
				return <DaySeparator time={row.time} />;
			case "unread":
				return (
					<UnreadDivider
						unreadCount={row.unreadCount}
						firstSequence={row.firstSequence}
						onCatchUp={setCatchUpSequence}
					/>
				);
			case "message": {
				if (row.message.systemEvent?.type === "meeting_scheduled") {
					return (
						<>
							<SystemMessage message={row.message} />
							<ChatMeetingCard meetingId={row.message.systemEvent.meetingId} />
						</>
					);
				}
				if (row.message.kind === "system") return <SystemMessage message={row.message} />;
				const { key, type, ...bubbleProps } = row;
				return (
					<MessageItem
						{...bubbleProps}
						rowKey={key}
						canReply={canPostMessages(conversation)}
						isHighlighted={row.message.id === highlight.messageId}
						consumeArrival={consumeArrival}
						onOpenMenu={handleOpenMenu}
					/>
				);
			}
		}
	}

	return (
		<View role="list" style={[styles.container, menuRow && styles.fadedContainer]} onLayout={scroll.handleLayout}>
			<FlashList
				ref={listRef}
				data={rows}
				keyExtractor={(row) => row.key}
				getItemType={(row) => (row.type === "message" ? row.message.kind : row.type)}
				renderItem={({ item }) => renderRow(item)}
				maintainVisibleContentPosition={{
					startRenderingFromBottom: true,
					autoscrollToBottomThreshold: history.isDetached ? undefined : 0.15,
				}}
				initialScrollIndex={scroll.initialScrollIndex}
				onLoad={highlight.handleLoad}
				onScroll={scroll.handleScroll}
				viewabilityConfig={VIEWABILITY_CONFIG}
				onViewableItemsChanged={scroll.handleViewableItemsChanged}
				onStartReached={history.requestOlderPage}
				onStartReachedThreshold={1}
				onEndReached={history.requestNewerPage}
				onEndReachedThreshold={1}
				keyboardDismissMode="interactive"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			/>
			{history.isLoading && <Spinner style={styles.spinner} />}
			{scroll.isAwayFromLatest && (
				<ScrollToLatestButton unreadCount={conversation.unreadCount} onPress={handleGoToLatest} />
			)}
			{catchUpSequence !== undefined && (
				<CatchUpSheet
					conversation={conversation}
					firstUnreadSequence={catchUpSequence}
					onClose={() => setCatchUpSequence(undefined)}
				/>
			)}
			{menuTarget && menuRow?.type === "message" && (
				<OverlayModal onClose={handleCloseMenu}>
					<MessageMenu conversation={conversation} row={menuRow} target={menuTarget} onClose={handleCloseMenu} />
				</OverlayModal>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	// The menu's copy of a bubble would otherwise blend into the bubbles behind it.
	fadedContainer: { opacity: 0.25 },
	content: { paddingBottom: SPACING.xs },
	spinner: { position: "absolute", top: SPACING.md, alignSelf: "center" },
});
