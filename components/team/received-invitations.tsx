import { useQuery } from "@tanstack/react-query";
import type { TeamInvitation } from "@tern/protocol/teams";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { acceptTeamInvitation, removeTeamInvitation } from "@/src/actions/teams";
import { getTeamInvitationsQuery } from "@/src/api/billing-queries";
import { SPACING } from "@/theme/metrics";

function InvitationCard({ teamId, teamName, adminName }: TeamInvitation): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const acceptance = useAction(() => acceptTeamInvitation(client, teamId));
	const refusal = useAction(() => removeTeamInvitation(client, teamId, client.userId));
	return (
		<Card style={styles.card}>
			<ListRow
				leading={<Avatar id={teamId} name={teamName} size={44} />}
				title={teamName}
				subtitle={t("teams.invitation.from", { name: adminName })}
			/>
			<View style={styles.body}>
				<Text variant="bodySmall" color="textSecondary">
					{t("teams.invitation.message")}
				</Text>
				<View style={styles.buttons}>
					<Button
						label={t("teams.invitation.accept")}
						isBusy={acceptance.isPending}
						onPress={acceptance.run}
						style={styles.button}
					/>
					<Button
						label={t("teams.invitation.decline")}
						variant="elevated"
						isBusy={refusal.isPending}
						onPress={refusal.run}
						style={styles.button}
					/>
				</View>
			</View>
		</Card>
	);
}

export function ReceivedInvitations(): ReactNode {
	const { data: invitations } = useQuery(getTeamInvitationsQuery(useClient()));
	return invitations?.map((invitation) => <InvitationCard key={invitation.teamId} {...invitation} />);
}

const styles = StyleSheet.create({
	card: { paddingTop: SPACING.md },
	body: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.lg },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
	button: { flexGrow: 1 },
});
