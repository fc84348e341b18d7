import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { JunoAvatar } from "@/components/assistant/juno-avatar";
import { AssistantGradient } from "@/components/ui/brand-gradient";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useAction } from "@/hooks/useAction";
import { copyText } from "@/src/utils/clipboard";
import { formatSummaryText } from "@/src/utils/meetings";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MeetingProps } from "../meeting-gate";
import { ActionItemsCard } from "./action-items-card";
import { ResultStatusCard } from "./result-status-card";

function SummaryCard({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const copy = useAction(() => copyText(formatSummaryText(meeting)));
	return (
		<View style={styles.card}>
			<AssistantGradient height={240} />
			<View style={styles.header}>
				<JunoAvatar size={24} />
				<Text role="heading" variant="bodyStrong" style={styles.fill}>
					{t("meetings.results.summaryTitle")}
				</Text>
				<IconButton icon={Copy} label={t("meetings.results.copySummary")} variant="plain" onPress={copy.run} />
			</View>
			<UserText variant="bodySmall" text={meeting.summary ?? ""} />
			{meeting.decisions.length > 0 && (
				<Text role="heading" variant="caption" weight="semibold" color="textSecondary">
					{t("meetings.results.decisions")}
				</Text>
			)}
			{meeting.decisions.map((decision) => (
				<View key={decision} style={styles.decision}>
					<Text aria-hidden variant="bodySmall" color="textSecondary">
						•
					</Text>
					<UserText variant="bodySmall" text={decision} style={styles.fill} />
				</View>
			))}
		</View>
	);
}

export function SummarySection({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const state = meeting.summaryState;
	if (!state) return null;
	if (state !== "ready")
		return (
			<ResultStatusCard meetingId={meeting.id} state={state} title={t(`meetings.results.summaryStates.${state}`)} />
		);
	return (
		<>
			<SummaryCard meeting={meeting} />
			{meeting.actionItems.length > 0 && <ActionItemsCard meeting={meeting} />}
			<Text variant="caption" color="textSecondary" isCentered>
				{t("meetings.results.disclaimer")}
			</Text>
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: {
		gap: SPACING.sm,
		padding: SPACING.xl,
		paddingTop: SPACING.sm,
		overflow: "hidden",
		borderRadius: RADIUS.xl,
		borderWidth: 1,
		borderColor: colors.border,
	},
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		marginEnd: -SPACING.lg,
		marginBottom: -SPACING.xs,
	},
	decision: { flexDirection: "row", gap: SPACING.md },
	fill: { flex: 1 },
}));
