import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { ActionSheet } from "@/components/ui/action-sheet";
import { useMessageActions } from "./message-actions";

interface MessageMenuProps {
	conversation: Conversation;
	message: Message;
	onClose(): void;
}

export function MessageMenu({ conversation, message, onClose }: MessageMenuProps): ReactNode {
	const actions = useMessageActions(conversation, message).map((action) => ({
		...action,
		isDestructive: action.color === "danger",
		onPress: () => action.onPress?.(),
	}));
	return <ActionSheet actions={actions} onClose={onClose} />;
}
