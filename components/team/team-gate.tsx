import { useQuery } from "@tanstack/react-query";
import type { TeamDetails } from "@tern/protocol/teams";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getTeamQuery } from "@/src/api/billing-queries";
import { NoTeam } from "./no-team";

export interface TeamProps {
	team: TeamDetails;
}

interface TeamGateProps {
	screen: ComponentType<TeamProps>;
}

/** Shows `screen` once the user's team has loaded. */
export function TeamGate({ screen: TeamScreen }: TeamGateProps): ReactNode {
	const { t } = useTranslation();
	const { teamId } = useCurrentUser();
	const { data: team, error, refetch } = useQuery(getTeamQuery(useClient(), teamId));
	if (team) return <TeamScreen team={team} />;
	const placeholder = <QueryPlaceholder error={error} onRetry={refetch} />;
	return (
		<Screen>
			<ScreenHeader title={t("teams.title")} />
			{teamId ? placeholder : <NoTeam />}
		</Screen>
	);
}
