import type { Conversation } from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TypingLabel } from "@/components/chat/typing-label";
import { Span, Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import type { LastMessagePreview } from "@/hooks/useLastMessagePreview";
import { useRecord } from "@/hooks/useStore";
import { getTextPreview } from "@/src/utils/message-preview";
import { SPACING } from "@/theme/metrics";

const PREVIEW_PROPS = { variant: "bodySmall", color: "textSecondary", numberOfLines: 1 } as const;

interface ConversationPreviewProps {
	conversation: Conversation;
	preview: LastMessagePreview;
}

/** The second line of a chat row: typing, else a draft, else the latest message. */
export function ConversationPreview({ conversation, preview }: ConversationPreviewProps): ReactNode {
	const { t } = useTranslation();
	const { stores } = useClient();
	const typingUserIds = useRecord(stores.typingUserIds, conversation.id);
	const draft = useRecord(stores.drafts, conversation.id);

	if (typingUserIds?.length)
		return <TypingLabel conversation={conversation} userIds={typingUserIds} variant="bodySmall" />;
	if (draft && conversation.unreadCount === 0) {
		return (
			<Text {...PREVIEW_PROPS}>
				<Span color="danger">{t("chatList.draft")}</Span> {getTextPreview(draft)}
			</Text>
		);
	}
	if (!preview.senderPrefix) return <UserText {...PREVIEW_PROPS} text={preview.text} />;
	return (
		<View style={styles.line}>
			<Text {...PREVIEW_PROPS} color="textPrimary" style={styles.sender}>
				{preview.senderPrefix}
			</Text>
			<UserText {...PREVIEW_PROPS} text={preview.text} style={styles.text} />
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: SPACING.xs },
	sender: { flexShrink: 0, maxWidth: "50%" },
	text: { flex: 1 },
});
