import { xor } from "es-toolkit/array/xor";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MessageFooter } from "@/components/chat/message-footer";
import { MessageInfoSheet } from "@/components/chat/message-info-sheet";
import type { MessageContentProps } from "@/components/chat/message-text-content";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { votePoll } from "@/src/actions/message-changes";
import { playHaptic } from "@/src/utils/haptics";
import { isUnsentMessage } from "@/src/utils/messages";
import { showErrorToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";
import { PollOption } from "./poll-option";

/** A poll in a bubble, with live results. A tap on an option votes at once. */
export function PollContent({ message, isOwn, footer }: MessageContentProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [areVotesOpen, setAreVotesOpen] = useState(false);
	const { poll } = message;
	if (!poll) return null;

	const selectedIndexes = message.ownOptionIndexes ?? [];
	const canVote = !poll.closed && !isUnsentMessage(message);
	const secondaryColor = isOwn ? "onPrimarySecondary" : "textSecondary";
	const instruction = t(poll.multi ? "chat.poll.chooseMany" : "chat.poll.chooseOne");

	function submitVote(optionIndexes: number[]): void {
		playHaptic("selection");
		votePoll(client, message.id, optionIndexes).catch(showErrorToast);
	}

	function renderLink(label: string, onPress: () => void): ReactNode {
		return (
			<PressableScale hitSlop={{ top: SPACING.md, bottom: SPACING.xl }} onPress={onPress}>
				<Text variant="caption" weight="semibold" color={isOwn ? "accentOnPrimary" : "accent"}>
					{label}
				</Text>
			</PressableScale>
		);
	}

	const voteCountText = t("chat.poll.voteCount", { count: poll.voterCount });
	return (
		<View style={styles.poll}>
			<UserText text={poll.question} variant="bodyStrong" color={isOwn ? "onPrimary" : "textPrimary"} />
			<Text variant="caption" color={secondaryColor}>
				{t(poll.anonymous ? "chat.poll.anonymousPoll" : "chat.poll.publicPoll")} ·{" "}
				{poll.closed ? t("chat.poll.finalResults") : instruction}
			</Text>
			{poll.options.map((option, index) => (
				<PollOption
					key={option}
					poll={poll}
					index={index}
					isSelected={selectedIndexes.includes(index)}
					isOnPrimary={isOwn}
					onPress={canVote ? () => submitVote(poll.multi ? xor(selectedIndexes, [index]) : [index]) : undefined}
				/>
			))}
			<View style={styles.bottomLine}>
				<View style={styles.summary}>
					{poll.anonymous || poll.voterCount === 0 ? (
						<Text variant="caption" color={secondaryColor}>
							{voteCountText}
						</Text>
					) : (
						renderLink(voteCountText, () => setAreVotesOpen(true))
					)}
					{canVote && selectedIndexes.length > 0 && renderLink(t("chat.poll.retract"), () => submitVote([]))}
				</View>
				<MessageFooter {...footer} isOverlaid={false} />
			</View>
			{areVotesOpen && <MessageInfoSheet message={message} onClose={() => setAreVotesOpen(false)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	poll: { width: 262, maxWidth: "100%" },
	bottomLine: { flexDirection: "row", gap: SPACING.md, paddingTop: SPACING.md },
	summary: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
});
