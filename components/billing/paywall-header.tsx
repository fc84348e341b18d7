import type { Plan } from "@tern/protocol/plans";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandGradient } from "@/components/ui/brand-gradient";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useRestorePurchases } from "@/hooks/useRestorePurchases";
import { SPACING } from "@/theme/metrics";
import { ColorSchemeContext, useThemeColors } from "@/theme/theme-context";

const GRADIENT_ELLIPSE = { centerX: 0.5, centerY: 1.16, radiusX: 2.4, radiusY: 1 };
/** How far the gradient continues behind the plan options. */
const OVERLAP_HEIGHT = 76;

interface PaywallHeaderProps {
	plan: Plan;
	onClose(): void;
}

export function PaywallHeader({ plan, onClose }: PaywallHeaderProps): ReactNode {
	const { t } = useTranslation();
	const colors = useThemeColors();
	const insets = useSafeAreaInsets();
	const restoration = useRestorePurchases();
	return (
		<View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
			<StatusBar style="light" />
			<BrandGradient ellipse={GRADIENT_ELLIPSE} />
			<LinearGradient colors={[colors.backgroundTransparent, colors.background]} style={styles.fade} />
			<ColorSchemeContext value="dark">
				<View style={styles.buttons}>
					<IconButton icon={X} label={t("billing.paywall.close")} variant="onBrand" onPress={onClose} />
					<Button
						label={t("billing.restore")}
						aria-label={t("billing.restorePurchases")}
						variant="plain"
						size="small"
						isBusy={restoration.isPending}
						onPress={restoration.run}
					/>
				</View>
			</ColorSchemeContext>
			<View style={styles.titles}>
				<Logo size={60} color="white" />
				<Text role="heading" variant="largeTitle" color="white" isCentered maxFontSizeMultiplier={1.3}>
					{t(`billing.paywall.${plan}.title`)}
				</Text>
				<Text color="white" isCentered maxFontSizeMultiplier={1.3}>
					{t(`billing.paywall.${plan}.subtitle`)}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { paddingBottom: OVERLAP_HEIGHT + 48, marginBottom: -OVERLAP_HEIGHT },
	fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: OVERLAP_HEIGHT },
	buttons: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingLeft: SPACING.xl,
		paddingRight: SPACING.xs,
	},
	// Overlaps the button row, whose presses must pass through.
	titles: { alignItems: "center", marginTop: -SPACING.xxl, paddingHorizontal: SPACING.xl, pointerEvents: "none" },
});
