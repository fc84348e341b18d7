import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { usePinnedMessages } from "@/hooks/usePinnedMessages";

interface PinnedMessagesRowProps {
	conversationId: string;
}

/** The info screen's link to the pinned list. */
export function PinnedMessagesRow({ conversationId }: PinnedMessagesRowProps): ReactNode {
	const { t } = useTranslation();
	const { messages } = usePinnedMessages(conversationId);
	return (
		<ListRow
			icon={Pin}
			title={t("chat.pins.title")}
			value={messages.length > 0 ? String(messages.length) : undefined}
			hasChevron
			onPress={() => router.navigate(`/chat/${conversationId}/pinned`)}
		/>
	);
}
