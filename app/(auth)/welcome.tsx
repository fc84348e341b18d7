import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BrandGradient } from "@/components/ui/brand-gradient";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/theme-context";

export default function WelcomeRoute(): ReactNode {
	const { t } = useTranslation();
	const isFocused = useIsFocused();
	return (
		<ColorSchemeContext value="light">
			{isFocused && <StatusBar style="light" />}
			<Screen>
				<BrandGradient />
				<ScrollContent>
					<View style={styles.topSpacer} />
					<View style={styles.brand}>
						<Logo size={124} color="white" />
						<Text role="heading" variant="wordmark" color="white" maxFontSizeMultiplier={1.2}>
							{t("common.appName")}
						</Text>
						<Text variant="heading" weight="regular" color="white" isCentered>
							{t("auth.welcome.tagline")}
						</Text>
					</View>
					<View style={styles.actions}>
						<Button label={t("auth.welcome.createAccount")} onPress={() => router.navigate("/sign-up")} />
						<Button label={t("auth.signIn.submit")} variant="translucent" onPress={() => router.navigate("/sign-in")} />
						<View style={styles.promise}>
							<Icon icon={ShieldCheck} size={16} />
							<Text variant="caption" weight="medium">
								{t("auth.welcome.promise")}
							</Text>
						</View>
					</View>
				</ScrollContent>
			</Screen>
		</ColorSchemeContext>
	);
}

const styles = StyleSheet.create({
	topSpacer: { flexGrow: 1 },
	brand: { flexGrow: 3, alignItems: "center", gap: SPACING.lg },
	actions: { gap: SPACING.md, paddingHorizontal: SPACING.md },
	promise: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingTop: SPACING.md,
	},
});
