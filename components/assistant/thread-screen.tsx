import { useNavigation } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { AssistantGradient } from "@/components/ui/brand-gradient";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAssistantDraft } from "@/hooks/useAssistantDraft";
import { useAssistantGate } from "@/hooks/useAssistantGate";
import { useThreads } from "@/hooks/useAssistantHistory";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useRecord } from "@/hooks/useStore";
import { askQuestion, stopReply } from "@/src/actions/assistant-replies";
import { focusThread } from "@/src/actions/assistant-speech";
import { NEW_THREAD_DRAFT_KEY } from "@/src/stores/assistant-stores";
import { SPACING } from "@/theme/metrics";
import { AssistantComposer } from "./assistant-composer";
import { AssistantGateSheet } from "./assistant-gate-sheet";
import { DecryptedContent } from "./decrypted-content";
import { EncryptionNotice } from "./encryption-notice";
import { JunoAvatar } from "./juno-avatar";
import { ThreadHeader } from "./thread-header";
import { ThreadMessages } from "./thread-messages";

interface ThreadScreenProps {
	/** An id that no thread has yet shows an empty topic. */
	threadId: string;
}

interface ThreadBodyProps extends ThreadScreenProps {
	isNew: boolean;
}

function ThreadBody({ threadId, isNew }: ThreadBodyProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const navigation = useNavigation<{ setParams(params: { id: string }): void }>();
	const gate = useAssistantGate();
	const draft = useAssistantDraft(isNew ? NEW_THREAD_DRAFT_KEY : threadId);
	const pendingReply = useRecord(client.stores.assistant.pendingReplies, threadId);

	async function sendQuestion(question: string): Promise<boolean> {
		if (!(await gate.requestAccess())) return false;
		const savedThreadId = await askQuestion(client, threadId, question);
		if (savedThreadId !== threadId) navigation.setParams({ id: savedThreadId });
		return true;
	}

	return (
		<KeyboardInsetView>
			{isNew ? (
				<View style={styles.introduction}>
					<JunoAvatar size={64} />
					<Text color="textSecondary" isCentered>
						{t("assistant.thread.emptyMessage")}
					</Text>
					<EncryptionNotice />
				</View>
			) : (
				<ThreadMessages threadId={threadId} gate={gate} />
			)}
			<AssistantComposer
				{...draft}
				label={t(isNew ? "assistant.home.placeholder" : "assistant.thread.placeholder")}
				onSend={sendQuestion}
				onStop={pendingReply && !pendingReply.errorCode ? () => stopReply(client, threadId) : undefined}
			/>
			<AssistantGateSheet gate={gate} />
		</KeyboardInsetView>
	);
}

export function ThreadScreen({ threadId }: ThreadScreenProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const threadsQuery = useThreads("recent");
	const thread = threadsQuery.data?.find(({ id }) => id === threadId);
	const isVisible = useIsScreenVisible();
	useEffect(() => {
		if (isVisible) return focusThread(client, threadId);
	}, [client, threadId, isVisible]);
	return (
		<Screen>
			<AssistantGradient height={220} />
			<ThreadHeader thread={thread} />
			<ConnectionBanner message={t("assistant.offline")} />
			<DecryptedContent query={threadsQuery}>
				{() => <ThreadBody threadId={threadId} isNew={!thread} />}
			</DecryptedContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	introduction: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl, padding: SPACING.xxxl },
});
