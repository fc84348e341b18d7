import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { NewPollScreen } from "@/components/polls/new-poll-screen";

export default function NewPollRoute(): ReactNode {
	return <ConversationGate screen={NewPollScreen} />;
}
