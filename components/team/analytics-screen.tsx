import { useQuery } from "@tanstack/react-query";
import { MAX_ANALYTICS_DAY_COUNT } from "@tern/protocol/teams";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { getTeamAnalyticsQuery } from "@/src/api/billing-queries";
import { MetricCard } from "./metric-card";
import type { TeamProps } from "./team-gate";

const DAY_COUNTS = [7, 30, MAX_ANALYTICS_DAY_COUNT];
const METRICS = [
	{ metric: "messageCount", icon: MessageCircle },
	{ metric: "callMinutes", icon: Phone },
	{ metric: "meetingCount", icon: Video },
] as const;

export function AnalyticsScreen({ team }: TeamProps): ReactNode {
	const { t } = useTranslation();
	const [dayCount, setDayCount] = useState(30);
	const { data: days, error, refetch } = useQuery(getTeamAnalyticsQuery(useClient(), team.id));

	function renderContent(): ReactNode {
		if (!days) return <QueryPlaceholder error={error} onRetry={refetch} />;
		return (
			<ScrollContent>
				<SegmentedControl
					options={DAY_COUNTS.map((count) => ({
						value: String(count),
						label: t("teams.analytics.dayCount", { count }),
					}))}
					value={String(dayCount)}
					onChange={(value) => setDayCount(Number(value))}
				/>
				{METRICS.map(({ metric, icon }) => (
					<MetricCard key={`${metric}:${dayCount}`} metric={metric} icon={icon} days={days.slice(-dayCount)} />
				))}
				<Text variant="caption" color="textSecondary" isCentered>
					{t("teams.analytics.footer")}
				</Text>
			</ScrollContent>
		);
	}

	return (
		<Screen>
			<ScreenHeader title={t("teams.analytics.title")} />
			{renderContent()}
		</Screen>
	);
}
