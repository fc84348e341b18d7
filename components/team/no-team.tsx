import { PLAN_RULES } from "@tern/protocol/plans";
import { router } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UpgradeButton } from "@/components/billing/upgrade-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { ReceivedInvitations } from "./received-invitations";

export function NoTeam(): ReactNode {
	const { t } = useTranslation();
	const { hasTeamManagement } = PLAN_RULES[useCurrentUser().plan];
	return (
		<ScrollContent>
			<ReceivedInvitations />
			<EmptyState
				icon={UsersRound}
				title={t("teams.empty.title")}
				message={t(hasTeamManagement ? "teams.empty.businessMessage" : "teams.empty.upgradeMessage")}
			>
				{hasTeamManagement && (
					<Button label={t("teams.form.new.submit")} onPress={() => router.navigate("/team/new")} />
				)}
				<UpgradeButton limit="hasTeamManagement" />
			</EmptyState>
		</ScrollContent>
	);
}
