import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILIES = {
	regular: "Inter_400Regular",
	medium: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
} as const;

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: "Menlo", default: "monospace" });

export type FontWeight = keyof typeof FONT_FAMILIES;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight, letterSpacing: number): TextStyle {
	return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], letterSpacing };
}

export const TYPOGRAPHY = {
	wordmark: createTextStyle(60, 64, "bold", -0.5),
	largeTitle: createTextStyle(32, 38, "bold", -1),
	title: createTextStyle(24, 30, "bold", -0.6),
	heading: createTextStyle(20, 25, "semibold", -0.45),
	body: createTextStyle(17, 22, "regular", -0.3),
	bodyStrong: createTextStyle(17, 22, "semibold", -0.3),
	bodySmall: createTextStyle(15, 20, "regular", -0.2),
	caption: createTextStyle(13, 18, "regular", 0),
	label: createTextStyle(11, 14, "medium", 0),
};

export type TypographyName = keyof typeof TYPOGRAPHY;

/** For user-written text, which runs in its own direction. */
export const DIRECTION_STYLES: Record<"ltr" | "rtl", TextStyle> = {
	ltr: { writingDirection: "ltr", textAlign: "left" },
	rtl: { writingDirection: "rtl", textAlign: "right" },
};
