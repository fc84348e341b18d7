import type { ReactNode } from "react";
import { MeetingForm } from "@/components/meeting/meeting-form";
import { MeetingGate } from "@/components/meeting/meeting-gate";

export default function EditMeetingRoute(): ReactNode {
	return <MeetingGate>{(meeting) => <MeetingForm meeting={meeting} />}</MeetingGate>;
}
