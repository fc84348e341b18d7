import type { MeetingMember } from "@tern/protocol/meetings";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { getDisplayName } from "@/src/utils/names";
import type { MeetingProps } from "./meeting-gate";

const COLLAPSED_MEMBER_COUNT = 10;

export function MembersCard({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const { userId } = useClient();
	const [isExpanded, setIsExpanded] = useState(false);
	const members = isExpanded ? meeting.members : meeting.members.slice(0, COLLAPSED_MEMBER_COUNT);

	function describeMember({ role, response, hasJoined }: MeetingMember): string {
		if (role !== "invitee") return t(`meetings.roles.${role}`);
		if (meeting.state === "ended" && meeting.startedAt) return t(hasJoined ? "meetings.attended" : "meetings.absent");
		return t(`meetings.responses.${response}`);
	}

	return (
		<Card title={t("meetings.people")}>
			{members.map((member) => (
				<ListRow
					key={member.user.id}
					title={member.user.id === userId ? t("people.you") : getDisplayName(member.user)}
					leading={<UserAvatar user={member.user} size={32} />}
					value={describeMember(member)}
				/>
			))}
			{members.length < meeting.members.length && (
				<ListRow
					title={t("meetings.showAll", { memberCount: meeting.members.length })}
					color="accent"
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</Card>
	);
}
