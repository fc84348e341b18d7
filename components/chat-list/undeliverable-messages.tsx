import CircleAlert from "lucide-react-native/icons/circle-alert";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { useRecords } from "@/hooks/useStore";
import { deleteUnsentMessage } from "@/src/actions/messages";
import { copyText } from "@/src/utils/clipboard";
import { getMessagePreview } from "@/src/utils/message-preview";
import { getUnsentMessage } from "@/src/utils/messages";

/** Unsent messages whose chat is gone, so that the user can still copy or delete them. */
export function UndeliverableMessages(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const conversations = useRecords(client.stores.conversations);
	const messages = useRecords(client.stores.outbox)
		.filter(
			({ status, payload }) => status === "failed" && !conversations.some(({ id }) => id === payload.conversationId),
		)
		.map((item) => getUnsentMessage(item, client.userId));
	const [message] = messages;
	const [isOpen, setIsOpen] = useState(false);

	if (!message) return null;
	const { body, clientId } = message;
	const title = t("groups.undeliverable", { count: messages.length });
	const actions: MenuAction[] = [
		...(body ? [{ label: t("common.copy"), icon: Copy, onPress: () => copyText(body) }] : []),
		{
			label: t("common.delete"),
			icon: Trash,
			isDestructive: true,
			onPress: () => deleteUnsentMessage(client, clientId),
		},
	];
	return (
		<>
			<ListRow
				icon={CircleAlert}
				color="danger"
				title={title}
				subtitle={t("groups.undeliverableReason")}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ActionSheet
					title={title}
					message={getMessagePreview(message)}
					actions={actions}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
