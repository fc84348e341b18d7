import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChatScreen } from "@/components/chat/chat-screen";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { useConversationNotifications } from "@/hooks/useConversationNotifications";
import { useVoiceInterruption } from "@/hooks/useVoiceInterruption";

export default function ChatRoute(): ReactNode {
	useConversationNotifications(useLocalSearchParams<{ id: string }>().id);
	useVoiceInterruption();
	return <ConversationGate screen={ChatScreen} />;
}
