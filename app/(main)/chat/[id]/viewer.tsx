import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { ViewerScreen } from "@/components/media/viewer-screen";

export default function ViewerRoute(): ReactNode {
	return <ConversationGate screen={ViewerScreen} />;
}
