import type { ReactNode } from "react";
import { ChatScreen } from "@/components/chat/chat-screen";
import { ConversationGate } from "@/components/chat/conversation-gate";

export default function ChatRoute(): ReactNode {
	return <ConversationGate screen={ChatScreen} />;
}
