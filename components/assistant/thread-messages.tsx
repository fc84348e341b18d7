import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ReportSheet } from "@/components/reports/report-sheet";
import { useClient } from "@/contexts/session-context";
import type { AssistantGate } from "@/hooks/useAssistantGate";
import { useThreadMessages } from "@/hooks/useAssistantHistory";
import { useRecord } from "@/hooks/useStore";
import { generateReply } from "@/src/actions/assistant-replies";
import type { PendingReply } from "@/src/stores/assistant-stores";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { getErrorCodeText } from "@/src/utils/error-text";
import { createId } from "@/src/utils/ids";
import { SPACING } from "@/theme/metrics";
import { DecryptedContent } from "./decrypted-content";
import { EncryptionNotice } from "./encryption-notice";
import { ReplyFailure } from "./reply-failure";
import { ThreadMessage } from "./thread-message";

function mergePendingReply(
	messages: AssistantMessage[],
	{ messageId, text, errorCode }: PendingReply,
): AssistantMessage[] {
	if (errorCode && !text) return messages;
	return [...messages.filter(({ id }) => id !== messageId), { id: messageId, role: "assistant", content: text }];
}

interface ThreadMessagesProps {
	threadId: string;
	gate: AssistantGate;
}

interface ThreadMessageListProps extends ThreadMessagesProps {
	savedMessages: AssistantMessage[];
}

function ThreadMessageList({ threadId, savedMessages, gate }: ThreadMessageListProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const listRef = useRef<FlashListRef<AssistantMessage>>(null);
	const [reportedText, setReportedText] = useState<string>();
	const pendingReply = useRecord(client.stores.assistant.pendingReplies, threadId);
	const pendingId = pendingReply?.messageId;
	const messages = pendingReply ? mergePendingReply(savedMessages, pendingReply) : savedMessages;
	const lastMessage = messages.at(-1);
	const hasFailed = pendingReply ? pendingReply.errorCode !== undefined : lastMessage?.role === "user";

	// Asking always reveals the reply.
	useEffect(() => {
		if (pendingId) listRef.current?.scrollToEnd({ animated: true });
	}, [pendingId]);

	async function retryReply(reply: PendingReply): Promise<void> {
		// A reply that has its text needs only saving, which costs no quota.
		if (reply.text || (await gate.requestAccess())) await generateReply(client, threadId, reply);
	}

	return (
		<>
			<FlashList
				ref={listRef}
				role="list"
				data={messages}
				keyExtractor={({ id }) => id}
				getItemType={({ role }) => role}
				maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.2, animateAutoScrollToBottom: false }}
				onLoad={() => listRef.current?.scrollToEnd({ animated: false })}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
				renderItem={({ item }) => (
					<ThreadMessage
						threadId={threadId}
						message={item}
						isPending={item.id === pendingId}
						onReport={() => setReportedText(item.content)}
						onRegenerate={item === lastMessage ? () => retryReply({ messageId: item.id, text: "" }) : undefined}
					/>
				)}
				ListHeaderComponent={EncryptionNotice}
				ListFooterComponent={
					hasFailed ? (
						<ReplyFailure
							text={
								pendingReply?.errorCode ? getErrorCodeText(pendingReply.errorCode) : t("assistant.thread.unanswered")
							}
							onRetry={() => retryReply(pendingReply ?? { messageId: createId(), text: "" })}
						/>
					) : null
				}
			/>
			{reportedText !== undefined && (
				<ReportSheet
					target={{ targetType: "assistant_reply", text: reportedText }}
					onClose={() => setReportedText(undefined)}
				/>
			)}
		</>
	);
}

export function ThreadMessages(props: ThreadMessagesProps): ReactNode {
	return (
		<DecryptedContent query={useThreadMessages(props.threadId)}>
			{(messages) => <ThreadMessageList {...props} savedMessages={messages} />}
		</DecryptedContent>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
