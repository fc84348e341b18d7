import type { MeetingLimit } from "@tern/protocol/meetings";
import { PLAN_RULES } from "@tern/protocol/plans";
import Hourglass from "lucide-react-native/icons/hourglass";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UpgradeButton } from "@/components/billing/upgrade-button";
import { Banner } from "@/components/ui/banner";
import type { IconComponent } from "@/components/ui/icon";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useStoreValue } from "@/hooks/useStore";
import { formatTime } from "@/src/utils/dates";
import { SIZE, SPACING } from "@/theme/metrics";
import type { MeetingProps } from "../meeting-gate";

interface LimitNoticeProps {
	icon: IconComponent;
	/** Offers the plan that raises this limit. */
	upgradeLimit?: MeetingLimit;
	children: string;
}

function LimitNotice({ icon, upgradeLimit, children }: LimitNoticeProps): ReactNode {
	return (
		<View style={styles.row}>
			<Banner variant="warning" icon={icon} style={styles.banner}>
				{children}
			</Banner>
			{upgradeLimit && <UpgradeButton limit={upgradeLimit} style={styles.button} />}
		</View>
	);
}

/** Only the host is offered an upgrade, since theirs is the plan that applies. */
export function PlanLimitNotices({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const participantCount = useStoreValue(useClient().stores.mediaRoom.participants).length + 1;
	const isHost = meeting.hostId === user.id;
	if (meeting.isNearTimeLimit && meeting.timeLimitAt) {
		return (
			<LimitNotice icon={Hourglass} upgradeLimit={isHost ? "maxMeetingDurationMin" : undefined}>
				{t("meetings.room.timeLimit", { time: formatTime(meeting.timeLimitAt) })}
			</LimitNotice>
		);
	}
	if (!isHost || participantCount < PLAN_RULES[user.plan].maxMeetingParticipants) return null;
	return (
		<LimitNotice icon={Users} upgradeLimit="maxMeetingParticipants">
			{t("meetings.room.full")}
		</LimitNotice>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	banner: { flex: 1, minHeight: SIZE.touchTarget },
	button: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
});
