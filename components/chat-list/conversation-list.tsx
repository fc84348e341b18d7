import { FlashList } from "@shopify/flash-list";
import type { Conversation } from "@tern/protocol/conversations";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ExitDialog, PERSONAL_EXIT_KINDS } from "@/components/groups/exit-dialog";
import { ActionSheet } from "@/components/ui/action-sheet";
import { useClient } from "@/contexts/session-context";
import { useRecord, useRecords } from "@/hooks/useStore";
import { buildChatList } from "@/src/utils/chat-list";
import { playHaptic } from "@/src/utils/haptics";
import { getConversationTitle } from "@/src/utils/names";
import { SIZE } from "@/theme/metrics";
import { listConversationActions } from "./conversation-actions";
import { ConversationRow } from "./conversation-row";

interface ConversationListProps {
	conversations: readonly Conversation[];
	header?: ReactElement;
	/** Fills the space under the header when there are no conversations. */
	emptyState: ReactNode;
}

export function ConversationList({ conversations, header, emptyState }: ConversationListProps): ReactNode {
	const client = useClient();
	const outboxItems = useRecords(client.stores.outbox);
	const [menuConversationId, setMenuConversationId] = useState<string>();
	const menuConversation = useRecord(client.stores.conversations, menuConversationId);
	const [exitConversationId, setExitConversationId] = useState<string>();
	const exitConversation = useRecord(client.stores.conversations, exitConversationId);
	const paddingBottom = useSafeAreaInsets().bottom + SIZE.tabBarClearance;

	const handleOpenMenu = useCallback((conversationId: string) => {
		playHaptic("medium");
		setMenuConversationId(conversationId);
	}, []);

	if (conversations.length === 0) {
		return (
			<ScrollView keyboardDismissMode="on-drag" contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
				{header}
				{emptyState}
			</ScrollView>
		);
	}
	return (
		<>
			<FlashList
				data={buildChatList(conversations, outboxItems)}
				keyExtractor={({ conversation }) => conversation.id}
				renderItem={({ item }) => (
					<ConversationRow {...item} onOpenMenu={handleOpenMenu} onRequestExit={setExitConversationId} />
				)}
				ListHeaderComponent={header}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				contentContainerStyle={{ paddingBottom }}
			/>
			{menuConversation && (
				<ActionSheet
					title={getConversationTitle(menuConversation)}
					actions={listConversationActions(client, menuConversation, setExitConversationId)}
					onClose={() => setMenuConversationId(undefined)}
				/>
			)}
			{exitConversation && (
				<ExitDialog
					conversation={exitConversation}
					kind={PERSONAL_EXIT_KINDS[exitConversation.type]}
					onClose={() => setExitConversationId(undefined)}
				/>
			)}
		</>
	);
}
