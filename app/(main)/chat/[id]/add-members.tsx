import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { AddMembersScreen } from "@/components/groups/add-members-screen";

export default function AddMembersRoute(): ReactNode {
	return <ConversationGate screen={AddMembersScreen} />;
}
