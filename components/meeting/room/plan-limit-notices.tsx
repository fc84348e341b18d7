import { PLAN_RULES } from "@tern/protocol/plans";
import Hourglass from "lucide-react-native/icons/hourglass";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UpgradeButton } from "@/components/billing/upgrade-button";
import { Banner } from "@/components/ui/banner";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useStoreValue } from "@/hooks/useStore";
import { formatTime } from "@/src/utils/dates";
import type { MeetingProps } from "../meeting-gate";

/** Only the host is offered an upgrade, since theirs is the plan that applies. */
export function PlanLimitNotices({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const participantCount = useStoreValue(useClient().stores.mediaRoom.participants).length + 1;
	const isHost = meeting.hostId === user.id;
	const isFull = isHost && participantCount >= PLAN_RULES[user.plan].maxMeetingParticipants;
	return (
		<>
			{meeting.isNearTimeLimit && meeting.timeLimitAt && (
				<Banner variant="warning" icon={Hourglass}>
					{t("meetings.room.timeLimit", { time: formatTime(meeting.timeLimitAt) })}
				</Banner>
			)}
			{isFull && (
				<Banner variant="warning" icon={Users}>
					{t("errors.meeting_full")}
				</Banner>
			)}
			{isHost && (isFull || meeting.isNearTimeLimit) && (
				<UpgradeButton limit={isFull ? "maxMeetingParticipants" : "maxMeetingDurationMin"} />
			)}
		</>
	);
}
