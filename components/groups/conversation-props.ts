import type { Conversation } from "@tern/protocol/conversations";

export interface ConversationProps {
	conversation: Conversation;
}
