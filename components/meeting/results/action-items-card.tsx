import type { ActionItem } from "@tern/protocol/meetings";
import { compact } from "es-toolkit/array/compact";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AddActionItemButton, AddAllActionItemsButton } from "@/components/planner/action-item-buttons";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { findMeetingMember, formatMeetingDate } from "@/src/utils/meetings";
import { getFirstName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MeetingProps } from "../meeting-gate";

function ActionItemRow({ meeting, item }: MeetingProps & { item: ActionItem }): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const isOwn = item.ownerId === useClient().userId;
	const owner = findMeetingMember(meeting, item.ownerId)?.user;
	const ownerName = owner ? getFirstName(owner) : t("meetings.results.unassigned");
	const details = compact([isOwn ? t("people.you") : ownerName, item.deadline && formatMeetingDate(item.deadline)]);
	return (
		<View style={styles.row}>
			<View accessible style={styles.labels}>
				<UserText variant="bodySmall" weight="semibold" text={item.title} />
				<Text variant="caption" color="textSecondary">
					{details.join(" · ")}
				</Text>
			</View>
			<AddActionItemButton meetingId={meeting.id} item={item} />
		</View>
	);
}

export function ActionItemsCard({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Card title={t("meetings.results.actionItems")} titleAction={<AddAllActionItemsButton meeting={meeting} />}>
			{meeting.actionItems.map((item) => (
				<ActionItemRow key={item.id} meeting={meeting} item={item} />
			))}
		</Card>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		marginStart: SPACING.xl,
		paddingEnd: SPACING.lg,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	labels: { flex: 1, paddingVertical: SPACING.lg },
}));
