import { PLAN_RULES } from "@tern/protocol/plans";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleStop from "lucide-react-native/icons/circle-stop";
import LogOut from "lucide-react-native/icons/log-out";
import Phone from "lucide-react-native/icons/phone";
import PhoneOff from "lucide-react-native/icons/phone-off";
import ScreenShare from "lucide-react-native/icons/screen-share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { UpgradeSheet } from "@/components/billing/upgrade-sheet";
import { RoomControl } from "@/components/media-room/control-bar";
import { ActionSheet } from "@/components/ui/action-sheet";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useStoreValue } from "@/hooks/useStore";
import { endMeeting, leaveMeeting, setRecording, startScreenShare } from "@/src/actions/meeting-room";
import { stopScreenShare } from "@/src/calls/meeting-effects";
import { showErrorToast, showToast } from "@/src/utils/toast";
import type { MeetingProps } from "../meeting-gate";

export function ShareControl({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { PromptHost } = client.services.screenCapture;
	const isSharing = useStoreValue(client.stores.mediaRoom.localMedia).screenTrack !== null;

	// Not `useAction`, which would ignore the next tap for as long as a dismissed iOS picker is pending.
	function toggleShare(): void {
		if (isSharing) void stopScreenShare(client, meeting.id);
		else if (meeting.presenterId && meeting.presenterId !== client.userId) showToast(t("errors.screen_share_busy"));
		else startScreenShare(client, meeting.id).catch(showErrorToast);
	}

	return (
		<>
			<RoomControl icon={ScreenShare} label={t("meetings.room.share")} isEngaged={isSharing} onPress={toggleShare} />
			<PromptHost />
		</>
	);
}

export function RecordControl({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { canRecordMeetings } = PLAN_RULES[useCurrentUser().plan];
	const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
	const isRecording = meeting.recordingStartedAt !== null;
	const toggle = useAction(async () => {
		if (!isRecording && !canRecordMeetings) setIsUpgradeOpen(true);
		else if (!meeting.allowRecording) showToast(t("meetings.room.recordingNotAllowed"));
		else await setRecording(client, meeting.id, !isRecording);
	});
	return (
		<>
			<RoomControl
				icon={isRecording ? CircleStop : CircleDot}
				label={t(isRecording ? "meetings.room.recording" : "meetings.room.record")}
				isEngaged={isRecording}
				onPress={toggle.run}
			/>
			{isUpgradeOpen && <UpgradeSheet limit="canRecordMeetings" onClose={() => setIsUpgradeOpen(false)} />}
		</>
	);
}

/** The host chooses between leaving and ending the meeting. */
export function LeaveControl({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const end = useAction(() => endMeeting(client, meeting.id));
	const handleLeave = (): void => leaveMeeting(client, meeting.id);
	return (
		<>
			<RoomControl
				icon={Phone}
				label={t("meetings.room.leave")}
				variant="hangUp"
				onPress={meeting.hostId === client.userId ? () => setIsMenuOpen(true) : handleLeave}
			/>
			{isMenuOpen && (
				<ActionSheet
					message={meeting.recordingStartedAt ? t("meetings.room.leavingStopsRecording") : undefined}
					actions={[
						{ label: t("meetings.room.leaveMeeting"), icon: LogOut, onPress: handleLeave },
						{ label: t("meetings.room.endForEveryone"), icon: PhoneOff, isDestructive: true, onPress: end.run },
					]}
					onClose={() => setIsMenuOpen(false)}
				/>
			)}
		</>
	);
}
