import type { SharedMessage } from "@tern/protocol/assistant";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import type { MessageShard } from "@/src/stores/message-shard";
import { getDisplayName } from "@/src/utils/names";
import { getSharedText, selectSharedMessages, selectUnreadMessages } from "@/src/utils/shared-messages";
import { useCurrentUser } from "./useCurrentUser";
import { useRecords, useStoreValue } from "./useStore";

export interface SharingScope {
	/** Shares only this message, in place of the recent ones. */
	messageId?: string;
	/** Shares the messages from this sequence on, in place of the recent ones. */
	firstUnreadSequence?: number;
}

interface SharedMessages {
	sharedMessages: SharedMessage[];
	hasDisappearingMessage: boolean;
	/** Whether there are, or may be, unread messages before `sharedMessages`. */
	omitsUnreadMessages: boolean;
}

/** The chat's messages as the model will read them. An erased message drops out at once. */
export function useSharedMessages(
	shard: MessageShard,
	{ messageId, firstUnreadSequence }: SharingScope,
): SharedMessages {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const profiles = useRecords(useClient().stores.profiles).filter((profile) => profile !== "deleted");
	const loadedMessages = useRecords(shard.messages).filter(({ id }) => !messageId || id === messageId);
	const hasWholeHistory = useStoreValue(shard.cursor)?.oldestCachedSequence === 0;
	const { messages, isPartial } =
		firstUnreadSequence === undefined
			? { messages: selectSharedMessages(loadedMessages), isPartial: false }
			: selectUnreadMessages(loadedMessages, firstUnreadSequence, hasWholeHistory);

	const sharedMessages = messages.map((message) => {
		const sender = [user, ...profiles].find(({ id }) => id === message.senderId);
		return {
			author: sender ? getDisplayName(sender) : t("people.unknown"),
			isFromUser: sender === user,
			text: getSharedText(message),
		};
	});
	return {
		sharedMessages,
		omitsUnreadMessages: isPartial,
		hasDisappearingMessage: messages.some(({ expiresAt }) => expiresAt),
	};
}
