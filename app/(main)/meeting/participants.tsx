import type { ReactNode } from "react";
import { JoinedMeetingGate } from "@/components/meeting/room/joined-meeting-gate";
import { ParticipantsScreen } from "@/components/meeting/room/participants-screen";

export default function ParticipantsRoute(): ReactNode {
	return <JoinedMeetingGate>{(meeting) => <ParticipantsScreen meeting={meeting} />}</JoinedMeetingGate>;
}
