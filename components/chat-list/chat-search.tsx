import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchResults } from "@/components/search/search-results";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useClient } from "@/contexts/session-context";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useRecords } from "@/hooks/useStore";
import { searchConversations } from "@/src/utils/chat-list";
import { ConversationList } from "./conversation-list";
import { NoChats } from "./no-chats";

interface ChatSearchProps {
	onClose(): void;
}

/** The Chats tab while its search field covers the title. */
export function ChatSearch({ onClose }: ChatSearchProps): ReactNode {
	const { t } = useTranslation();
	const conversations = useRecords(useClient().stores.conversations);
	const [query, setQuery] = useState("");
	useHardwareBack(onClose);

	return (
		<Screen>
			<HeaderRow>
				<SearchField label={t("chatList.search")} value={query} onChangeText={setQuery} autoFocus />
				<Button label={t("common.cancel")} variant="link" size="small" onPress={onClose} />
			</HeaderRow>
			{query.trim() ? (
				<SearchResults
					query={query}
					conversations={searchConversations(conversations, query)}
					onOpenMessage={({ id, conversationId }) => router.navigate(`/chat/${conversationId}?messageId=${id}`)}
				/>
			) : (
				<ConversationList conversations={conversations} emptyState={<NoChats />} />
			)}
		</Screen>
	);
}
