import type { Member } from "@tern/protocol/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { getDisplayName } from "@/src/utils/names";
import { getPresenceText } from "@/src/utils/presence-text";

export const MEMBER_AVATAR_SIZE = 38;

interface MemberRowProps {
	member: Member;
	/** Not called for the user's own row. */
	onSelect(member: Member): void;
}

export function MemberRow({ member, onSelect }: MemberRowProps): ReactNode {
	const { t } = useTranslation();
	const { stores, userId } = useClient();
	const presence = useRecord(stores.presences, member.id);
	const isCurrentUser = member.id === userId;
	const { role } = member;
	return (
		<ListRow
			leading={<UserAvatar user={member} size={MEMBER_AVATAR_SIZE} />}
			title={isCurrentUser ? t("people.you") : getDisplayName(member)}
			subtitle={getPresenceText(presence) ?? `@${member.username}`}
			value={role === "owner" || role === "admin" ? t(`groups.roles.${role}`) : undefined}
			onPress={isCurrentUser ? undefined : () => onSelect(member)}
		/>
	);
}
