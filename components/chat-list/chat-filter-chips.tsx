import type { Conversation } from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { CHAT_FILTERS, type ChatFilter } from "@/src/utils/chat-list";

const FILTER_ORDER: ChatFilter[] = ["all", "unread", "groups", "channels"];

interface ChatFilterChipsProps {
	conversations: readonly Conversation[];
	selectedFilter: ChatFilter;
	onSelect(filter: ChatFilter): void;
}

export function ChatFilterChips({ conversations, selectedFilter, onSelect }: ChatFilterChipsProps): ReactNode {
	const { t } = useTranslation();
	const unreadChatCount = conversations.filter(CHAT_FILTERS.unread).length;
	return (
		<ChipGroup>
			{FILTER_ORDER.map((filter) => (
				<Chip
					key={filter}
					label={t(`chatList.filters.${filter}`)}
					count={filter === "unread" ? unreadChatCount : 0}
					isSelected={filter === selectedFilter}
					onPress={() => onSelect(filter)}
				/>
			))}
		</ChipGroup>
	);
}
