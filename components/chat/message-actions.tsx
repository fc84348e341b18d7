import type { Conversation } from "@tern/protocol/conversations";
import { convertToUnicodeText } from "@tern/protocol/emoji";
import {
	canClosePoll,
	canDeleteForEveryone,
	canEditMessage,
	canForwardMessage,
	canPinMessages,
} from "@tern/protocol/message-rules";
import type { Message } from "@tern/protocol/messages";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import Forward from "lucide-react-native/icons/forward";
import Info from "lucide-react-native/icons/info";
import MessageCircleX from "lucide-react-native/icons/message-circle-x";
import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Reply from "lucide-react-native/icons/reply";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { AskJunoSheet } from "@/components/assistant/ask-juno-sheet";
import { ReportSheet } from "@/components/reports/report-sheet";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { IconComponent } from "@/components/ui/icon";
import { SetComposerTargetContext } from "@/contexts/chat-context";
import { useClient } from "@/contexts/session-context";
import {
	closePoll,
	deleteMessageForEveryone,
	deleteMessageForMe,
	setMessagePinned,
} from "@/src/actions/message-changes";
import { deleteUnsentMessage, retryUnsentMessage } from "@/src/actions/messages";
import { getServerTimeMs } from "@/src/stores/message-expiry";
import { copyText } from "@/src/utils/clipboard";
import { canPostMessages, canRetrySend, isActionableMessage, isUnsentMessage } from "@/src/utils/messages";
import { showErrorToast } from "@/src/utils/toast";
import { ForwardSheet } from "./forward-sheet";
import { MessageInfoSheet } from "./message-info-sheet";
import { usePlanningActions } from "./planning-actions";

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
export function useMessageActions(conversation: Conversation, message: Message): MessageAction[] {
	const { t } = useTranslation();
	const client = useClient();
	const setComposerTarget = use(SetComposerTargetContext);
	const [nowMs] = useState(() => getServerTimeMs(client.stores));
	const actor = { userId: client.userId, role: conversation.role, conversationType: conversation.type, nowMs };
	const isActionable = isActionableMessage(message);
	const canPost = canPostMessages(conversation);
	const planningActions = usePlanningActions(message);

	function createConfirmation(
		name: "closePoll" | "deleteForMe" | "deleteForEveryone",
		onConfirm: () => Promise<void>,
	): Pick<MessageAction, "label" | "renderOverlay"> {
		return {
			label: t(`chat.${name}.label`),
			renderOverlay: (onClose) => (
				<ConfirmDialog
					title={t(`chat.${name}.title`)}
					message={t(`chat.${name}.message`)}
					confirmLabel={t(`chat.${name}.label`)}
					isDestructive
					onConfirm={() => void onConfirm().catch(showErrorToast)}
					onClose={onClose}
				/>
			),
		};
	}

	const actions: MessageAction[] = [
		{
			label: t("common.tryAgain"),
			icon: RotateCw,
			isAvailable: canRetrySend(client.stores.outbox.get(message.clientId)),
			onPress: () => retryUnsentMessage(client, message.clientId),
		},
		{
			label: t("chat.reply"),
			icon: Reply,
			isAvailable: isActionable && canPost,
			onPress: () => setComposerTarget({ mode: "reply", messageId: message.id }),
		},
		{
			label: t("chat.forward.label"),
			icon: Forward,
			isAvailable: isActionable && canForwardMessage(message),
			renderOverlay: (onClose) => <ForwardSheet message={message} onClose={onClose} />,
		},
		{
			label: t(message.pinned ? "chat.pins.unpin" : "chat.pins.pin"),
			icon: message.pinned ? PinOff : Pin,
			isAvailable: isActionable && !conversation.isPeerBlocked && canPinMessages(actor),
			onPress: () => setMessagePinned(client, message.id, !message.pinned).catch(showErrorToast),
		},
		{
			label: t("common.copy"),
			icon: Copy,
			isAvailable: Boolean(message.body),
			onPress: () => copyText(convertToUnicodeText(message.body ?? "")),
		},
		{
			label: t("chat.edit"),
			icon: Pencil,
			isAvailable: isActionable && canPost && canEditMessage(actor, message),
			onPress: () => setComposerTarget({ mode: "edit", messageId: message.id, expiresAt: message.expiresAt }),
		},
		{
			...createConfirmation("closePoll", () => closePoll(client, message.id)),
			icon: CircleStop,
			isAvailable:
				isActionable && !conversation.isPeerBlocked && message.poll?.closed === false && canClosePoll(actor, message),
		},
		{
			label: t("assistant.ask.title"),
			icon: Sparkles,
			color: "accent",
			isAvailable: isActionable && Boolean(message.body || message.poll),
			renderOverlay: (onClose) => <AskJunoSheet conversation={conversation} messageId={message.id} onClose={onClose} />,
		},
		...planningActions,
		{
			label: t("chat.info.label"),
			icon: Info,
			isAvailable: isActionable,
			renderOverlay: (onClose) => <MessageInfoSheet message={message} onClose={onClose} />,
		},
		{
			label: t("safety.report.label"),
			icon: Flag,
			color: "danger",
			isAvailable: isActionable && message.senderId !== client.userId,
			renderOverlay: (onClose) => (
				<ReportSheet
					target={{ targetType: "message", messageId: message.id }}
					senderId={conversation.type === "channel" ? undefined : message.senderId}
					onClose={onClose}
				/>
			),
		},
		{
			label: t("common.delete"),
			icon: Trash,
			color: "danger",
			isAvailable: isUnsentMessage(message),
			onPress: () => deleteUnsentMessage(client, message.clientId),
		},
		{
			...createConfirmation("deleteForMe", () => deleteMessageForMe(client, message)),
			icon: Trash,
			color: "danger",
			isAvailable: !isUnsentMessage(message),
		},
		{
			...createConfirmation("deleteForEveryone", () => deleteMessageForEveryone(client, message.id)),
			icon: MessageCircleX,
			color: "danger",
			isAvailable: isActionable && canDeleteForEveryone(actor, message),
		},
	];
	return actions.filter((action) => action.isAvailable);
}
