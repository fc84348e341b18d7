import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { markCallsSeen } from "@/src/actions/calls";
import { getCallHistoryQuery } from "@/src/api/call-queries";
import { buildCallHistory, type CallHistoryRow, isMissedCall, searchCalls } from "@/src/utils/calls";
import { SIZE, SPACING } from "@/theme/metrics";
import { CallRow } from "./call-row";
import { SystemScreenCard } from "./system-screen-card";

export type CallFilter = "all" | "missed";

function renderRow(row: CallHistoryRow): ReactElement {
	if (row.type === "call") return <CallRow call={row.call} missedCount={row.missedCount} />;
	return (
		<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.day}>
			{row.id}
		</Text>
	);
}

interface CallHistoryProps {
	filter: CallFilter;
	query: string;
}

export function CallHistory({ filter, query }: CallHistoryProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isVisible = useIsScreenVisible();
	const paddingBottom = useSafeAreaInsets().bottom + SIZE.tabBarClearance;
	const history = useInfiniteQuery(getCallHistoryQuery(client));
	const { data: calls, error, fetchNextPage } = history;

	const newestCall = calls?.[0];
	useEffect(() => {
		if (newestCall && isVisible) markCallsSeen(client, newestCall);
	}, [client, newestCall, isVisible]);

	const matchingCalls = searchCalls(calls ?? [], client.userId, query).filter(
		(call) => filter === "all" || isMissedCall(call, client.userId),
	);
	const canLoadMore = history.hasNextPage && !history.isFetching && !error;
	// A filter covers the whole history, not only the pages that scrolling has loaded.
	const needsNextPage = canLoadMore && (filter !== "all" || query !== "");
	useEffect(() => {
		if (needsNextPage) void fetchNextPage();
	}, [needsNextPage, fetchNextPage]);

	if (!calls) return <QueryPlaceholder error={error} onRetry={history.refetch} />;
	if (matchingCalls.length === 0) {
		const cause = query === "" ? filter : "search";
		return (
			<ScrollView keyboardDismissMode="on-drag" contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
				{cause === "all" && <SystemScreenCard />}
				<EmptyState icon={Phone} title={t(`calls.empty.${cause}.title`)} message={t(`calls.empty.${cause}.message`)}>
					{cause === "all" && <Button label={t("calls.startCall")} onPress={() => router.navigate("/new-call")} />}
				</EmptyState>
			</ScrollView>
		);
	}
	return (
		<FlashList
			data={buildCallHistory(matchingCalls, client.userId)}
			keyExtractor={(row) => row.id}
			getItemType={(row) => row.type}
			renderItem={({ item }) => renderRow(item)}
			ListHeaderComponent={query === "" ? SystemScreenCard : undefined}
			onEndReached={() => canLoadMore && fetchNextPage()}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ paddingBottom }}
		/>
	);
}

const styles = StyleSheet.create({
	day: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
