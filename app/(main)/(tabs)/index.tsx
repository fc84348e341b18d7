import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import SquarePen from "lucide-react-native/icons/square-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ChatFilterChips } from "@/components/chat-list/chat-filter-chips";
import { ChatSearch } from "@/components/chat-list/chat-search";
import { ConversationList } from "@/components/chat-list/conversation-list";
import { JunoRow } from "@/components/chat-list/juno-row";
import { NoChats } from "@/components/chat-list/no-chats";
import { UndeliverableMessages } from "@/components/chat-list/undeliverable-messages";
import { ConnectionBanner } from "@/components/connection-banner";
import { RefusedScheduledMessagesRow } from "@/components/send-later/scheduled-message-links";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useRecords } from "@/hooks/useStore";
import { CHAT_FILTERS, type ChatFilter } from "@/src/utils/chat-list";

export default function ChatsRoute(): ReactNode {
	const { t } = useTranslation();
	const conversations = useRecords(useClient().stores.conversations);
	const [filter, setFilter] = useState<ChatFilter>("all");
	const [isSearching, setIsSearching] = useState(false);

	if (isSearching) return <ChatSearch onClose={() => setIsSearching(false)} />;
	return (
		<Screen>
			<TabHeader title={t("chatList.title")}>
				<IconButton icon={Search} label={t("common.search")} onPress={() => setIsSearching(true)} />
				<IconButton
					icon={SquarePen}
					label={t("contacts.newChat")}
					variant="primary"
					onPress={() => router.navigate("/new-chat")}
				/>
			</TabHeader>
			{conversations.length > 0 && (
				<ChatFilterChips conversations={conversations} selectedFilter={filter} onSelect={setFilter} />
			)}
			<ConnectionBanner />
			<UndeliverableMessages />
			<RefusedScheduledMessagesRow />
			<ConversationList
				conversations={conversations.filter(CHAT_FILTERS[filter])}
				header={filter === "all" ? <JunoRow /> : undefined}
				emptyState={
					filter === "all" ? (
						<NoChats />
					) : (
						<EmptyState
							title={t(`chatList.emptyFilter.${filter}.title`)}
							message={t(`chatList.emptyFilter.${filter}.message`)}
						>
							<Button label={t("chatList.showAll")} variant="link" onPress={() => setFilter("all")} />
						</EmptyState>
					)
				}
			/>
		</Screen>
	);
}
