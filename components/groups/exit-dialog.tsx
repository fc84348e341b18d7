import type { ConversationType } from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useClient } from "@/contexts/session-context";
import { deleteConversation, leaveConversation } from "@/src/actions/conversations";
import { getConversationTitle } from "@/src/utils/names";
import type { ConversationProps } from "./conversation-props";

export type ExitKind = "deleteChat" | "leaveGroup" | "leaveChannel" | "deleteGroup" | "deleteChannel";

/** How the user removes a conversation from their own list, by its type. */
export const PERSONAL_EXIT_KINDS = {
	direct: "deleteChat",
	group: "leaveGroup",
	channel: "leaveChannel",
} satisfies Record<ConversationType, ExitKind>;

interface ExitDialogProps extends ConversationProps {
	kind: ExitKind;
	onExited?(): void;
	onClose(): void;
}

/** Confirms leaving or deleting a conversation. */
export function ExitDialog({ conversation, kind, onExited, onClose }: ExitDialogProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isLeaving = kind === "leaveGroup" || kind === "leaveChannel";

	async function handleConfirm(): Promise<void> {
		if (isLeaving) await leaveConversation(client, conversation.id);
		else await deleteConversation(client, conversation.id);
		onExited?.();
	}

	return (
		<ConfirmDialog
			title={t(`groups.exit.${kind}.title`, { title: getConversationTitle(conversation) })}
			message={t(
				isLeaving && conversation.role === "owner" ? `groups.exit.${kind}.ownerMessage` : `groups.exit.${kind}.message`,
			)}
			confirmLabel={t(`groups.exit.${kind}.label`)}
			isDestructive
			onConfirm={handleConfirm}
			onClose={onClose}
		/>
	);
}
