import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { StorageRecoveryScreen } from "@/components/storage-recovery-screen";
import { ThemeProvider } from "@/components/theme-provider";
import { ToastHost } from "@/components/ui/toast-host";
import { useSession } from "@/contexts/session-context";
import { useColorSchemeName } from "@/hooks/useColorSchemeName";
import { useLanguage } from "@/hooks/useLanguage";
import { FONT_FILES } from "@/theme/typography";

export { CrashScreen as ErrorBoundary } from "@/components/crash-screen";

export default function RootLayout(): ReactNode {
	const { status, client, loadSession, discardSession } = useSession();
	const scheme = useColorSchemeName(client);
	const language = useLanguage();
	const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
	const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ThemeProvider scheme={scheme}>
					{status === "unreadable" ? (
						<StorageRecoveryScreen onRetry={loadSession} onDiscard={discardSession} />
					) : (
						// The key discards dates and texts that were memoised in the previous language.
						<Stack key={language} screenOptions={{ headerShown: false }}>
							<Stack.Protected guard={client !== undefined}>
								<Stack.Screen name="(main)" />
							</Stack.Protected>
							<Stack.Protected guard={client === undefined}>
								<Stack.Screen name="(auth)" />
							</Stack.Protected>
						</Stack>
					)}
					<ToastHost />
				</ThemeProvider>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
