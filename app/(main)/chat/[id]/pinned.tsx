import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { PinnedMessagesScreen } from "@/components/pins/pinned-messages-screen";

export default function PinnedMessagesRoute(): ReactNode {
	return <ConversationGate screen={PinnedMessagesScreen} />;
}
