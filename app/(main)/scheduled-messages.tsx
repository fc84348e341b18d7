import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScheduledMessagesScreen } from "@/components/send-later/scheduled-messages-screen";

export default function ScheduledMessagesRoute(): ReactNode {
	const { conversationId } = useLocalSearchParams<{ conversationId?: string }>();
	return <ScheduledMessagesScreen conversationId={conversationId} />;
}
