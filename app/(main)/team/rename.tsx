import type { ReactNode } from "react";
import { TeamForm } from "@/components/team/team-form";
import { TeamGate } from "@/components/team/team-gate";

export default function RenameTeamRoute(): ReactNode {
	return <TeamGate screen={TeamForm} />;
}
