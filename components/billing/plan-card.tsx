import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BrandGradient } from "@/components/ui/brand-gradient";
import { Button } from "@/components/ui/button";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { usePlanSummary } from "@/hooks/usePlanSummary";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/theme-context";

const GRADIENT_ELLIPSE = { centerX: 1.08, centerY: 1.6, radiusX: 0.9, radiusY: 2.6 };
/** In a narrower window the logo would push the button onto a second line. */
const MIN_WIDTH_FOR_LOGO = 360;

interface PlanCardProps {
	hasButton?: boolean;
}

export function PlanCard({ hasButton = true }: PlanCardProps): ReactNode {
	const { t } = useTranslation();
	const { plan } = useCurrentUser();
	const summary = usePlanSummary();
	const hasLogo = useWindowDimensions().width >= MIN_WIDTH_FOR_LOGO;
	return (
		<ColorSchemeContext value="light">
			<View style={styles.card}>
				<BrandGradient ellipse={GRADIENT_ELLIPSE} />
				{hasLogo && (
					<View>
						<Logo size={40} color="white" />
					</View>
				)}
				<View style={styles.labels}>
					<Text variant="bodyStrong" color="white">
						{t("billing.planName", { plan: t(`billing.plans.${plan}`) })}
					</Text>
					{summary !== undefined && (
						<Text variant="caption" color="white">
							{summary}
						</Text>
					)}
				</View>
				{hasButton && (
					<Button
						label={t(plan === "free" ? "billing.upgrade" : "billing.manage")}
						variant="elevated"
						size="small"
						onPress={() => router.navigate(plan === "free" ? "/paywall" : "/settings/billing")}
					/>
				)}
			</View>
		</ColorSchemeContext>
	);
}

const styles = StyleSheet.create({
	card: {
		minHeight: 68,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		alignContent: "center",
		justifyContent: "flex-end",
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.lg,
		borderRadius: RADIUS.xl,
		overflow: "hidden",
	},
	labels: { flexGrow: 1, flexBasis: 140 },
});
