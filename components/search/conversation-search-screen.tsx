import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { BackButton } from "@/components/ui/back-button";
import { EmptyState } from "@/components/ui/empty-state";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { getConversationTitle } from "@/src/utils/names";
import { SearchResults } from "./search-results";

export function ConversationSearchScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const [query, setQuery] = useState("");
	return (
		<Screen>
			<HeaderRow>
				<BackButton />
				<SearchField label={t("search.inChat")} value={query} onChangeText={setQuery} autoFocus />
			</HeaderRow>
			{query.trim() ? (
				<SearchResults
					query={query}
					conversationId={conversation.id}
					onOpenMessage={({ id }) => router.dismissTo(`/chat/${conversation.id}?messageId=${id}`)}
				/>
			) : (
				<KeyboardInsetView>
					<EmptyState icon={Search} title={getConversationTitle(conversation)} message={t("search.inChatHint")} />
				</KeyboardInsetView>
			)}
		</Screen>
	);
}
