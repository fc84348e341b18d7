import { useQuery } from "@tanstack/react-query";
import { PRODUCTS } from "@tern/protocol/billing";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { getBillingQuery } from "@/src/api/billing-queries";
import { getSubscriptionStatusText } from "@/src/utils/plan-text";
import { useCurrentUser } from "./useCurrentUser";

/** One line about where the user's plan comes from. Undefined while that is unknown. */
export function usePlanSummary(): string | undefined {
	const { t } = useTranslation();
	const { plan, teamId } = useCurrentUser();
	const { data: billing } = useQuery(getBillingQuery(useClient()));
	const subscription = billing?.subscriptions[0];
	if (plan === "free") return subscription ? getSubscriptionStatusText(subscription) : t("billing.freeSummary");
	if (subscription && PRODUCTS[subscription.productId].plan === plan) return getSubscriptionStatusText(subscription);
	return billing && teamId ? t("billing.seatSummary") : undefined;
}
