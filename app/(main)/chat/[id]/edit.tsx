import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { EditGroupScreen } from "@/components/groups/edit-group-screen";

export default function EditGroupRoute(): ReactNode {
	return <ConversationGate screen={EditGroupScreen} />;
}
