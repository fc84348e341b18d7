import type { TeamMember } from "@tern/protocol/teams";
import type { UserProfile } from "@tern/protocol/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MEMBER_AVATAR_SIZE } from "@/components/groups/member-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { removeTeamInvitation } from "@/src/actions/teams";
import { getDisplayName } from "@/src/utils/names";
import { showErrorToast } from "@/src/utils/toast";
import type { TeamProps } from "./team-gate";
import { TeamMemberMenu } from "./team-member-menu";

function getRowProps(user: UserProfile): ListRowProps {
	return {
		leading: <UserAvatar user={user} size={MEMBER_AVATAR_SIZE} />,
		title: getDisplayName(user),
		subtitle: `@${user.username}`,
	};
}

export function TeamMembers({ team }: TeamProps): ReactNode {
	const { t } = useTranslation();
	const isAdmin = team.adminId === useClient().userId;
	const [selectedMember, setSelectedMember] = useState<TeamMember>();
	return (
		<>
			<Card
				title={t("teams.memberCount", { count: team.members.length })}
				footer={t(isAdmin ? "teams.adminHint" : "teams.invitation.message")}
			>
				{team.members.map((member) => (
					<ListRow
						key={member.id}
						{...getRowProps(member)}
						{...(member.id === team.adminId && { subtitle: t("teams.adminUsername", { username: member.username }) })}
						trailing={member.hasSeat && <Tag label={t("teams.seat")} />}
						onPress={isAdmin && member.id !== team.adminId ? () => setSelectedMember(member) : undefined}
					/>
				))}
			</Card>
			<TeamMemberMenu teamId={team.id} member={selectedMember} onClose={() => setSelectedMember(undefined)} />
		</>
	);
}

export function TeamInvitees({ team }: TeamProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	if (team.invitees.length === 0) return null;
	return (
		<Card title={t("teams.invited")}>
			{team.invitees.map((invitee) => (
				<ListRow
					key={invitee.id}
					{...getRowProps(invitee)}
					trailing={
						<Button
							label={t("common.cancel")}
							aria-label={t("teams.cancelInvitation", { name: getDisplayName(invitee) })}
							variant="elevated"
							size="small"
							onPress={() => removeTeamInvitation(client, team.id, invitee.id).catch(showErrorToast)}
						/>
					}
				/>
			))}
		</Card>
	);
}
