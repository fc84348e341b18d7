import { useQuery } from "@tanstack/react-query";
import type { TaskSource } from "@tern/protocol/tasks";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { getMeetingQuery } from "@/src/api/meeting-queries";
import { getMessageQuery } from "@/src/api/message-queries";
import { getConversationTitle } from "@/src/utils/names";

function MessageSourceRow({ conversationId, messageId }: Extract<TaskSource, { type: "message" }>): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const conversation = useRecord(client.stores.conversations, conversationId);
	const { data } = useQuery(getMessageQuery(client, conversationId, messageId));
	const title = t("planning.task.fromMessage");

	if (!conversation || data?.messages.every(({ deleted }) => deleted))
		return <ListRow icon={MessageCircle} title={title} subtitle={t("planning.task.messageGone")} />;
	return (
		<ListRow
			icon={MessageCircle}
			title={title}
			value={getConversationTitle(conversation)}
			hasChevron
			onPress={() => router.navigate(`/chat/${conversationId}?messageId=${messageId}`)}
		/>
	);
}

function MeetingSourceRow({ meetingId }: Extract<TaskSource, { type: "meeting" }>): ReactNode {
	const { t } = useTranslation();
	const { data: meeting } = useQuery(getMeetingQuery(useClient(), meetingId));
	return (
		<ListRow
			icon={Video}
			title={t("planning.task.fromMeeting")}
			value={meeting?.title}
			hasChevron
			onPress={() => router.navigate(`/meeting/${meetingId}`)}
		/>
	);
}

interface TaskSourceRowProps {
	source: TaskSource;
}

/** Links a task back to the message or meeting that it was made from. */
export function TaskSourceRow({ source }: TaskSourceRowProps): ReactNode {
	return <Card>{source.type === "message" ? <MessageSourceRow {...source} /> : <MeetingSourceRow {...source} />}</Card>;
}
