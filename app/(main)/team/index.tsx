import type { ReactNode } from "react";
import { TeamGate } from "@/components/team/team-gate";
import { TeamScreen } from "@/components/team/team-screen";

export default function TeamRoute(): ReactNode {
	return <TeamGate screen={TeamScreen} />;
}
