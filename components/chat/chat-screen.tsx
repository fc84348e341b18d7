import type { Conversation } from "@tern/protocol/conversations";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LiveCallBanner } from "@/components/call/live-call-banner";
import { ConnectionBanner } from "@/components/connection-banner";
import { ComposerGate } from "@/components/groups/composer-gate";
import { PinnedBar } from "@/components/pins/pinned-bar";
import { ScheduledMessagesButton } from "@/components/send-later/scheduled-message-links";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { Screen } from "@/components/ui/screen";
import { AnnotationStoreContext } from "@/contexts/annotation-context";
import {
	type ComposerTarget,
	EMPTY_SHARD,
	MessageShardContext,
	SetComposerTargetContext,
} from "@/contexts/chat-context";
import { useMessageShard } from "@/hooks/useMessageShard";
import { createAnnotationStore } from "@/src/stores/annotation-store";
import { ChatHeader } from "./chat-header";
import { ChatHistory } from "./chat-history";
import { Composer } from "./composer";

interface ChatScreenProps {
	conversation: Conversation;
}

export function ChatScreen({ conversation }: ChatScreenProps): ReactNode {
	const shard = useMessageShard(conversation.id);
	const [composerTarget, setComposerTarget] = useState<ComposerTarget>();
	const [annotationStore] = useState(createAnnotationStore);
	return (
		<Screen>
			<ChatHeader conversation={conversation} />
			<ConnectionBanner />
			<LiveCallBanner conversationId={conversation.id} />
			<PinnedBar conversationId={conversation.id} />
			<MessageShardContext value={shard ?? EMPTY_SHARD}>
				<SetComposerTargetContext value={setComposerTarget}>
					<KeyboardInsetView>
						<AnnotationStoreContext value={annotationStore}>
							<View style={styles.history}>{shard && <ChatHistory conversation={conversation} shard={shard} />}</View>
						</AnnotationStoreContext>
						<ScheduledMessagesButton conversationId={conversation.id} />
						<ComposerGate conversation={conversation}>
							<Composer
								conversation={conversation}
								target={composerTarget}
								onClearTarget={() => setComposerTarget(undefined)}
							/>
						</ComposerGate>
					</KeyboardInsetView>
				</SetComposerTargetContext>
			</MessageShardContext>
		</Screen>
	);
}

const styles = StyleSheet.create({
	history: { flex: 1 },
});
