import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getTeamInvitationsQuery, getTeamQuery } from "@/src/api/billing-queries";

/** The Settings rows that open the plan and the team. */
export function BillingRows(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { plan, teamId } = useCurrentUser();
	const { data: team } = useQuery(getTeamQuery(client, teamId));
	const invitationCount = useQuery(getTeamInvitationsQuery(client)).data?.length ?? 0;

	function getTeamSummary(): string | undefined {
		if (invitationCount > 0) return undefined;
		if (teamId) return team?.name;
		return t(plan === "business" ? "teams.setUp" : "billing.upgrade");
	}

	return (
		<>
			<ListRow
				icon={CreditCard}
				title={t("billing.title")}
				value={t(`billing.plans.${plan}`)}
				hasChevron
				onPress={() => router.navigate("/settings/billing")}
			/>
			<ListRow
				icon={UsersRound}
				title={t("teams.title")}
				value={getTeamSummary()}
				trailing={invitationCount > 0 && <Tag label={t("teams.invitationCount", { count: invitationCount })} />}
				hasChevron
				onPress={() => router.navigate("/team")}
			/>
		</>
	);
}
