import { QUICK_REACTION_CODES } from "@tern/protocol/emoji-catalog";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Emoji } from "@/components/emoji/emoji";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { getEmojiName } from "@/src/utils/emoji-sections";
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface ReactionBarProps {
	selectedCode?: string | null;
	onSelect(emojiCode: string): void;
	onShowAll(): void;
}

/** The quick reactions above a lifted bubble. */
export function ReactionBar({ selectedCode, onSelect, onShowAll }: ReactionBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			{QUICK_REACTION_CODES.map((emojiCode) => (
				<PressableScale
					key={emojiCode}
					aria-label={t("chat.reactWith", { emoji: getEmojiName(emojiCode) })}
					aria-selected={emojiCode === selectedCode}
					onPress={() => onSelect(emojiCode)}
					style={[styles.button, emojiCode === selectedCode && styles.selectedButton]}
				>
					<Emoji emojiCode={emojiCode} size={34} playKey={emojiCode} />
				</PressableScale>
			))}
			<IconButton icon={Plus} label={t("emoji.moreReactions")} onPress={onShowAll} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bar: {
		maxWidth: "100%",
		flexDirection: "row",
		gap: SPACING.xxs,
		padding: SPACING.sm,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surfaceElevated,
		boxShadow: FLOATING_SHADOW,
	},
	button: {
		width: SIZE.touchTarget,
		height: SIZE.touchTarget,
		flexShrink: 1,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
	},
	selectedButton: { backgroundColor: colors.accentSubtle },
}));
