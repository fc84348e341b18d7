import type { SharedMessage } from "@tern/protocol/assistant";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import type { MessageShard } from "@/src/stores/message-shard";
import { getDisplayName } from "@/src/utils/names";
import { getSharedText, selectSharedMessages } from "@/src/utils/shared-messages";
import { useCurrentUser } from "./useCurrentUser";
import { useRecords } from "./useStore";

export interface SharingScope {
	/** Shares only this message, in place of the recent ones. */
	messageId?: string;
	/** Shares only the recent messages from this sequence on. */
	firstUnreadSequence?: number;
}

interface SharedMessages {
	sharedMessages: SharedMessage[];
	hasDisappearingMessage: boolean;
}

/** The chat's messages as the model will read them. An erased message drops out at once. */
export function useSharedMessages(
	shard: MessageShard,
	{ messageId, firstUnreadSequence = 0 }: SharingScope,
): SharedMessages {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const profiles = useRecords(useClient().stores.profiles).filter((profile) => profile !== "deleted");
	const messages = selectSharedMessages(
		useRecords(shard.messages).filter(({ id, sequence }) =>
			messageId ? id === messageId : sequence >= firstUnreadSequence,
		),
	);

	const sharedMessages = messages.map((message) => {
		const sender = [user, ...profiles].find(({ id }) => id === message.senderId);
		return {
			author: sender ? getDisplayName(sender) : t("people.unknown"),
			isFromUser: sender === user,
			text: getSharedText(message),
		};
	});
	return { sharedMessages, hasDisappearingMessage: messages.some(({ expiresAt }) => expiresAt) };
}
