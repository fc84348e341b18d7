import type { ReactNode } from "react";
import { MeetingForm } from "@/components/meeting/meeting-form";

export default function NewMeetingRoute(): ReactNode {
	return <MeetingForm />;
}
