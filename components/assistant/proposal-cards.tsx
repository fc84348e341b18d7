import type { Proposal } from "@tern/protocol/proposals";
import { router } from "expo-router";
import { t } from "i18next";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { AddedButton } from "@/components/planner/added-button";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { acceptProposal, saveProposalDecision } from "@/src/actions/assistant-proposals";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { playHaptic } from "@/src/utils/haptics";
import { formatMeetingDate, formatMeetingTimes } from "@/src/utils/meetings";
import type { ProposalDecision, ProposalDecisions } from "@/src/utils/proposals";
import { formatDateTime } from "@/src/utils/time-presets";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

function describeProposalTime(proposal: Proposal): string {
	if (proposal.kind === "meeting") return `${formatMeetingDate(proposal.startAt)}, ${formatMeetingTimes(proposal)}`;
	return proposal.deadline
		? t("planning.proposals.due", { time: formatDateTime(proposal.deadline) })
		: t("planning.proposals.noDeadline");
}

interface ProposalCardProps {
	proposal: Proposal;
	decision?: ProposalDecision;
	/** A meeting for this chat goes through the meeting form, where the user sees who will be invited. */
	conversationId?: string;
	onDecide(decision: ProposalDecision): void;
	/** Called before another screen opens. */
	onNavigate?(): void;
}

function ProposalCard({ proposal, decision, conversationId, onDecide, onNavigate }: ProposalCardProps): ReactNode {
	const styles = useStyles();
	const client = useClient();
	const addition = useAction(async () => {
		if (conversationId && proposal.kind === "meeting") {
			const { title, startAt, durationMin } = proposal;
			onNavigate?.();
			router.navigate({
				pathname: "/chat/[id]/new-meeting",
				params: { id: conversationId, title, startAt, durationMin },
			});
			return;
		}
		onDecide({ type: "added", resourceId: await acceptProposal(client, proposal) });
		playHaptic("success");
	});

	function openResource(resourceId: string): void {
		onNavigate?.();
		router.navigate(`/${proposal.kind}/${resourceId}`);
	}

	return (
		<View role="group" aria-label={proposal.title} style={styles.card}>
			<View style={styles.row}>
				<View style={styles.labels}>
					<View style={styles.row}>
						<Icon icon={proposal.kind === "task" ? CalendarPlus : Video} color="accent" size={16} />
						<Text variant="caption" weight="semibold" color="accent">
							{t(`planning.proposals.${proposal.kind}`)}
						</Text>
					</View>
					<UserText text={proposal.title} weight="semibold" />
					<Text variant="bodySmall" color="textSecondary">
						{decision?.type === "dismissed" ? t("planning.proposals.dismissed") : describeProposalTime(proposal)}
					</Text>
				</View>
				{decision?.type === "added" && (
					<AddedButton title={proposal.title} onPress={() => openResource(decision.resourceId)} />
				)}
			</View>
			{!decision && (
				<View style={styles.row}>
					<Button
						label={t("planning.proposals.add")}
						icon={Plus}
						isBusy={addition.isPending}
						onPress={addition.run}
						style={styles.button}
					/>
					<Button
						label={t("common.dismiss")}
						variant="elevated"
						disabled={addition.isPending}
						onPress={() => onDecide({ type: "dismissed" })}
						style={styles.button}
					/>
				</View>
			)}
		</View>
	);
}

interface ThreadProposalsProps {
	threadId: string;
	message: AssistantMessage;
}

/** Decisions are saved with the reply. */
export function ThreadProposals({ threadId, message }: ThreadProposalsProps): ReactNode {
	const client = useClient();
	return message.proposals?.map((proposal) => (
		<ProposalCard
			key={proposal.id}
			proposal={proposal}
			decision={message.decisions?.[proposal.id]}
			onDecide={(decision) => saveProposalDecision(client, threadId, proposal.id, decision)}
		/>
	));
}

interface ChatProposalsProps extends Pick<ProposalCardProps, "conversationId" | "onNavigate"> {
	proposals: Proposal[];
}

/** Decisions last as long as the private reply does. */
export function ChatProposals({ proposals, ...props }: ChatProposalsProps): ReactNode {
	const [decisions, setDecisions] = useState<ProposalDecisions>({});
	return proposals.map((proposal) => (
		<ProposalCard
			key={proposal.id}
			{...props}
			proposal={proposal}
			decision={decisions[proposal.id]}
			onDecide={(decision) => setDecisions((previous) => ({ ...previous, [proposal.id]: decision }))}
		/>
	));
}

const useStyles = createStylesHook((colors) => ({
	card: {
		gap: SPACING.lg,
		marginTop: SPACING.md,
		padding: SPACING.xl,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surface,
	},
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	labels: { flex: 1, gap: SPACING.xs },
	button: { flex: 1 },
}));
