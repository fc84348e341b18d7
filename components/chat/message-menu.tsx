import type { Message } from "@tern/protocol/messages";
import Copy from "lucide-react-native/icons/copy";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import { useClient } from "@/contexts/session-context";
import { deleteUnsentMessage, retryUnsentMessage } from "@/src/actions/messages";
import { copyText } from "@/src/utils/clipboard";
import { isUnsentMessage } from "@/src/utils/messages";

interface MessageMenuProps {
	message: Message;
	onClose(): void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const actions: MenuAction[] = [{ label: t("common.copy"), icon: Copy, onPress: () => copyText(message.body ?? "") }];
	if (message.status === "failed") {
		actions.push({
			label: t("common.tryAgain"),
			icon: RotateCw,
			onPress: () => retryUnsentMessage(client, message.clientId),
		});
	}
	if (isUnsentMessage(message)) {
		actions.push({
			label: t("common.delete"),
			icon: Trash,
			isDestructive: true,
			onPress: () => deleteUnsentMessage(client, message.clientId),
		});
	}
	return <ActionSheet actions={actions} onClose={onClose} />;
}
