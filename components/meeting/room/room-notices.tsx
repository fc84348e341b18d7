import type { AdmissionDecision } from "@tern/protocol/meetings";
import type { UserProfile } from "@tern/protocol/users";
import ScreenShare from "lucide-react-native/icons/screen-share";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ElapsedTime } from "@/components/media-room/room-status";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useStoreValue } from "@/hooks/useStore";
import { decideAdmission } from "@/src/actions/meeting-room";
import { getDisplayName } from "@/src/utils/names";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MeetingProps } from "../meeting-gate";
import { PlanLimitNotices } from "./plan-limit-notices";

function RecordingBanner({ startedAt }: { startedAt: string }): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.recording}>
			<View style={styles.recordingDot} />
			<Text role="alert" variant="caption" weight="medium" style={styles.fill}>
				{t("meetings.room.beingRecorded")}
			</Text>
			<Text variant="caption" weight="semibold" color="danger">
				<ElapsedTime startedAt={startedAt} />
			</Text>
		</View>
	);
}

function JoinRequest({ meeting, user }: MeetingProps & { user: UserProfile }): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const decision = useAction((admission: AdmissionDecision) => decideAdmission(client, meeting.id, user.id, admission));
	return (
		<Card title={t("meetings.room.waitingCount", { count: meeting.waitingUsers.length })}>
			<ListRow
				title={getDisplayName(user)}
				subtitle={`@${user.username}`}
				leading={<UserAvatar user={user} size={36} />}
				trailing={
					<>
						<IconButton
							icon={X}
							label={t("meetings.room.deny")}
							variant="elevated"
							onPress={() => decision.run("denied")}
						/>
						<Button
							label={t("meetings.room.admit")}
							size="small"
							isBusy={decision.isPending}
							onPress={() => decision.run("admitted")}
						/>
					</>
				}
			/>
		</Card>
	);
}

/** What nobody in the room may miss. None of it can be dismissed. */
export function RoomNotices({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { screenTrack } = useStoreValue(useClient().stores.mediaRoom.localMedia);
	const [waitingUser] = meeting.waitingUsers;
	return (
		<ScrollView style={styles.container} contentContainerStyle={styles.notices}>
			{meeting.recordingStartedAt && <RecordingBanner startedAt={meeting.recordingStartedAt} />}
			<PlanLimitNotices meeting={meeting} />
			{screenTrack && (
				<Banner variant="accent" icon={ScreenShare}>
					{t("meetings.room.youAreSharing")}
				</Banner>
			)}
			{waitingUser && <JoinRequest key={waitingUser.id} meeting={meeting} user={waitingUser} />}
		</ScrollView>
	);
}

const useStyles = createStylesHook((colors) => ({
	// With large text the notices scroll, so that the controls stay on the screen.
	container: { flexGrow: 0, maxHeight: "50%" },
	notices: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
	recording: {
		minHeight: SIZE.smallControl,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.lg,
		backgroundColor: colors.dangerSubtle,
	},
	recordingDot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.danger },
	fill: { flex: 1 },
}));
