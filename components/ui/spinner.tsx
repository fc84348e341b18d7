import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { useThemeColors } from "@/theme/theme-context";

interface SpinnerProps {
	color?: ColorToken;
	style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = "textSecondary", style }: SpinnerProps): ReactNode {
	const { t } = useTranslation();
	return <ActivityIndicator aria-label={t("common.loading")} color={useThemeColors()[color]} style={style} />;
}
