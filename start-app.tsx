import "@expo/metro-runtime";
import "@/src/i18n";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, use } from "react";
import { SessionProvider } from "@/components/session-provider";
import { ServicesContext } from "@/contexts/services-context";
import { listenForDismissals } from "@/src/actions/notifications";
import { listenForSystemCalls } from "@/src/actions/system-calls";
import { setCrashReporter } from "@/src/logger/logger";
import type { Services } from "@/src/services/types";

/** Every entry point calls this. Routes load after `rendererReady`, when an entry must set up Skia first. */
export function startApp(services: Services, rendererReady?: Promise<void>): void {
	setCrashReporter(services.crashReporter);
	listenForDismissals(services.push);
	listenForSystemCalls(services);
	void SplashScreen.preventAutoHideAsync();
	registerRootComponent(function App(): ReactNode {
		if (rendererReady) use(rendererReady);
		return (
			<ServicesContext value={services}>
				<SessionProvider>
					<ExpoRoot context={require.context("./app")} />
				</SessionProvider>
			</ServicesContext>
		);
	});
}
