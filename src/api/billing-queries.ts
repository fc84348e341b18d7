import { skipToken, type UseQueryOptions } from "@tanstack/react-query";
import type { BillingState } from "@tern/protocol/billing";
import {
	MAX_ANALYTICS_DAY_COUNT,
	type TeamActivityDay,
	type TeamDetails,
	type TeamInvitation,
} from "@tern/protocol/teams";
import type { AppClient } from "@/src/client";
import type { StoreProduct } from "@/src/services/billing/types";

/** The prefix of every key that `billing:update` invalidates. */
const BILLING_QUERY_KEY = ["billing"];

export function invalidateBillingQueries({ queryClient }: AppClient): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: BILLING_QUERY_KEY });
}

export function getProductsQuery({ services }: AppClient): UseQueryOptions<StoreProduct[]> {
	return { queryKey: ["store-products"], queryFn: () => services.billing.getPlans() };
}

export function getBillingQuery({ api }: AppClient): UseQueryOptions<BillingState> {
	return {
		queryKey: [...BILLING_QUERY_KEY, "state"],
		queryFn: async () => (await api.get<BillingState>("/billing")).data,
	};
}

export function getTeamQuery({ api }: AppClient, teamId: string | null): UseQueryOptions<TeamDetails> {
	return {
		queryKey: [...BILLING_QUERY_KEY, "team", teamId],
		queryFn: teamId ? async () => (await api.get<TeamDetails>(`/teams/${teamId}`)).data : skipToken,
	};
}

export function getTeamInvitationsQuery({ api }: AppClient): UseQueryOptions<TeamInvitation[]> {
	return {
		queryKey: [...BILLING_QUERY_KEY, "invitations"],
		queryFn: async () => (await api.get<{ invitations: TeamInvitation[] }>("/team-invitations")).data.invitations,
	};
}

export function getTeamAnalyticsQuery({ api }: AppClient, teamId: string): UseQueryOptions<TeamActivityDay[]> {
	const path = `/teams/${teamId}/analytics?dayCount=${MAX_ANALYTICS_DAY_COUNT}`;
	return {
		queryKey: [...BILLING_QUERY_KEY, "analytics", teamId],
		queryFn: async () => (await api.get<{ days: TeamActivityDay[] }>(path)).data.days,
	};
}
