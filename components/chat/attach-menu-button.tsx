import { router } from "expo-router";
import ChartBar from "lucide-react-native/icons/chart-bar";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAttachmentPicker } from "@/components/media/attachment-picker";
import { ActionSheet, type MenuAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";

interface AttachMenuButtonProps {
	conversationId: string;
	consumeReplyToId(): string | undefined;
}

/** The composer's "+" button, with everything that can be sent besides text. */
export function AttachMenuButton({ conversationId, consumeReplyToId }: AttachMenuButtonProps): ReactNode {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	const attachmentPicker = useAttachmentPicker(conversationId, consumeReplyToId);
	const actions: MenuAction[] = [
		...attachmentPicker.actions,
		{
			label: t("chat.poll.title"),
			icon: ChartBar,
			onPress: () =>
				router.push({ pathname: "/chat/[id]/new-poll", params: { id: conversationId, replyToId: consumeReplyToId() } }),
		},
	];

	return (
		<>
			<IconButton icon={Plus} label={t("chat.attach")} onPress={() => setIsOpen(true)} />
			{isOpen && <ActionSheet actions={actions} onClose={() => setIsOpen(false)} />}
			{attachmentPicker.overlay}
		</>
	);
}
