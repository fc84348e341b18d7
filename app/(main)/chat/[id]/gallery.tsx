import type { ReactNode } from "react";
import { ConversationGate } from "@/components/chat/conversation-gate";
import { GalleryScreen } from "@/components/media/gallery-screen";

export default function GalleryRoute(): ReactNode {
	return <ConversationGate screen={GalleryScreen} />;
}
