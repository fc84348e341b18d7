import { MAX_CONTEXT_TURNS, type Turn } from "@tern/protocol/assistant";
import type { Conversation } from "@tern/protocol/conversations";
import Copy from "lucide-react-native/icons/copy";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { AssistantGradient } from "@/components/ui/brand-gradient";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAssistantDraft } from "@/hooks/useAssistantDraft";
import { useMessageShard } from "@/hooks/useMessageShard";
import { usePrivateReply } from "@/hooks/usePrivateReply";
import { type SharingScope, useSharedMessages } from "@/hooks/useSharedMessages";
import { useStoreValue } from "@/hooks/useStore";
import { insertReplyInChat } from "@/src/actions/assistant-requests";
import type { MessageShard } from "@/src/stores/message-shard";
import { isCursorCurrent } from "@/src/sync/messages";
import { copyText } from "@/src/utils/clipboard";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import { canPostMessages } from "@/src/utils/messages";
import { SPACING } from "@/theme/metrics";
import { AssistantComposer } from "./assistant-composer";
import { AssistantGateSheet } from "./assistant-gate-sheet";
import { JunoAvatar } from "./juno-avatar";
import { ChatProposals } from "./proposal-cards";
import { QuotaBadge } from "./quota-badge";
import { ReplyFailure } from "./reply-failure";
import { ReplyMarkdown } from "./reply-markdown";
import { SharedMessagesNotice } from "./shared-messages-notice";

const PRESET_NAMES = ["summarize", "suggestReply", "plan", "translate"] as const;

interface AskJunoSheetProps extends SharingScope {
	conversation: Conversation;
	onClose(): void;
}

interface AskJunoContentProps extends AskJunoSheetProps {
	shard: MessageShard;
}

function AskJunoContent({
	conversation,
	messageId,
	firstUnreadSequence,
	shard,
	onClose,
}: AskJunoContentProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const draft = useAssistantDraft(conversation.id);
	const { sharedMessages, hasDisappearingMessage, omitsUnreadMessages } = useSharedMessages(shard, {
		messageId,
		firstUnreadSequence,
	});
	const isShardCurrent = isCursorCurrent(useStoreValue(shard.cursor), conversation);
	const { state, proposals, omittedMessageCount, request, gate, sendRequest, stopReply } = usePrivateReply();
	const turns = request?.turns ?? [];
	const question = turns.at(-1)?.content ?? "";
	const isCatchUp = firstUnreadSequence !== undefined;
	// A task or meeting would keep the text of a disappearing message.
	const allowProposals = !hasDisappearingMessage;
	const presets = PRESET_NAMES.filter((name) => allowProposals || name !== "plan").map((name) =>
		t(isCatchUp && name === "summarize" ? "planning.catchUp" : `assistant.ask.presets.${name}`, {
			returnObjects: true,
		}),
	);
	const scope = messageId ? "message" : "chat";
	const hasReply = "text" in state && state.text !== "";
	const readMessageCount = (request?.sharedMessages?.length ?? 0) - omittedMessageCount;

	function sendTurns(newTurns: Turn[]): Promise<boolean> {
		return sendRequest({ turns: newTurns.slice(-MAX_CONTEXT_TURNS), sharedMessages, allowProposals });
	}

	const startCatchUp = useEffectEvent(() => sendTurns([{ role: "user", content: t("planning.catchUp.prompt") }]));
	// A summary of a chat that is still syncing would miss its newest messages.
	const canStartCatchUp = isCatchUp && isShardCurrent && sharedMessages.length > 0;
	const hasStartedRef = useRef(false);
	useEffect(() => {
		if (!canStartCatchUp || hasStartedRef.current) return;
		hasStartedRef.current = true;
		void startCatchUp();
	}, [canStartCatchUp]);

	/** A typed question follows up on the reply that is showing. */
	function sendQuestion(content: string): Promise<boolean> {
		const history: Turn[] = state.status === "done" ? [...turns, { role: "assistant", content: state.text }] : [];
		return sendTurns([...history, { role: "user", content }]);
	}

	function insertReply(markdown: string): void {
		insertReplyInChat(client, conversation.id, markdown);
		onClose();
	}

	if (sharedMessages.length === 0) {
		return (
			<Text color="textSecondary" isCentered style={styles.emptyText}>
				{t("assistant.ask.nothingToShare")}
			</Text>
		);
	}
	return (
		<>
			<ChipGroup>
				{presets.map(({ label, prompt }) => (
					<Chip
						key={label}
						label={label}
						isSelected={prompt === question}
						onPress={() => sendTurns([{ role: "user", content: prompt }])}
					/>
				))}
			</ChipGroup>
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
				{state.status !== "idle" && (
					<Card style={styles.reply}>
						{presets.every(({ prompt }) => prompt !== question) && (
							<UserText text={question} variant="bodySmall" color="textSecondary" selectable />
						)}
						{hasReply && (omitsUnreadMessages || omittedMessageCount > 0) && (
							<Banner variant="warning" icon={TriangleAlert} style={styles.partialBanner}>
								{t("assistant.ask.partial", { count: readMessageCount })}
							</Banner>
						)}
						{state.status === "failed" ? (
							<ReplyFailure text={state.errorText} onRetry={() => sendTurns(turns)} />
						) : (
							<ReplyMarkdown markdown={state.text} />
						)}
						{state.status === "done" && (
							<View style={styles.actions}>
								{canPostMessages(conversation) && (
									<Button
										label={t("assistant.ask.insert")}
										icon={CornerDownLeft}
										size="small"
										onPress={() => insertReply(state.text)}
									/>
								)}
								<Button
									label={t("common.copy")}
									icon={Copy}
									size="small"
									variant="elevated"
									onPress={() => copyText(convertMarkdownToText(state.text))}
								/>
							</View>
						)}
					</Card>
				)}
				{state.status === "done" && (
					<ChatProposals proposals={proposals} conversationId={conversation.id} onNavigate={onClose} />
				)}
				<SharedMessagesNotice messages={sharedMessages.slice(omittedMessageCount)} scope={scope} />
			</ScrollView>
			<AssistantComposer
				{...draft}
				label={t(`assistant.ask.placeholder.${scope}`)}
				onSend={sendQuestion}
				onStop={state.status === "streaming" ? stopReply : undefined}
			/>
			<AssistantGateSheet gate={gate} />
		</>
	);
}

/** Nothing asked or answered here is saved to a thread or a summary, so disappearing text cannot outlive its timer. */
export function AskJunoSheet(props: AskJunoSheetProps): ReactNode {
	const { t } = useTranslation();
	const shard = useMessageShard(props.conversation.id);
	return (
		<Sheet background={<AssistantGradient height={180} />} onClose={props.onClose}>
			<View style={styles.header}>
				<JunoAvatar size={40} />
				<View style={styles.titles}>
					<Text role="heading" variant="heading">
						{t("assistant.ask.title")}
					</Text>
					<QuotaBadge variant="subtitle" />
				</View>
				<IconButton icon={X} label={t("assistant.ask.close")} variant="elevated" onPress={props.onClose} />
			</View>
			{shard && <AskJunoContent {...props} shard={shard} />}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		paddingBottom: SPACING.lg,
	},
	titles: { flex: 1 },
	content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
	reply: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
	actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md, paddingVertical: SPACING.sm },
	partialBanner: { marginVertical: SPACING.xs },
	emptyText: { padding: SPACING.xxxl },
});
