import type { UserProfile } from "@tern/protocol/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MemberPicker } from "@/components/groups/member-picker";
import { Button } from "@/components/ui/button";
import { ExitGuard } from "@/components/ui/exit-guard";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { inviteToTeam } from "@/src/actions/teams";
import type { TeamProps } from "./team-gate";

export function InviteScreen({ team }: TeamProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [invitees, setInvitees] = useState<UserProfile[]>([]);
	const [isSent, setIsSent] = useState(false);
	const invitation = useAction(async () => {
		const userIds = invitees.map(({ id }) => id);
		await inviteToTeam(client, team.id, userIds);
		setIsSent(true);
	});

	return (
		<Screen>
			<ScreenHeader title={t("teams.invitePeople")} />
			<MemberPicker selectedUsers={invitees} existingUserIds={team.members.map(({ id }) => id)} onChange={setInvitees}>
				<Button
					label={t("teams.sendInvitations", { count: invitees.length })}
					disabled={invitees.length === 0}
					isBusy={invitation.isPending}
					onPress={invitation.run}
				/>
			</MemberPicker>
			<ExitGuard hasChanges={invitees.length > 0} isSaved={isSent} />
		</Screen>
	);
}
