import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import type { MinimizedRoom } from "@/components/media-room/room-frame";
import { ElapsedTime, RoomStatus } from "@/components/media-room/room-status";
import { useJoinedMeeting } from "@/hooks/useJoinedMeeting";
import { getMeetingStart } from "@/src/utils/meetings";

const ROOM_PATHS = ["/meeting/room", "/meeting/participants"];

/** The return bar's content while the user is on another screen. It replaces the recording banner there. */
export function useMinimizedMeeting(): MinimizedRoom | undefined {
	const { t } = useTranslation();
	const meeting = useJoinedMeeting();
	const isRoomOpen = ROOM_PATHS.includes(usePathname());
	if (!meeting || isRoomOpen) return undefined;
	return {
		label: t(meeting.recordingStartedAt ? "meetings.room.returnToRecorded" : "meetings.room.return"),
		status: (
			<RoomStatus>
				<ElapsedTime startedAt={getMeetingStart(meeting)} />
			</RoomStatus>
		),
		onReturn: () => router.navigate("/meeting/room"),
	};
}
