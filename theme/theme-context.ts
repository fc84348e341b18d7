import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { COLORS_BY_SCHEME, type ColorSchemeName, type ThemeColors } from "./colors";

/** The root provides the user's scheme. A screen that is always light or dark provides its own. */
export const ColorSchemeContext = createContext<ColorSchemeName>("light");

export function useThemeColors(): ThemeColors {
	return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns a hook that gives the styles for the current scheme. Both variants are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
	buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
	const stylesByScheme = {
		light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
		dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
	};
	return function useStyles() {
		return stylesByScheme[use(ColorSchemeContext)];
	};
}
