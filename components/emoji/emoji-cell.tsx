import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import type { EmojiOption } from "@/src/utils/emoji-sections";
import { addSkinTone, type SkinTone } from "@/src/utils/skin-tones";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Emoji } from "./emoji";

export interface EmojiCellProps {
	option: EmojiOption;
	size: number;
	skinTone: SkinTone;
	onSelect(emojiCode: string): void;
	onShowSkinTones(emojiCode: string): void;
}

export function EmojiCell({ option, size, skinTone, onSelect, onShowSkinTones }: EmojiCellProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [playCount, setPlayCount] = useState(0);
	const emojiCode = option.hasSkinTones ? addSkinTone(option.emojiCode, skinTone) : option.emojiCode;

	function handlePress(): void {
		setPlayCount(playCount + 1);
		onSelect(emojiCode);
	}

	function handleLongPress(): void {
		if (option.hasSkinTones) onShowSkinTones(option.emojiCode);
		else setPlayCount(playCount + 1);
	}

	return (
		<Pressable
			role="button"
			aria-label={option.name}
			accessibilityActions={option.hasSkinTones ? [{ name: "skinTone", label: t("emoji.chooseSkinTone") }] : undefined}
			onAccessibilityAction={handleLongPress}
			onPress={handlePress}
			onLongPress={handleLongPress}
			style={({ pressed }) => [styles.cell, { width: size, height: size }, pressed && styles.pressedCell]}
		>
			<Emoji emojiCode={emojiCode} size={size - SPACING.md} playKey={playCount || undefined} />
		</Pressable>
	);
}

const useStyles = createStylesHook((colors) => ({
	cell: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.sm },
	pressedCell: { backgroundColor: colors.surfacePressed },
}));
