import type { Conversation } from "@tern/protocol/conversations";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { BackButton } from "@/components/ui/back-button";
import { Text } from "@/components/ui/text";
import { getConversationTitle } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ChatSubtitle } from "./chat-subtitle";

interface ChatHeaderProps {
	conversation: Conversation;
}

export function ChatHeader({ conversation }: ChatHeaderProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.header}>
			<BackButton variant="plain" />
			<View style={styles.identity}>
				<ConversationAvatar conversation={conversation} size={40} />
				<View style={styles.titles}>
					<Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.title}>
						{getConversationTitle(conversation)}
					</Text>
					<ChatSubtitle conversation={conversation} />
				</View>
			</View>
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
	identity: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10 },
	titles: { flex: 1 },
	title: { textAlign: "left" },
}));
