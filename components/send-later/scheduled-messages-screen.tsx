import type { ScheduledMessage } from "@tern/protocol/scheduled-messages";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionBanner } from "@/components/connection-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useScheduledMessages } from "@/hooks/useScheduledMessages";
import { updateScheduledMessage } from "@/src/actions/scheduled-messages";
import { ScheduleSheet } from "./schedule-sheet";
import { ScheduledMessageCard } from "./scheduled-message-card";

interface ScheduledMessagesScreenProps {
	/** Omitted to list the messages of every chat. */
	conversationId?: string;
}

export function ScheduledMessagesScreen({ conversationId }: ScheduledMessagesScreenProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { data: messages, error, refetch } = useScheduledMessages(conversationId);
	// The sheet keeps its own copy, so a message that is sent during the edit discards no typed text.
	const [editedMessage, setEditedMessage] = useState<ScheduledMessage>();

	function renderContent(): ReactNode {
		if (!messages) return <QueryPlaceholder error={error} onRetry={refetch} />;
		if (messages.length === 0) {
			return (
				<EmptyState
					icon={Clock}
					title={t("planning.sendLater.emptyTitle")}
					message={t("planning.sendLater.emptyMessage")}
				/>
			);
		}
		return messages.map((message) => (
			<ScheduledMessageCard key={message.id} message={message} onEdit={() => setEditedMessage(message)} />
		));
	}

	return (
		<Screen>
			<ScreenHeader title={t("planning.sendLater.listTitle")} />
			<ConnectionBanner message={t("planning.sendLater.offline")} />
			<ScrollContent>{renderContent()}</ScrollContent>
			{editedMessage && (
				<ScheduleSheet
					title={t("planning.sendLater.editTitle")}
					initialFields={editedMessage}
					onSubmit={(fields) => updateScheduledMessage(client, editedMessage.id, fields)}
					onClose={() => setEditedMessage(undefined)}
				/>
			)}
		</Screen>
	);
}
