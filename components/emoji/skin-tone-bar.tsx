import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { addSkinTone, SKIN_TONES, type SkinTone } from "@/src/utils/skin-tones";
import { RADIUS, SIZE } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Emoji } from "./emoji";

interface SkinToneBarProps {
	emojiCode: string;
	onSelect(skinTone: SkinTone): void;
	onCancel(): void;
}

export function SkinToneBar({ emojiCode, onSelect, onCancel }: SkinToneBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.bar}>
			{SKIN_TONES.map((skinTone) => (
				<PressableScale
					key={skinTone}
					aria-label={t(`emoji.skinTones.${skinTone}`)}
					onPress={() => onSelect(skinTone)}
					style={styles.option}
				>
					<Emoji emojiCode={addSkinTone(emojiCode, skinTone)} size={SIZE.smallControl} />
				</PressableScale>
			))}
			<IconButton icon={X} label={t("common.cancel")} variant="plain" onPress={onCancel} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bar: { flex: 1, flexDirection: "row", borderRadius: RADIUS.full, backgroundColor: colors.surface },
	option: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
