import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { MessageTaskScreen } from "@/components/planner/message-task-screen";

export default function MessageTaskRoute(): ReactNode {
	return <ConversationGate screen={MessageTaskScreen} />;
}
