import type { SharedMessage } from "@tern/protocol/assistant";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import type { MessageShard } from "@/src/stores/message-shard";
import { getDisplayName } from "@/src/utils/names";
import { getSharedText, selectSharedMessages } from "@/src/utils/shared-messages";
import { useCurrentUser } from "./useCurrentUser";
import { useRecords } from "./useStore";

/** The chat's recent messages, or only `messageId`, as the model will read them. An erased message drops out at once. */
export function useSharedMessages(shard: MessageShard, messageId?: string): SharedMessage[] {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const profiles = useRecords(useClient().stores.profiles).filter((profile) => profile !== "deleted");
	const messages = useRecords(shard.messages).filter(({ id }) => messageId === undefined || id === messageId);

	return selectSharedMessages(messages).map((message) => {
		const sender = [user, ...profiles].find(({ id }) => id === message.senderId);
		return {
			author: sender ? getDisplayName(sender) : t("people.unknown"),
			isFromUser: sender === user,
			text: getSharedText(message),
		};
	});
}
