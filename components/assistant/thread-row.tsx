import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChatRowLayout } from "@/components/chat-list/chat-row-layout";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import type { AssistantThread } from "@/src/utils/assistant-cipher";
import { formatListTime } from "@/src/utils/dates";
import { playHaptic } from "@/src/utils/haptics";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import { getTextPreview } from "@/src/utils/message-preview";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ThreadMenu } from "./thread-menu";

interface ThreadRowProps {
	thread: AssistantThread;
}

export function ThreadRow({ thread }: ThreadRowProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [firstLine = ""] = convertMarkdownToText(thread.lastMessage.content).split("\n");

	function openMenu(): void {
		playHaptic("medium");
		setIsMenuOpen(true);
	}

	return (
		<>
			<PressableRow
				accessibilityActions={[{ name: "longpress", label: t("common.options") }]}
				onAccessibilityAction={openMenu}
				onLongPress={openMenu}
				onPress={() => router.navigate(`/juno/${thread.id}`)}
			>
				<ChatRowLayout
					avatar={
						<View style={styles.iconCircle}>
							<Icon icon={MessageCircle} color="accent" />
						</View>
					}
					title={thread.topic}
					time={
						<Text variant="caption" color="textSecondary" style={styles.time}>
							{formatListTime(thread.updatedAt)}
						</Text>
					}
					preview={
						<UserText text={getTextPreview(firstLine)} variant="bodySmall" color="textSecondary" numberOfLines={1} />
					}
				/>
			</PressableRow>
			{isMenuOpen && <ThreadMenu thread={thread} onClose={() => setIsMenuOpen(false)} />}
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	iconCircle: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.accentSubtle },
	time: { flexShrink: 0 },
}));
