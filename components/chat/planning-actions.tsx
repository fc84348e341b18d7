import type { Message } from "@tern/protocol/messages";
import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Captions from "lucide-react-native/icons/captions";
import Languages from "lucide-react-native/icons/languages";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { AssistantAccessPrompt } from "@/components/assistant/assistant-access-prompt";
import { ReminderSheet } from "@/components/planner/reminder-sheet";
import { AnnotationStoreContext } from "@/contexts/annotation-context";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { annotateMessage } from "@/src/actions/message-annotations";
import { getAnnotationKey, getAnnotationKind } from "@/src/stores/annotation-store";
import { canCreateTask } from "@/src/utils/message-tasks";
import { isActionableMessage } from "@/src/utils/messages";
import type { MessageAction } from "./message-actions";

/** The rows of a message's menu that take it to Juno or to the planner. */
export function usePlanningActions(message: Message): MessageAction[] {
	const { t } = useTranslation();
	const client = useClient();
	const store = use(AnnotationStoreContext);
	const annotation = useRecord(store.annotations, getAnnotationKey(message));
	const annotationKind = getAnnotationKind(message);
	const canAnnotate = isActionableMessage(message) && !annotation;

	function renderAnnotationPrompt(onClose: () => void): ReactNode {
		function handleResult(isAllowed: boolean): void {
			onClose();
			if (isAllowed) void annotateMessage(client, store, message);
		}
		return <AssistantAccessPrompt onResult={handleResult} />;
	}

	return [
		{
			label: t(`planning.annotations.${annotationKind}.action`),
			icon: annotationKind === "transcript" ? Captions : Languages,
			isAvailable: canAnnotate && (annotationKind === "transcript" || Boolean(message.body)),
			renderOverlay: renderAnnotationPrompt,
		},
		{
			label: t("planning.task.add"),
			icon: CalendarPlus,
			isAvailable: canCreateTask(message),
			onPress: () => router.navigate(`/chat/${message.conversationId}/new-task?messageId=${message.id}`),
		},
		{
			label: t("planning.reminder.label"),
			icon: AlarmClock,
			isAvailable: canCreateTask(message),
			renderOverlay: (onClose) => <ReminderSheet message={message} onClose={onClose} />,
		},
	];
}
