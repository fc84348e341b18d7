import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemeColors } from "@/theme/theme-context";

/** The root of a screen. It clears the status bar; the bottom inset is left to the content, which may scroll under it. */
export function Screen({ style, ...props }: ViewProps): ReactNode {
	const colors = useThemeColors();
	const insets = useSafeAreaInsets();
	return <View {...props} style={[{ flex: 1, backgroundColor: colors.background, paddingTop: insets.top }, style]} />;
}
