import type { ReactNode } from "react";
import { CallGate } from "@/components/call/call-gate";
import { CallScreen } from "@/components/call/call-screen";

export default function CallRoute(): ReactNode {
	return <CallGate>{(call) => <CallScreen call={call} />}</CallGate>;
}
