import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { formatMeetingTimes } from "@/src/utils/meetings";
import { COLORS_BY_SCHEME } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/theme-context";
import { HostLabel } from "./host-label";
import { JoinButtons } from "./join-buttons";
import type { MeetingProps } from "./meeting-gate";
import { MemberAvatars } from "./member-avatars";

/** Dark in both colour schemes. */
export function LiveMeetingCard({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ColorSchemeContext value="dark">
			<View style={styles.card}>
				<PressableScale onPress={() => router.navigate(`/meeting/${meeting.id}`)}>
					<View style={styles.header}>
						<Tag label={t("meetings.liveNow")} />
						<MemberAvatars meeting={meeting} />
					</View>
					<UserText variant="title" text={meeting.title} numberOfLines={2} />
					<Text variant="bodySmall" color="textSecondary">
						{formatMeetingTimes(meeting)} · <HostLabel hostId={meeting.hostId} />
					</Text>
				</PressableScale>
				<JoinButtons meeting={meeting} isOnCard />
			</View>
		</ColorSchemeContext>
	);
}

const styles = StyleSheet.create({
	card: {
		gap: SPACING.xl,
		padding: SPACING.xxl,
		borderRadius: RADIUS.xl,
		backgroundColor: COLORS_BY_SCHEME.dark.surface,
	},
	header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", marginBottom: SPACING.md },
});
