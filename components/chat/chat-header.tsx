import type { Conversation } from "@tern/protocol/conversations";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AskJunoButton } from "@/components/assistant/ask-juno-button";
import { CallButtons } from "@/components/call/call-buttons";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { BackButton } from "@/components/ui/back-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { getConversationTitle } from "@/src/utils/names";
import { SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ChatSubtitle } from "./chat-subtitle";

/** On a narrower screen, or with larger text, the name needs the avatar's room. */
const MIN_WIDTH_FOR_AVATAR = 340;

interface ChatHeaderProps {
	conversation: Conversation;
}

export function ChatHeader({ conversation }: ChatHeaderProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { width, fontScale } = useWindowDimensions();
	return (
		<View style={styles.header}>
			<BackButton variant="plain" />
			<PressableScale
				accessibilityHint={t("groups.info")}
				onPress={() => router.navigate(`/chat/${conversation.id}/info`)}
				style={styles.identity}
			>
				{width / fontScale >= MIN_WIDTH_FOR_AVATAR && <ConversationAvatar conversation={conversation} size={40} />}
				<View style={styles.titles}>
					<Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
						{getConversationTitle(conversation)}
					</Text>
					<ChatSubtitle conversation={conversation} />
				</View>
			</PressableScale>
			<CallButtons conversation={conversation} variant="header" />
			<AskJunoButton conversation={conversation} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	header: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		paddingRight: SPACING.sm,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	identity: { flex: 1, minHeight: SIZE.touchTarget, flexDirection: "row", alignItems: "center", gap: 10 },
	titles: { flex: 1 },
	title: { textAlign: "left" },
}));
