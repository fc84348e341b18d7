import type { Conversation } from "@tern/protocol/conversations";
import { router } from "expo-router";
import ChartBar from "lucide-react-native/icons/chart-bar";
import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAttachmentPicker } from "@/components/media/attachment-picker";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { OverlayModal } from "@/components/ui/overlay";
import { Spinner } from "@/components/ui/spinner";
import { SIZE } from "@/theme/metrics";

interface AttachMenuButtonProps {
	conversation: Conversation;
	consumeReplyToId(): string | undefined;
	/** The sheet that replaces the menu. Omitted when the composer's text cannot be scheduled. */
	renderSendLater?(onClose: () => void): ReactNode;
}

/** The composer's "+" button, with everything that can be sent besides text. */
export function AttachMenuButton({
	conversation,
	consumeReplyToId,
	renderSendLater,
}: AttachMenuButtonProps): ReactNode {
	const conversationId = conversation.id;
	const { t } = useTranslation();
	const [openSheet, setOpenSheet] = useState<"menu" | "sendLater">();
	const closeSheet = (): void => setOpenSheet(undefined);
	const attachmentPicker = useAttachmentPicker(conversationId, consumeReplyToId);
	const actions: MenuAction[] = [
		...attachmentPicker.actions,
		{
			label: t("chat.poll.title"),
			icon: ChartBar,
			onPress: () =>
				router.navigate({
					pathname: "/chat/[id]/new-poll",
					params: { id: conversationId, replyToId: consumeReplyToId() },
				}),
		},
	];
	if (conversation.type !== "channel") {
		actions.push({
			label: t("planning.chatMeeting.label"),
			icon: Video,
			onPress: () => router.navigate(`/chat/${conversationId}/new-meeting`),
		});
	}
	if (renderSendLater)
		actions.push({ label: t("planning.sendLater.title"), icon: Clock, onPress: () => setOpenSheet("sendLater") });

	return (
		<>
			{attachmentPicker.isPicking ? (
				<Spinner style={styles.spinner} />
			) : (
				<IconButton icon={Plus} label={t("chat.attach")} onPress={() => setOpenSheet("menu")} />
			)}
			{openSheet && (
				<OverlayModal onClose={closeSheet}>
					{openSheet === "menu" ? (
						<ActionSheet actions={actions} onClose={closeSheet} />
					) : (
						renderSendLater?.(closeSheet)
					)}
				</OverlayModal>
			)}
			{attachmentPicker.overlay}
		</>
	);
}

const styles = StyleSheet.create({
	spinner: { width: SIZE.touchTarget, height: SIZE.touchTarget },
});
