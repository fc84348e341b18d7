import { router } from "expo-router";
import AtSign from "lucide-react-native/icons/at-sign";
import BellOff from "lucide-react-native/icons/bell-off";
import Pin from "lucide-react-native/icons/pin";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusIcon } from "@/components/chat/status-icon";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { SwipeActions } from "@/components/ui/swipe-actions";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useChangedMessages } from "@/hooks/useChangedMessages";
import { useLastMessagePreview } from "@/hooks/useLastMessagePreview";
import { useRecord } from "@/hooks/useStore";
import { useToday } from "@/hooks/useToday";
import { type ChatListEntry, formatUnreadCount } from "@/src/utils/chat-list";
import { formatListTime } from "@/src/utils/dates";
import { getMessageStatus, getUnsentMessage } from "@/src/utils/messages";
import { getConversationTitle } from "@/src/utils/names";
import { CHAT_AVATAR_SIZE, ChatRowLayout } from "./chat-row-layout";
import { listConversationActions } from "./conversation-actions";
import { ConversationPreview } from "./conversation-preview";

interface ConversationRowProps extends ChatListEntry {
	onOpenMenu(conversationId: string): void;
	onRequestExit(conversationId: string): void;
}

export const ConversationRow = memo(function ConversationRow({
	conversation,
	unsentItem,
	onOpenMenu,
	onRequestExit,
}: ConversationRowProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { id, muted, pinned, unreadCount, hasUnreadMention } = conversation;
	const presence = useRecord(client.stores.presences, conversation.peer?.id);
	const title = getConversationTitle(conversation);
	const [lastMessage = null] = useChangedMessages(conversation.lastMessage ? [conversation.lastMessage] : []);
	const message = unsentItem ? getUnsentMessage(unsentItem, client.userId) : lastMessage;
	const preview = useLastMessagePreview(conversation, message);
	const isOwn = message?.senderId === client.userId && message.kind !== "system";
	const status = isOwn && getMessageStatus(message, conversation.receipts);
	const todayMs = useToday();
	const time = message && formatListTime(message.createdAt, todayMs);
	const labelParts = [
		title,
		unreadCount > 0 && formatUnreadCount(unreadCount),
		hasUnreadMention && t("groups.mentionsYou"),
		pinned && t("chatList.pinned"),
		muted && t("chatList.muted"),
		message && [preview.senderPrefix, preview.text].filter(Boolean).join(" "),
		status && t(`chat.status.${status}`),
		time,
	];

	return (
		<SwipeActions itemId={id} actions={listConversationActions(client, conversation, onRequestExit)}>
			<PressableRow
				aria-label={labelParts.filter(Boolean).join(", ")}
				accessibilityActions={[{ name: "longpress", label: t("common.options") }]}
				onAccessibilityAction={() => onOpenMenu(id)}
				onPress={() => router.navigate(`/chat/${id}`)}
				onLongPress={() => onOpenMenu(id)}
			>
				<ChatRowLayout
					avatar={
						<ConversationAvatar conversation={conversation} size={CHAT_AVATAR_SIZE} isOnline={presence?.online} />
					}
					title={title}
					titleMark={muted && <Icon icon={BellOff} color="textSecondary" size={15} />}
					time={
						message && (
							<>
								{status && <StatusIcon status={status} />}
								<Text variant="caption" color="textSecondary">
									{time}
								</Text>
							</>
						)
					}
					preview={<ConversationPreview conversation={conversation} preview={preview} />}
					badge={
						unreadCount > 0 ? (
							<>
								{hasUnreadMention && <Icon icon={AtSign} color="accent" size={19} />}
								<CountBadge count={unreadCount} isMuted={muted} />
							</>
						) : (
							pinned && <Icon icon={Pin} color="borderStrong" size={16} isFilled />
						)
					}
				/>
			</PressableRow>
		</SwipeActions>
	);
});
