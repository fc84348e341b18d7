import { useQuery } from "@tanstack/react-query";
import type { ProductId } from "@tern/protocol/billing";
import { PLANS, type Plan } from "@tern/protocol/plans";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { FittedText, Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getProductsQuery } from "@/src/api/billing-queries";
import type { StoreProduct } from "@/src/services/billing/types";
import { playHaptic } from "@/src/utils/haptics";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

/** Without a `productId`, zero in the store's currency. */
function formatPrice(products: StoreProduct[], productId: ProductId | undefined): string | undefined {
	if (productId) return products.find((product) => product.productId === productId)?.displayPrice;
	const currency = products[0]?.currency;
	return (
		currency && new Intl.NumberFormat(undefined, { style: "currency", currency, minimumFractionDigits: 0 }).format(0)
	);
}

interface PlanOptionsProps {
	selectedPlan: Plan;
	productIds: Record<Plan, ProductId | undefined>;
	onSelect(plan: Plan): void;
}

export function PlanOptions({ selectedPlan, productIds, onSelect }: PlanOptionsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const currentPlan = useCurrentUser().plan;
	const { data: products = [] } = useQuery(getProductsQuery(useClient()));

	function handleSelect(plan: Plan): void {
		playHaptic("selection");
		onSelect(plan);
	}

	return (
		<View role="radiogroup" style={styles.options}>
			{PLANS.map((plan) => (
				<PressableScale
					key={plan}
					role="radio"
					aria-checked={plan === selectedPlan}
					onPress={() => handleSelect(plan)}
					style={[styles.option, plan === selectedPlan && styles.selectedOption]}
				>
					<FittedText variant="bodySmall" weight="semibold" color={plan === selectedPlan ? "accent" : "textPrimary"}>
						{t(`billing.plans.${plan}`)}
					</FittedText>
					<FittedText variant="title">{formatPrice(products, productIds[plan]) ?? "–"}</FittedText>
					<Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
						{t(plan === currentPlan ? "billing.currentPlan" : "billing.paywall.perMonth")}
					</Text>
					{plan === selectedPlan && (
						<View style={styles.checkMark}>
							<Icon icon={Check} color="onAccent" size={14} />
						</View>
					)}
				</PressableScale>
			))}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	options: { flexDirection: "row", gap: SPACING.md },
	option: {
		flex: 1,
		minHeight: 100,
		alignItems: "center",
		justifyContent: "center",
		padding: SPACING.xs,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surfaceElevated,
	},
	selectedOption: { padding: SPACING.xs - 1, borderWidth: 2, borderColor: colors.accent },
	checkMark: {
		position: "absolute",
		top: -SPACING.md,
		right: -SPACING.sm,
		padding: SPACING.xs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.accent,
	},
}));
