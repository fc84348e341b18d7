import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ErrorState } from "@/components/ui/error-state";
import { MessageScreen } from "@/components/ui/message-screen";
import { useColorSchemeName } from "@/hooks/useColorSchemeName";
import { getModuleLogger } from "@/src/logger/logger";
import { ThemeProvider } from "./theme-provider";

const logger = getModuleLogger("error-boundary");

/** The fallback of a layout's error boundary. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
	useEffect(() => {
		logger.error("render failed", { error });
		SplashScreen.hide();
	}, [error]);

	return (
		<ThemeProvider scheme={useColorSchemeName()}>
			<MessageScreen>
				<ErrorState error={error} onRetry={retry} />
			</MessageScreen>
		</ThemeProvider>
	);
}
