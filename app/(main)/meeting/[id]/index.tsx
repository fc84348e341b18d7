import { isMeetingOver } from "@tern/protocol/meetings";
import type { ReactNode } from "react";
import { MeetingGate } from "@/components/meeting/meeting-gate";
import { PastMeetingScreen } from "@/components/meeting/results/past-meeting-screen";
import { UpcomingMeetingScreen } from "@/components/meeting/upcoming-meeting-screen";

export default function MeetingRoute(): ReactNode {
	return (
		<MeetingGate>
			{(meeting) =>
				isMeetingOver(meeting) ? <PastMeetingScreen meeting={meeting} /> : <UpcomingMeetingScreen meeting={meeting} />
			}
		</MeetingGate>
	);
}
