import { useQuery } from "@tanstack/react-query";
import type { UserProfile } from "@tern/protocol/users";
import { differenceBy } from "es-toolkit/array/differenceBy";
import { unionBy } from "es-toolkit/array/unionBy";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getTeamQuery } from "@/src/api/billing-queries";

function getUserId({ id }: UserProfile): string {
	return id;
}

interface InviteTeamRowProps {
	invitees: UserProfile[];
	onChange(invitees: UserProfile[]): void;
}

/** Adds every teammate to a meeting's invitees. Absent for a user without teammates. */
export function InviteTeamRow({ invitees, onChange }: InviteTeamRowProps): ReactNode {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const { data: team } = useQuery(getTeamQuery(useClient(), user.teamId));
	const teammates = team?.members.filter(({ id }) => id !== user.id) ?? [];
	if (teammates.length === 0) return null;
	return (
		<SwitchRow
			icon={UsersRound}
			title={t("teams.inviteToMeeting")}
			subtitle={team?.name}
			isOn={differenceBy(teammates, invitees, getUserId).length === 0}
			onChange={(isOn) =>
				onChange(isOn ? unionBy(invitees, teammates, getUserId) : differenceBy(invitees, teammates, getUserId))
			}
		/>
	);
}
