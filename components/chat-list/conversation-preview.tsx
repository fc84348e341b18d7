import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TypingLabel } from "@/components/chat/typing-label";
import { Span, Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { getMessagePreview, getTextPreview } from "@/src/utils/message-preview";

const PREVIEW_PROPS = { variant: "bodySmall", color: "textSecondary", numberOfLines: 1 } as const;

interface ConversationPreviewProps {
	conversation: Conversation;
	message: Message | null;
}

/** The second line of a chat row: typing, else a draft, else the latest message. */
export function ConversationPreview({ conversation, message }: ConversationPreviewProps): ReactNode {
	const { t } = useTranslation();
	const { stores } = useClient();
	const typingUserIds = useRecord(stores.typingUserIds, conversation.id);
	const draft = useRecord(stores.drafts, conversation.id);

	if (typingUserIds?.length) return <TypingLabel variant="bodySmall" />;
	if (draft && conversation.unreadCount === 0) {
		return (
			<Text {...PREVIEW_PROPS}>
				<Span color="danger">{t("chatList.draft")}</Span> {getTextPreview(draft)}
			</Text>
		);
	}
	return <UserText {...PREVIEW_PROPS} text={message ? getMessagePreview(message) : t("chatList.noMessages")} />;
}
