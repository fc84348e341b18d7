import type { Conversation } from "@tern/protocol/conversations";
import { useLocalSearchParams } from "expo-router";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { EMPTY_SHARD, MessageShardContext } from "@/contexts/chat-context";
import { useMessage } from "@/hooks/useMessage";
import { useMessageShard } from "@/hooks/useMessageShard";
import { canCreateTask, createTaskDraft, type TaskDraft } from "@/src/utils/message-tasks";
import { TaskEditor } from "./task-editor";

interface MessageTaskScreenProps {
	conversation: Conversation;
}

function MessageTaskEditor({ conversation }: MessageTaskScreenProps): ReactNode {
	const { t } = useTranslation();
	const { messageId } = useLocalSearchParams<{ messageId?: string }>();
	const { message, isLoading } = useMessage(conversation.id, messageId);
	// The editor keeps its first draft, so a later deletion of the message discards no typed text.
	const [draft, setDraft] = useState<TaskDraft>();
	if (!draft && message && canCreateTask(message)) setDraft(createTaskDraft(message));

	if (draft) return <TaskEditor draft={draft} />;
	return (
		<Screen>
			<ScreenHeader title={t("planner.newTask")} />
			{isLoading ? (
				<SkeletonRows />
			) : (
				<EmptyState icon={MessageCircleOff} title={t("common.errorTitle")} message={t("planning.task.messageGone")} />
			)}
		</Screen>
	);
}

/** A new task, filled in from the message in the route's `messageId`. */
export function MessageTaskScreen({ conversation }: MessageTaskScreenProps): ReactNode {
	const shard = useMessageShard(conversation.id);
	return (
		<MessageShardContext value={shard ?? EMPTY_SHARD}>
			<MessageTaskEditor conversation={conversation} />
		</MessageShardContext>
	);
}
