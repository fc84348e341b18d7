import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { MembersScreen } from "@/components/groups/members-screen";

export default function MembersRoute(): ReactNode {
	return <ConversationGate screen={MembersScreen} />;
}
