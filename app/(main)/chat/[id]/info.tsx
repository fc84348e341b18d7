import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { ChatInfoScreen } from "@/components/chat-info/chat-info-screen";

export default function ChatInfoRoute(): ReactNode {
	return <ConversationGate screen={ChatInfoScreen} />;
}
