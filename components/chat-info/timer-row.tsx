import { canManageConversation, DISAPPEAR_SECONDS_OPTIONS } from "@tern/protocol/conversations";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { ListRow } from "@/components/ui/list-row";
import { SelectRow } from "@/components/ui/select-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { updateConversation } from "@/src/actions/conversations";
import { formatTimer } from "@/src/utils/conversation-text";

export function TimerRow({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const update = useAction((disappearSeconds: number | null) =>
		updateConversation(client, conversation.id, { disappearSeconds }),
	);

	if (!canManageConversation(conversation))
		return <ListRow icon={Timer} title={t("groups.timer.title")} value={formatTimer(conversation.disappearSeconds)} />;
	return (
		<SelectRow
			icon={Timer}
			title={t("groups.timer.title")}
			message={t("groups.timer.message")}
			options={[null, ...DISAPPEAR_SECONDS_OPTIONS].map((value) => ({ value, label: formatTimer(value) }))}
			value={conversation.disappearSeconds}
			onChange={update.run}
		/>
	);
}
