import type { Conversation } from "@tern/protocol/conversations";
import { useLocalSearchParams } from "expo-router";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { useClient } from "@/contexts/session-context";
import { useRecord, useStoreValue } from "@/hooks/useStore";

interface ConversationGateProps {
	screen: ComponentType<{ conversation: Conversation }>;
}

/** Renders `screen` for the conversation in the route's `id`, or says that it is unavailable. */
export function ConversationGate({ screen: ConversationScreen }: ConversationGateProps): ReactNode {
	const { t } = useTranslation();
	const { stores } = useClient();
	const { id } = useLocalSearchParams<{ id: string }>();
	const conversation = useRecord(stores.conversations, id);
	const isConnecting = useStoreValue(stores.connectionStatus) === "connecting";

	if (conversation) return <ConversationScreen key={id} conversation={conversation} />;
	return (
		<Screen>
			<ScreenHeader />
			{isConnecting ? (
				<SkeletonRows />
			) : (
				<EmptyState icon={MessageCircleOff} title={t("chat.unavailableTitle")} message={t("chat.unavailableMessage")} />
			)}
		</Screen>
	);
}
