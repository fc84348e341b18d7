import type { ReactNode } from "react";
import { InviteScreen } from "@/components/team/invite-screen";
import { TeamGate } from "@/components/team/team-gate";

export default function InviteToTeamRoute(): ReactNode {
	return <TeamGate screen={InviteScreen} />;
}
