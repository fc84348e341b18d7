import { convertToUnicodeText } from "@tern/protocol/emoji";
import type { Message } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { CHAT_AVATAR_SIZE, ChatRowLayout } from "@/components/chat-list/chat-row-layout";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { PressableRow } from "@/components/ui/pressable-row";
import { Span, Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useProfile, useShortName, useUserName } from "@/hooks/useProfile";
import { useRecord } from "@/hooks/useStore";
import { formatListTime } from "@/src/utils/dates";
import { getConversationTitle } from "@/src/utils/names";
import { createExcerpt, findMatchingText } from "@/src/utils/search-highlight";
import { createStylesHook } from "@/theme/theme-context";

interface MessageResultRowProps {
	message: Message;
	terms: string[];
	/** Within one chat, a row is titled with the sender instead of the chat. */
	isSingleChat: boolean;
	onPress(message: Message): void;
}

export function MessageResultRow({ message, terms, isSingleChat, onPress }: MessageResultRowProps): ReactNode {
	const styles = useStyles();
	const { stores, userId } = useClient();
	const conversation = useRecord(stores.conversations, message.conversationId);
	const sender = useProfile(message.senderId);
	const senderName = useUserName(message.senderId);
	const senderShortName = useShortName(message.senderId);
	if (!conversation) return null;

	const isTitledWithSender = isSingleChat && conversation.type !== "channel";
	const title = isTitledWithSender ? senderName : getConversationTitle(conversation);
	const isSenderAmbiguous =
		conversation.type === "group" || (conversation.type === "direct" && message.senderId === userId);
	const prefix = !isSingleChat && isSenderAmbiguous ? `${senderShortName}: ` : "";
	const segments = createExcerpt(convertToUnicodeText(findMatchingText(message, terms) ?? ""), terms);
	const excerpt = segments.map(({ text }) => text).join("");
	const time = formatListTime(message.createdAt);

	return (
		<PressableRow aria-label={[title, prefix + excerpt, time].join(", ")} onPress={() => onPress(message)}>
			<ChatRowLayout
				avatar={
					isTitledWithSender ? (
						<UserAvatar user={sender} size={CHAT_AVATAR_SIZE} />
					) : (
						<ConversationAvatar conversation={conversation} size={CHAT_AVATAR_SIZE} />
					)
				}
				title={title}
				time={
					<Text variant="caption" color="textSecondary">
						{time}
					</Text>
				}
				preview={
					<UserText text={excerpt} variant="bodySmall" color="textSecondary" numberOfLines={2}>
						{prefix}
						{segments.map(({ text, startIndex, isMatch }) =>
							isMatch ? (
								<Span key={startIndex} color="accent" style={styles.match}>
									{text}
								</Span>
							) : (
								text
							),
						)}
					</UserText>
				}
			/>
		</PressableRow>
	);
}

const useStyles = createStylesHook((colors) => ({
	match: { backgroundColor: colors.accentSubtle },
}));
