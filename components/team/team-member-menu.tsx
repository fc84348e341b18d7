import type { TeamMember } from "@tern/protocol/teams";
import Armchair from "lucide-react-native/icons/armchair";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/action-sheet";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { OverlayModal } from "@/components/ui/overlay";
import { useClient } from "@/contexts/session-context";
import { removeTeamMember, setTeamSeat } from "@/src/actions/teams";
import { getDisplayName } from "@/src/utils/names";
import { showErrorToast } from "@/src/utils/toast";

interface TeamMemberMenuProps {
	teamId: string;
	/** The menu is open while this is set. */
	member: TeamMember | undefined;
	onClose(): void;
}

export function TeamMemberMenu({ teamId, member, onClose }: TeamMemberMenuProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [memberToRemove, setMemberToRemove] = useState<TeamMember>();
	const closeDialog = (): void => setMemberToRemove(undefined);
	if (!member && !memberToRemove) return null;
	return (
		<OverlayModal onClose={member ? onClose : closeDialog}>
			{member && (
				<ActionSheet
					title={getDisplayName(member)}
					actions={[
						{
							label: t(member.hasSeat ? "teams.unassignSeat" : "teams.assignSeat"),
							icon: Armchair,
							onPress: () => setTeamSeat(client, teamId, member.id, !member.hasSeat).catch(showErrorToast),
						},
						{
							label: t("teams.remove.action"),
							icon: UserRoundMinus,
							isDestructive: true,
							onPress: () => setMemberToRemove(member),
						},
					]}
					onClose={onClose}
				/>
			)}
			{memberToRemove && (
				<ConfirmDialog
					title={t("teams.remove.title", { name: getDisplayName(memberToRemove) })}
					message={t("teams.remove.message")}
					confirmLabel={t("teams.remove.confirm")}
					isDestructive
					onConfirm={() => removeTeamMember(client, teamId, memberToRemove.id)}
					onClose={closeDialog}
				/>
			)}
		</OverlayModal>
	);
}
