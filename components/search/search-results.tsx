import { FlashList } from "@shopify/flash-list";
import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useMessageSearch } from "@/hooks/useMessageSearch";
import { formatUsername, getConversationTitle } from "@/src/utils/names";
import { SIZE, SPACING } from "@/theme/metrics";
import { MessageResultRow } from "./message-result-row";

type ResultRow =
	| { type: "heading"; id: "chats" | "messages" }
	| { type: "chat"; id: string; conversation: Conversation }
	| { type: "message"; id: string; message: Message };

interface SearchResultsProps {
	query: string;
	/** Limits the search to one chat. */
	conversationId?: string;
	/** Chats whose names match, listed above the messages. */
	conversations?: Conversation[];
	onOpenMessage(message: Message): void;
}

function createSection(id: "chats" | "messages", rows: ResultRow[]): ResultRow[] {
	return rows.length > 0 ? [{ type: "heading", id }, ...rows] : [];
}

export function SearchResults({
	query,
	conversationId,
	conversations = [],
	onOpenMessage,
}: SearchResultsProps): ReactNode {
	const { t } = useTranslation();
	const { messages, terms, isLoading, isFromCache, error, loadMore, retrySearch } = useMessageSearch(
		query,
		conversationId,
	);
	const paddingBottom = useSafeAreaInsets().bottom + SIZE.tabBarClearance;
	const isSingleChat = conversationId !== undefined;
	const chatRows = conversations.map(
		(conversation): ResultRow => ({ type: "chat", id: conversation.id, conversation }),
	);
	const messageRows = messages.map((message): ResultRow => ({ type: "message", id: message.id, message }));
	const rows = isSingleChat
		? messageRows
		: [...createSection("chats", chatRows), ...createSection("messages", messageRows)];

	function handleMessagePress(message: Message): void {
		Keyboard.dismiss();
		onOpenMessage(message);
	}

	function renderRow(row: ResultRow): ReactElement {
		switch (row.type) {
			case "heading":
				return (
					<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.heading}>
						{t(`search.sections.${row.id}`)}
					</Text>
				);
			case "chat":
				return (
					<ListRow
						leading={<ConversationAvatar conversation={row.conversation} size={40} />}
						title={getConversationTitle(row.conversation)}
						subtitle={row.conversation.peer ? formatUsername(row.conversation.peer) : undefined}
						onPress={() => router.navigate(`/chat/${row.id}`)}
					/>
				);
			case "message":
				return (
					<MessageResultRow
						message={row.message}
						terms={terms}
						isSingleChat={isSingleChat}
						onPress={handleMessagePress}
					/>
				);
		}
	}

	return (
		<>
			{isFromCache && (
				<Banner variant="warning" icon={CloudOff} style={styles.banner}>
					{t("search.offline")}
				</Banner>
			)}
			{rows.length === 0 && !isLoading && !error ? (
				<KeyboardInsetView>
					<EmptyState icon={SearchX} title={t("chatList.noResultsTitle")} message={t("chatList.noResultsMessage")} />
				</KeyboardInsetView>
			) : (
				<FlashList
					data={rows}
					keyExtractor={({ id }) => id}
					getItemType={({ type }) => type}
					renderItem={({ item }) => renderRow(item)}
					ListFooterComponent={
						isLoading ? <Spinner style={styles.spinner} /> : error && <ErrorState error={error} onRetry={retrySearch} />
					}
					onEndReached={loadMore}
					maintainVisibleContentPosition={{ disabled: true }}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					contentContainerStyle={{ paddingBottom }}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	banner: { marginHorizontal: SPACING.xl, marginBottom: SPACING.xs },
	heading: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
	spinner: { padding: SPACING.xxxl },
});
