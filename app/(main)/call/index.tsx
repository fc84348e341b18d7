import type { ReactNode } from "react";
import { CallGate } from "@/components/call/call-gate";
import { CallScreen } from "@/components/call/call-screen";
import { IncomingCallScreen } from "@/components/call/incoming-call-screen";

export default function CallRoute(): ReactNode {
	return (
		<CallGate>
			{(call) => (call.phase === "joined" ? <CallScreen call={call} /> : <IncomingCallScreen call={call} />)}
		</CallGate>
	);
}
