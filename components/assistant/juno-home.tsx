import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type TextInput, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAssistantDraft } from "@/hooks/useAssistantDraft";
import { useAssistantGate } from "@/hooks/useAssistantGate";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { askQuestion } from "@/src/actions/assistant-replies";
import { NEW_THREAD_DRAFT_KEY } from "@/src/stores/assistant-stores";
import type { AssistantThread } from "@/src/utils/assistant-cipher";
import { createId } from "@/src/utils/ids";
import { getFirstName } from "@/src/utils/names";
import { SIZE, SPACING } from "@/theme/metrics";
import { AssistantComposer } from "./assistant-composer";
import { AssistantGateSheet } from "./assistant-gate-sheet";
import { JunoAvatar } from "./juno-avatar";
import { RecoveryCodePrompt } from "./recovery-code-prompt";
import { SuggestionCards } from "./suggestion-cards";
import { ThreadRow } from "./thread-row";

const RECENT_THREAD_COUNT = 3;

function getDayPeriod(): "morning" | "afternoon" | "evening" {
	const hour = new Date().getHours();
	if (hour < 4 || hour >= 18) return "evening";
	return hour < 12 ? "morning" : "afternoon";
}

interface JunoHomeProps {
	threads: AssistantThread[];
}

function RecentThreads({ threads }: JunoHomeProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View>
			<View style={styles.sectionHeader}>
				<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary">
					{t("assistant.topics.title")}
				</Text>
				{threads.length > RECENT_THREAD_COUNT && (
					<Button
						label={t("assistant.home.seeAll")}
						variant="link"
						size="small"
						onPress={() => router.navigate("/juno/topics")}
						style={styles.seeAllButton}
					/>
				)}
			</View>
			{threads.length === 0 ? (
				<Text variant="bodySmall" color="textSecondary">
					{t("assistant.topics.empty")}
				</Text>
			) : (
				<Card>
					{threads.slice(0, RECENT_THREAD_COUNT).map((thread) => (
						<ThreadRow key={thread.id} thread={thread} />
					))}
				</Card>
			)}
		</View>
	);
}

export function JunoHome({ threads }: JunoHomeProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const user = useCurrentUser();
	const gate = useAssistantGate();
	const draft = useAssistantDraft(NEW_THREAD_DRAFT_KEY);
	const inputRef = useRef<TextInput>(null);
	const previousPromptRef = useRef("");

	/** Replaces the previous suggestion and keeps what the user typed. */
	function applySuggestion(prompt: string): void {
		draft.onChangeText(prompt + draft.text.replace(previousPromptRef.current, ""));
		previousPromptRef.current = prompt;
		inputRef.current?.focus();
	}

	async function startThread(question: string): Promise<boolean> {
		if (!(await gate.requestAccess())) return false;
		const threadId = await askQuestion(client, createId(), question);
		router.navigate(`/juno/${threadId}`);
		return true;
	}

	return (
		<KeyboardInsetView>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				contentContainerStyle={styles.content}
			>
				<View style={styles.greeting}>
					<JunoAvatar size={64} />
					<Text role="heading" variant="largeTitle" isCentered style={styles.greetingTitle}>
						{t(`assistant.home.greeting.${getDayPeriod()}`, { name: getFirstName(user) })}
					</Text>
					<Text color="textSecondary" isCentered>
						{t("assistant.home.introduction")}
					</Text>
				</View>
				<SuggestionCards onSelect={applySuggestion} />
				{threads.length > 0 && <RecoveryCodePrompt />}
				<RecentThreads threads={threads} />
			</ScrollView>
			<AssistantComposer {...draft} label={t("assistant.home.placeholder")} inputRef={inputRef} onSend={startThread} />
			<AssistantGateSheet gate={gate} />
		</KeyboardInsetView>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
	greeting: { alignItems: "center", gap: SPACING.xxs, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
	greetingTitle: { marginTop: SPACING.md },
	sectionHeader: {
		minHeight: SIZE.smallControl,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
	},
	seeAllButton: { paddingHorizontal: 0 },
});
