import { isMeetingOver } from "@tern/protocol/meetings";
import dayjs from "dayjs";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PressableRow } from "@/components/ui/pressable-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { formatTime } from "@/src/utils/dates";
import { describeMeetingLength, findMeetingMember, getMeetingStart } from "@/src/utils/meetings";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MeetingProps } from "./meeting-gate";
import { MemberAvatars } from "./member-avatars";

export function MeetingRow({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { userId } = useClient();
	const start = getMeetingStart(meeting);
	const response = isMeetingOver(meeting) ? undefined : findMeetingMember(meeting, userId)?.response;
	const detail = response === "declined" ? t("meetings.responses.declined") : describeMeetingLength(meeting);

	return (
		<PressableRow onPress={() => router.navigate(`/meeting/${meeting.id}`)} style={styles.row}>
			<View style={styles.date}>
				<Text variant="label" color="textSecondary">
					{dayjs(start).format("ddd")}
				</Text>
				<Text variant="heading">{dayjs(start).format("D")}</Text>
			</View>
			<View style={styles.content}>
				<View style={styles.labels}>
					<UserText text={meeting.title} weight="semibold" numberOfLines={1} />
					<Text variant="bodySmall" color="textSecondary">
						{formatTime(start)} · {detail}
					</Text>
				</View>
				{response === "pending" ? <Tag label={t("meetings.invited")} /> : <MemberAvatars meeting={meeting} />}
			</View>
		</PressableRow>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingStart: SPACING.lg },
	date: {
		minWidth: SIZE.control,
		minHeight: SIZE.control,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.md,
		backgroundColor: colors.surfaceElevated,
	},
	content: {
		flex: 1,
		minHeight: 70,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingEnd: SPACING.xl,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	labels: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md },
}));
