import type { Conversation } from "@tern/protocol/conversations";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { Screen } from "@/components/ui/screen";
import { useMessageShard } from "@/hooks/useMessageShard";
import { ChatHeader } from "./chat-header";
import { ChatHistory } from "./chat-history";
import { Composer } from "./composer";

interface ChatScreenProps {
	conversation: Conversation;
}

export function ChatScreen({ conversation }: ChatScreenProps): ReactNode {
	const shard = useMessageShard(conversation.id);
	const [replyToId, setReplyToId] = useState<string>();
	return (
		<Screen>
			<ChatHeader conversation={conversation} />
			<ConnectionBanner />
			<KeyboardInsetView>
				<View style={styles.history}>{shard && <ChatHistory conversation={conversation} shard={shard} />}</View>
				<Composer conversation={conversation} replyToId={replyToId} onEndReply={() => setReplyToId(undefined)} />
			</KeyboardInsetView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	history: { flex: 1 },
});
