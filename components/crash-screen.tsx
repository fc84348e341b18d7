import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { MessageScreen } from "@/components/ui/message-screen";
import { useColorSchemeName } from "@/hooks/useColorSchemeName";
import { getModuleLogger } from "@/src/logger/logger";
import { ThemeProvider } from "./theme-provider";

const logger = getModuleLogger("error-boundary");

/** The fallback of a layout's error boundary. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
	const { t } = useTranslation();
	useEffect(() => {
		logger.error("render failed", { error });
		SplashScreen.hide();
	}, [error]);

	return (
		<ThemeProvider scheme={useColorSchemeName()}>
			<MessageScreen>
				<EmptyState
					icon={CircleAlert}
					variant="danger"
					title={t("common.errorTitle")}
					message={t("common.crashMessage")}
				>
					<Button label={t("common.tryAgain")} onPress={retry} />
				</EmptyState>
			</MessageScreen>
		</ThemeProvider>
	);
}
