import type { ReactNode } from "react";
import { AddParticipantScreen } from "@/components/call/add-participant-screen";
import { CallGate } from "@/components/call/call-gate";

export default function AddParticipantRoute(): ReactNode {
	return <CallGate>{(call) => <AddParticipantScreen call={call} />}</CallGate>;
}
