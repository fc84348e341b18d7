import Link from "lucide-react-native/icons/link";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ControlBar } from "@/components/media-room/control-bar";
import { CameraControl, MuteControl } from "@/components/media-room/media-controls";
import { ParticipantGrid } from "@/components/media-room/participant-grid";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useStoreValue } from "@/hooks/useStore";
import { shareMeetingLink } from "@/src/actions/meetings";
import { SPACING } from "@/theme/metrics";
import type { MeetingProps } from "../meeting-gate";
import { LeaveControl, RecordControl, ShareControl } from "./meeting-controls";
import { RoomHeader } from "./room-header";
import { RoomNotices } from "./room-notices";
import { SharedScreen } from "./shared-screen";

/** Shown until someone else has joined or asked to. */
function ShareLinkButton({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const share = useAction(() => shareMeetingLink(client, meeting));
	const participants = useStoreValue(client.stores.mediaRoom.participants);
	const hasOtherAttendee = meeting.members.some(({ user, hasJoined }) => hasJoined && user.id !== client.userId);
	if (participants.length > 0 || meeting.waitingUsers.length > 0 || hasOtherAttendee) return null;
	return (
		<Button
			label={t("meetings.shareLink")}
			icon={Link}
			variant="secondary"
			onPress={share.run}
			style={styles.shareLink}
		/>
	);
}

export function MeetingRoom({ meeting }: MeetingProps): ReactNode {
	const { stores, userId } = useClient();
	const presenter = useStoreValue(stores.mediaRoom.participants).find(({ user }) => user.id === meeting.presenterId);
	const [isScreenExpanded, setIsScreenExpanded] = useState(false);
	return (
		<>
			<RoomHeader meeting={meeting} />
			<RoomNotices meeting={meeting} />
			{presenter && <SharedScreen presenter={presenter} isExpanded={isScreenExpanded} onChange={setIsScreenExpanded} />}
			{!(presenter && isScreenExpanded) && <ParticipantGrid isCompact={presenter !== undefined} />}
			<ShareLinkButton meeting={meeting} />
			<ControlBar>
				<MuteControl />
				<CameraControl />
				<ShareControl meeting={meeting} />
				{meeting.hostId === userId && <RecordControl meeting={meeting} />}
				<LeaveControl meeting={meeting} />
			</ControlBar>
		</>
	);
}

const styles = StyleSheet.create({
	shareLink: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
