import { router } from "expo-router";
import Armchair from "lucide-react-native/icons/armchair";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { deleteTeam, removeTeamMember } from "@/src/actions/teams";
import { SPACING } from "@/theme/metrics";
import { ReceivedInvitations } from "./received-invitations";
import type { TeamProps } from "./team-gate";
import { TeamInvitees, TeamMembers } from "./team-members";

export function TeamScreen({ team }: TeamProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [isConfirmingExit, setIsConfirmingExit] = useState(false);
	const isAdmin = team.adminId === client.userId;
	const isPaid = team.seats > 0;
	const exitKey = isAdmin ? "teams.delete" : "teams.leave";
	const usedCount = team.members.filter(({ hasSeat }) => hasSeat).length;

	return (
		<Screen>
			<ScreenHeader title={t("teams.title")}>
				{isAdmin && (
					<IconButton
						icon={Pencil}
						label={t("teams.form.rename.title")}
						onPress={() => router.navigate("/team/rename")}
					/>
				)}
			</ScreenHeader>
			<ScrollContent>
				<View style={styles.identity}>
					<Avatar id={team.id} name={team.name} size={72} />
					<Text role="heading" variant="title" isCentered>
						{team.name}
					</Text>
				</View>
				{!isPaid && (
					<Banner variant="warning" icon={CircleAlert}>
						{t("teams.unpaid")}
					</Banner>
				)}
				{isAdmin && (
					<Card>
						<ListRow
							icon={Armchair}
							title={t("teams.seats")}
							value={isPaid ? t("teams.seatUsage", { usedCount, seatCount: team.seats }) : t("teams.renew")}
							hasChevron
							onPress={() => router.navigate("/paywall?plan=business")}
						/>
						{isPaid && (
							<>
								<ListRow
									icon={ChartColumn}
									title={t("teams.analytics.title")}
									hasChevron
									onPress={() => router.navigate("/team/analytics")}
								/>
								<ListRow
									icon={UserRoundPlus}
									title={t("teams.invitePeople")}
									hasChevron
									onPress={() => router.navigate("/team/invite")}
								/>
							</>
						)}
					</Card>
				)}
				<TeamMembers team={team} />
				<TeamInvitees team={team} />
				<ReceivedInvitations />
				<Card>
					<ListRow
						icon={isAdmin ? Trash : LogOut}
						title={t(`${exitKey}.action`)}
						color="danger"
						onPress={() => setIsConfirmingExit(true)}
					/>
				</Card>
			</ScrollContent>
			{isConfirmingExit && (
				<ConfirmDialog
					title={t(`${exitKey}.title`, { name: team.name })}
					message={t(`${exitKey}.message`)}
					confirmLabel={t(`${exitKey}.confirm`)}
					isDestructive
					onConfirm={() => (isAdmin ? deleteTeam(client, team.id) : removeTeamMember(client, team.id, client.userId))}
					onClose={() => setIsConfirmingExit(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	identity: { alignItems: "center", gap: SPACING.md, paddingBottom: SPACING.xs },
});
