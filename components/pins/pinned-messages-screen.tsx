import { type Conversation, canManageConversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { IconButton } from "@/components/ui/icon-button";
import { PressableRow } from "@/components/ui/pressable-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { Span, Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { usePinnedMessages } from "@/hooks/usePinnedMessages";
import { useSenderName } from "@/hooks/useSenderName";
import { setMessagePinned } from "@/src/actions/message-changes";
import { formatListTime } from "@/src/utils/dates";
import { getMessagePreview } from "@/src/utils/message-preview";
import { showErrorToast } from "@/src/utils/toast";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface PinnedMessagesScreenProps {
	conversation: Conversation;
}

export function PinnedMessagesScreen({ conversation }: PinnedMessagesScreenProps): ReactNode {
	const { t } = useTranslation();
	const { messages, query } = usePinnedMessages(conversation.id);
	const canUnpin = canManageConversation(conversation);

	function renderPlaceholder(): ReactNode {
		if (query.isPending) return <SkeletonRows />;
		if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
		const message = t(canUnpin ? "chat.pins.emptyMessage" : "chat.pins.emptyMemberMessage");
		return <EmptyState icon={Pin} title={t("chat.pins.emptyTitle")} message={message} />;
	}

	return (
		<Screen>
			<ScreenHeader title={t("chat.pins.title")} />
			<ConnectionBanner />
			<ScrollContent>
				{messages.length === 0 && renderPlaceholder()}
				{messages.map((message) => (
					<PinnedMessageCard key={message.id} message={message} canUnpin={canUnpin} />
				))}
			</ScrollContent>
		</Screen>
	);
}

interface PinnedMessageCardProps {
	message: Message;
	canUnpin: boolean;
}

function PinnedMessageCard({ message, canUnpin }: PinnedMessageCardProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	const senderName = useSenderName(message);
	return (
		<View style={styles.card}>
			<PressableRow
				accessibilityHint={t("chat.goToMessage")}
				onPress={() => router.dismissTo(`/chat/${message.conversationId}?messageId=${message.id}`)}
				style={styles.content}
			>
				<Text variant="caption" color="textSecondary" numberOfLines={1}>
					<Span weight="semibold" color="accent">
						{senderName}
					</Span>{" "}
					· {formatListTime(message.createdAt)}
				</Text>
				<UserText text={getMessagePreview(message)} numberOfLines={3} />
			</PressableRow>
			{canUnpin && (
				<IconButton
					icon={PinOff}
					label={t("chat.pins.unpin")}
					variant="plain"
					onPress={() => setMessagePinned(client, message.id, false).catch(showErrorToast)}
					style={styles.unpinButton}
				/>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		overflow: "hidden",
		borderRadius: RADIUS.lg,
		backgroundColor: colors.surface,
	},
	content: { flex: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
	unpinButton: { marginRight: SPACING.sm },
}));
