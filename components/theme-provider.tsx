import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { COLORS_BY_SCHEME, type ColorSchemeName } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/theme-context";

interface ThemeProviderProps {
	scheme: ColorSchemeName;
	children: ReactNode;
}

/** Applies `scheme` to the app's components, the navigator, the status bar and the window. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
	const { background } = COLORS_BY_SCHEME[scheme];
	const navigationTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

	useEffect(() => void SystemUI.setBackgroundColorAsync(background), [background]);

	return (
		<ColorSchemeContext value={scheme}>
			<NavigationThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
				<StatusBar style={scheme === "dark" ? "light" : "dark"} />
				{children}
			</NavigationThemeProvider>
		</ColorSchemeContext>
	);
}
