import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DecryptedContent } from "@/components/assistant/decrypted-content";
import { ThreadRow } from "@/components/assistant/thread-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { getThreadsQuery } from "@/src/api/assistant-queries";

export default function JunoTopicsRoute(): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const threadsQuery = useQuery(getThreadsQuery(useClient()));
	return (
		<Screen>
			<ScreenHeader title={t("assistant.topics.title")} />
			<DecryptedContent query={threadsQuery}>
				{(threads) => (
					<FlashList
						data={threads}
						keyExtractor={({ id }) => id}
						// The key stops a recycled row from keeping another thread's open menu.
						renderItem={({ item }) => <ThreadRow key={item.id} thread={item} />}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={{ paddingBottom: insets.bottom }}
						ListEmptyComponent={
							<EmptyState
								icon={MessageCircle}
								title={t("assistant.topics.emptyTitle")}
								message={t("assistant.topics.empty")}
							/>
						}
					/>
				)}
			</DecryptedContent>
		</Screen>
	);
}
