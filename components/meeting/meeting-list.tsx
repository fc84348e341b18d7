import { FlashList } from "@shopify/flash-list";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { MeetingPeriod } from "@tern/protocol/meetings";
import { partition } from "es-toolkit/array/partition";
import { router } from "expo-router";
import Video from "lucide-react-native/icons/video";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { getMeetingListQuery } from "@/src/api/meeting-queries";
import { buildMeetingSections, type MeetingSection } from "@/src/utils/meetings";
import { SIZE, SPACING } from "@/theme/metrics";
import { LiveMeetingCard } from "./live-meeting-card";
import { MeetNowButton } from "./meet-now-button";
import { MeetingRow } from "./meeting-row";

function renderSection({ title, meetings }: MeetingSection): ReactElement {
	return (
		<View style={styles.section}>
			<Card title={title}>
				{meetings.map((meeting) => (
					<MeetingRow key={meeting.id} meeting={meeting} />
				))}
			</Card>
		</View>
	);
}

interface MeetingListProps {
	period: MeetingPeriod;
}

export function MeetingList({ period }: MeetingListProps): ReactNode {
	const { t } = useTranslation();
	const now = useCurrentMinute();
	const paddingBottom = useSafeAreaInsets().bottom + SIZE.tabBarClearance;
	const query = useInfiniteQuery(getMeetingListQuery(useClient(), period));
	const { data: meetings, error } = query;

	if (!meetings) return <QueryPlaceholder error={error} onRetry={query.refetch} />;
	if (meetings.length === 0) {
		return (
			<ScrollContent hasTabBar>
				{period === "upcoming" && <MeetNowButton />}
				<EmptyState
					icon={Video}
					title={t(`meetings.empty.${period}.title`)}
					message={t(`meetings.empty.${period}.message`)}
				>
					<Button label={t("meetings.scheduleMeeting")} onPress={() => router.navigate("/meeting/new")} />
				</EmptyState>
			</ScrollContent>
		);
	}
	const [liveMeetings, otherMeetings] = partition(meetings, ({ state }) => state === "live");
	const header = (
		<View style={styles.header}>
			{liveMeetings.map((meeting) => (
				<LiveMeetingCard key={meeting.id} meeting={meeting} />
			))}
			<MeetNowButton />
		</View>
	);
	return (
		<FlashList
			data={buildMeetingSections(otherMeetings, period, now)}
			ListHeaderComponent={period === "upcoming" ? header : null}
			keyExtractor={({ title }) => title}
			renderItem={({ item }) => renderSection(item)}
			onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingBottom }}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
	section: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
