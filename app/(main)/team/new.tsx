import type { ReactNode } from "react";
import { TeamForm } from "@/components/team/team-form";

export default function NewTeamRoute(): ReactNode {
	return <TeamForm />;
}
