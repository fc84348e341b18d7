import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useClient } from "@/contexts/session-context";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useRecords } from "@/hooks/useStore";
import { searchConversations } from "@/src/utils/chat-list";
import { ConversationList } from "./conversation-list";

const SEARCH_DELAY_MS = 120;

interface ChatSearchProps {
	onClose(): void;
}

/** The Chats tab while its search field covers the title. */
export function ChatSearch({ onClose }: ChatSearchProps): ReactNode {
	const { t } = useTranslation();
	const conversations = useRecords(useClient().stores.conversations);
	const [query, setQuery] = useState("");
	const [debouncedQuery] = useDebounce(query, SEARCH_DELAY_MS);
	useHardwareBack(onClose);

	return (
		<Screen>
			<HeaderRow>
				<SearchField label={t("chatList.search")} value={query} onChangeText={setQuery} autoFocus />
				<Button label={t("common.cancel")} variant="link" size="small" onPress={onClose} />
			</HeaderRow>
			<ConversationList
				conversations={searchConversations(conversations, debouncedQuery)}
				emptyState={
					<EmptyState icon={SearchX} title={t("chatList.noResultsTitle")} message={t("chatList.noResultsMessage")} />
				}
			/>
		</Screen>
	);
}
