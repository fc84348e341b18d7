import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconComponent } from "@/components/ui/icon";
import { useClient } from "@/contexts/session-context";
import { deleteUnsentMessage, retryUnsentMessage } from "@/src/actions/messages";
import { copyText } from "@/src/utils/clipboard";
import { isUnsentMessage } from "@/src/utils/messages";

export interface MessageAction {
	label: string;
	icon: IconComponent;
	/** `danger` actions are listed last, under a separator. */
	color?: "accent" | "danger";
	isAvailable: boolean;
	/** Runs after the menu closes. */
	onPress?(): void;
	/** A sheet or dialog that replaces the menu. */
	renderOverlay?(onClose: () => void): ReactNode;
}

/** The rows of a message's long-press menu. */
export function useMessageActions(_conversation: Conversation, message: Message): MessageAction[] {
	const { t } = useTranslation();
	const client = useClient();
	const actions: MessageAction[] = [
		{
			label: t("common.tryAgain"),
			icon: RotateCw,
			isAvailable: message.status === "failed",
			onPress: () => retryUnsentMessage(client, message.clientId),
		},
		{
			label: t("common.copy"),
			icon: Copy,
			isAvailable: Boolean(message.body),
			onPress: () => copyText(message.body ?? ""),
		},
		{
			label: t("common.delete"),
			icon: Trash,
			color: "danger",
			isAvailable: isUnsentMessage(message),
			onPress: () => deleteUnsentMessage(client, message.clientId),
		},
	];
	return actions.filter((action) => action.isAvailable);
}
