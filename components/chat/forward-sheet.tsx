import { FlashList } from "@shopify/flash-list";
import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { xor } from "es-toolkit/array/xor";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { HeaderRow } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useRecords } from "@/hooks/useStore";
import { forwardMessage } from "@/src/actions/messages";
import { buildChatList, searchConversations } from "@/src/utils/chat-list";
import { canPostMessages } from "@/src/utils/messages";
import { getConversationTitle } from "@/src/utils/names";
import { showToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";
import { SelectionMark } from "./selection-mark";

interface ForwardSheetProps {
	message: Message;
	onClose(): void;
}

export function ForwardSheet({ message, onClose }: ForwardSheetProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [query, setQuery] = useState("");
	const [selectedIds, setSelectedIds] = useState<string[]>([]);
	const conversations = useRecords(client.stores.conversations).filter(canPostMessages);
	const entries = buildChatList(searchConversations(conversations, query), []);

	const forward = useAction(async () => {
		await Promise.all(selectedIds.map((conversationId) => forwardMessage(client, conversationId, message)));
		onClose();
		showToast(t("chat.forward.done", { count: selectedIds.length }));
	});

	function renderConversation(conversation: Conversation): ReactElement {
		const isSelected = selectedIds.includes(conversation.id);
		return (
			<ListRow
				role="checkbox"
				aria-checked={isSelected}
				title={getConversationTitle(conversation)}
				leading={<ConversationAvatar conversation={conversation} size={36} />}
				trailing={<SelectionMark isSelected={isSelected} />}
				onPress={() => setSelectedIds(xor(selectedIds, [conversation.id]))}
			/>
		);
	}

	return (
		<Sheet title={t("chat.forward.title")} onClose={onClose}>
			<HeaderRow>
				<SearchField label={t("common.search")} value={query} onChangeText={setQuery} />
			</HeaderRow>
			<View style={styles.list}>
				<FlashList
					data={entries}
					keyExtractor={({ conversation }) => conversation.id}
					renderItem={({ item }) => renderConversation(item.conversation)}
					maintainVisibleContentPosition={{ disabled: true }}
					keyboardShouldPersistTaps="handled"
					ListEmptyComponent={
						<Text color="textSecondary" isCentered style={styles.emptyText}>
							{t("chat.forward.noMatches")}
						</Text>
					}
				/>
			</View>
			<Button
				label={t("chat.forward.submit", { count: selectedIds.length })}
				disabled={selectedIds.length === 0}
				isBusy={forward.isPending}
				onPress={forward.run}
				style={styles.button}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	list: { height: 360, flexShrink: 1 },
	emptyText: { padding: SPACING.xxxl },
	button: { marginHorizontal: SPACING.xl, marginTop: SPACING.lg },
});
