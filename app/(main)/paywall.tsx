import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Paywall } from "@/components/billing/paywall";
import { navigateBack } from "@/components/ui/back-button";
import { useCurrentUser } from "@/hooks/useCurrentUser";

export default function PaywallRoute(): ReactNode {
	const { plan } = useLocalSearchParams<{ plan?: string }>();
	const isOnFreePlan = useCurrentUser().plan === "free";
	return <Paywall initialPlan={isOnFreePlan && plan !== "business" ? "pro" : "business"} onClose={navigateBack} />;
}
