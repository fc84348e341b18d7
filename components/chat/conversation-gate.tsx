import { useQuery } from "@tanstack/react-query";
import type { Conversation } from "@tern/protocol/conversations";
import { useLocalSearchParams } from "expo-router";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { loadConversation } from "@/src/actions/conversations";

interface ConversationGateProps {
	screen: ComponentType<{ conversation: Conversation }>;
}

/** Renders `screen` for the conversation in the route's `id`, or says that it is unavailable. */
export function ConversationGate({ screen: ConversationScreen }: ConversationGateProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { id } = useLocalSearchParams<{ id: string }>();
	const conversation = useRecord(client.stores.conversations, id);
	// A notification or a link can name a conversation that the chat list does not have yet.
	const lookup = useQuery({
		queryKey: ["conversation-lookup", id],
		queryFn: () => loadConversation(client, id),
		enabled: !conversation,
		gcTime: 0,
	});

	if (conversation) return <ConversationScreen key={id} conversation={conversation} />;
	return (
		<Screen>
			<ScreenHeader />
			{lookup.data !== false ? (
				<QueryPlaceholder error={lookup.error} onRetry={lookup.refetch} />
			) : (
				<EmptyState icon={MessageCircleOff} title={t("chat.unavailableTitle")} message={t("chat.unavailableMessage")} />
			)}
		</Screen>
	);
}
