import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { ConversationSearchScreen } from "@/components/search/conversation-search-screen";

export default function ConversationSearchRoute(): ReactNode {
	return <ConversationGate screen={ConversationSearchScreen} />;
}
