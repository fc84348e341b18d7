import { isDeletedUser } from "@tern/protocol/users";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { formatMemberCount, formatShortTimer, formatTimer } from "@/src/utils/conversation-text";
import { formatUsername } from "@/src/utils/names";
import { getPresenceText } from "@/src/utils/presence-text";
import { TypingLabel } from "./typing-label";

/** The header has a fixed width. The info screen shows the same facts at any size. */
const MAX_FONT_SCALE = 1.2;

export function ChatSubtitle({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const { stores } = useClient();
	const { id, peer, disappearSeconds } = conversation;
	const typingUserIds = useRecord(stores.typingUserIds, id);
	const presence = useRecord(stores.presences, peer?.id);

	if (isDeletedUser(peer)) return null;
	if (typingUserIds?.length)
		return <TypingLabel conversation={conversation} userIds={typingUserIds} variant="caption" />;
	return (
		<View style={styles.subtitle}>
			<Text
				variant="caption"
				color={presence?.online ? "accent" : "textSecondary"}
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				style={styles.status}
			>
				{peer ? (getPresenceText(presence) ?? formatUsername(peer)) : formatMemberCount(conversation)}
			</Text>
			{disappearSeconds !== null && (
				<View
					accessible
					role="img"
					aria-label={t("groups.timer.label", { duration: formatTimer(disappearSeconds) })}
					style={styles.subtitle}
				>
					<Text variant="caption" color="textSecondary">
						·
					</Text>
					<Icon icon={Timer} color="textSecondary" size={13} />
					<Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
						{formatShortTimer(disappearSeconds)}
					</Text>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	subtitle: { flexDirection: "row", alignItems: "center", gap: 3 },
	status: { flexShrink: 1 },
});
