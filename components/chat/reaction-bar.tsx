import { findAnimatedEmoji } from "@tern/protocol/emoji";
import { QUICK_REACTION_CODES } from "@tern/protocol/emoji-catalog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ReactionEmoji } from "./reaction-emoji";

interface ReactionBarProps {
	selectedCode?: string | null;
	onSelect(emojiCode: string): void;
}

/** The quick reactions above a lifted bubble. */
export function ReactionBar({ selectedCode, onSelect }: ReactionBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			{QUICK_REACTION_CODES.map((emojiCode) => (
				<PressableScale
					key={emojiCode}
					aria-label={t("chat.reactWith", { emoji: findAnimatedEmoji(emojiCode)?.unicode })}
					aria-selected={emojiCode === selectedCode}
					onPress={() => onSelect(emojiCode)}
					style={[styles.button, emojiCode === selectedCode && styles.selectedButton]}
				>
					<ReactionEmoji emojiCode={emojiCode} size={34} />
				</PressableScale>
			))}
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
