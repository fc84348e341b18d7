import { isAdminRole } from "@tern/protocol/conversations";
import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { GalleryRow } from "@/components/media/gallery-row";
import { PinnedMessagesRow } from "@/components/pins/pinned-messages-row";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { TimerRow } from "./timer-row";

/** The card of a conversation's settings and collections. */
export function InfoRows({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Card>
			{isAdminRole(conversation.role) && (
				<ListRow
					icon={Link}
					title={t("groups.invite.title")}
					hasChevron
					onPress={() => router.navigate(`/chat/${conversation.id}/invite-link`)}
				/>
			)}
			<TimerRow conversation={conversation} />
			<PinnedMessagesRow conversationId={conversation.id} />
			<GalleryRow conversationId={conversation.id} />
		</Card>
	);
}
