import { type ReactNode, useState } from "react";
import { ControlBar } from "@/components/media-room/control-bar";
import { CameraControl, MuteControl } from "@/components/media-room/media-controls";
import { ParticipantGrid } from "@/components/media-room/participant-grid";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import type { MeetingProps } from "../meeting-gate";
import { LeaveControl, RecordControl, ShareControl } from "./meeting-controls";
import { RoomHeader } from "./room-header";
import { RoomNotices } from "./room-notices";
import { SharedScreen } from "./shared-screen";

const PAGE_SIZE_UNDER_SCREEN = 3;

export function MeetingRoom({ meeting }: MeetingProps): ReactNode {
	const { stores, userId } = useClient();
	const presenter = useStoreValue(stores.mediaRoom.participants).find(({ user }) => user.id === meeting.presenterId);
	const [isScreenExpanded, setIsScreenExpanded] = useState(false);
	return (
		<>
			<RoomHeader meeting={meeting} />
			<RoomNotices meeting={meeting} />
			{presenter && <SharedScreen presenter={presenter} isExpanded={isScreenExpanded} onChange={setIsScreenExpanded} />}
			{!(presenter && isScreenExpanded) && (
				<ParticipantGrid pageSize={presenter ? PAGE_SIZE_UNDER_SCREEN : undefined} />
			)}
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
