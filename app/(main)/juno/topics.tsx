import { FlashList } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DecryptedContent } from "@/components/assistant/decrypted-content";
import { ThreadRow } from "@/components/assistant/thread-row";
import { ConnectionBanner } from "@/components/connection-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useThreads } from "@/hooks/useAssistantHistory";

export default function JunoTopicsRoute(): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const threadsQuery = useThreads("all");
	return (
		<Screen>
			<ScreenHeader title={t("assistant.topics.title")} />
			<ConnectionBanner message={t("assistant.offline")} />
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
