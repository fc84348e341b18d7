import type { ReactNode } from "react";
import { AnalyticsScreen } from "@/components/team/analytics-screen";
import { TeamGate } from "@/components/team/team-gate";

export default function TeamAnalyticsRoute(): ReactNode {
	return <TeamGate screen={AnalyticsScreen} />;
}
