import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { InviteLinkScreen } from "@/components/groups/invite-link-screen";

export default function InviteLinkRoute(): ReactNode {
	return <ConversationGate screen={InviteLinkScreen} />;
}
