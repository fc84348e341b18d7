import type { Message } from "@tern/protocol/messages";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Emoji } from "@/components/emoji/emoji";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { toggleReaction } from "@/src/actions/message-changes";
import { getEmojiName } from "@/src/utils/emoji-sections";
import { playHaptic } from "@/src/utils/haptics";
import { showErrorToast } from "@/src/utils/toast";
import { MOTION, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { MessageInfoSheet } from "./message-info-sheet";

/** Returns the handler for a tap on a reaction. */
export function useToggleReaction(message: Message): (emojiCode: string) => void {
	const client = useClient();
	return (emojiCode) => {
		playHaptic("light");
		toggleReaction(client, message, emojiCode).catch(showErrorToast);
	};
}

interface MessageReactionsProps {
	message: Message;
	isOwn: boolean;
}

/** The chips under a bubble. A tap toggles that reaction, and a long press shows who reacted. */
export function MessageReactions({ message, isOwn }: MessageReactionsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const handleToggle = useToggleReaction(message);
	const [isInfoOpen, setIsInfoOpen] = useState(false);

	return (
		<View style={[styles.chips, isOwn && styles.ownChips]}>
			{message.reactions.map(({ emojiCode, reactionCount }) => {
				const isSelected = emojiCode === message.ownReaction;
				return (
					<Animated.View key={emojiCode} entering={ZoomIn.duration(MOTION.fadeMs)}>
						<PressableScale
							role="checkbox"
							aria-checked={isSelected}
							aria-label={t("chat.reactionCount", {
								emoji: getEmojiName(emojiCode),
								count: reactionCount,
							})}
							accessibilityActions={[{ name: "longpress", label: t("chat.showReactions") }]}
							onAccessibilityAction={() => setIsInfoOpen(true)}
							hitSlop={{ top: SPACING.md, bottom: SPACING.md }}
							onPress={() => handleToggle(emojiCode)}
							onLongPress={() => setIsInfoOpen(true)}
							style={[styles.chip, isSelected && styles.selectedChip]}
						>
							<Emoji emojiCode={emojiCode} size={20} playKey={reactionCount} />
							<Text variant="caption" weight="semibold" color={isSelected ? "accent" : "textPrimary"}>
								{reactionCount}
							</Text>
						</PressableScale>
					</Animated.View>
				);
			})}
			{isInfoOpen && <MessageInfoSheet message={message} onClose={() => setIsInfoOpen(false)} />}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	chips: {
		maxWidth: "79%",
		flexDirection: "row",
		flexWrap: "wrap",
		gap: SPACING.xs,
		paddingTop: SPACING.xs,
		paddingBottom: SPACING.xxs,
	},
	ownChips: { justifyContent: "flex-end" },
	chip: {
		minHeight: 28,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingLeft: SPACING.md,
		paddingRight: 10,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surface,
	},
	selectedChip: { backgroundColor: colors.accentSubtle },
}));
