import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { ChatMeetingScreen } from "@/components/meeting/chat-meeting-screen";

export default function ChatMeetingRoute(): ReactNode {
	return <ConversationGate screen={ChatMeetingScreen} />;
}
