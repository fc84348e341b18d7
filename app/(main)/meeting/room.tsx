import type { ReactNode } from "react";
import { JoinedMeetingGate } from "@/components/meeting/room/joined-meeting-gate";
import { MeetingRoom } from "@/components/meeting/room/meeting-room";

export default function MeetingRoomRoute(): ReactNode {
	return <JoinedMeetingGate>{(meeting) => <MeetingRoom meeting={meeting} />}</JoinedMeetingGate>;
}
