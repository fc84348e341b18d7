import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { CalendarView } from "@/components/planner/calendar-view";
import { ExpiredLinkBanners } from "@/components/planner/expired-link-banners";
import { TaskSearch } from "@/components/planner/task-search";
import { TasksView } from "@/components/planner/tasks-view";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useCalendarSyncOnFocus } from "@/hooks/useCalendarSyncOnFocus";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { convertToLocalDate } from "@/src/utils/local-date-time";
import { SPACING } from "@/theme/metrics";

const VIEWS = ["tasks", "calendar"] as const;

export default function PlannerRoute(): ReactNode {
	const { t } = useTranslation();
	const now = useCurrentMinute();
	const [view, setView] = useState<(typeof VIEWS)[number]>("tasks");
	const [selectedDate, setSelectedDate] = useState<string>();
	const [isSearching, setIsSearching] = useState(false);
	const date = selectedDate ?? convertToLocalDate(now);
	useCalendarSyncOnFocus();

	function openNewTask(): void {
		router.navigate(view === "calendar" ? `/task/new?date=${date}` : "/task/new");
	}

	if (isSearching) return <TaskSearch onClose={() => setIsSearching(false)} />;
	return (
		<Screen>
			<TabHeader title={t("planner.title")}>
				{view === "tasks" ? (
					<IconButton icon={Search} label={t("planner.search")} onPress={() => setIsSearching(true)} />
				) : (
					<IconButton
						icon={CalendarSync}
						label={t("planner.links.title")}
						onPress={() => router.navigate("/settings/calendars")}
					/>
				)}
				<IconButton icon={Plus} label={t("planner.newTask")} variant="primary" onPress={openNewTask} />
			</TabHeader>
			<View style={styles.switcher}>
				<SegmentedControl
					options={VIEWS.map((value) => ({ value, label: t(`planner.views.${value}`) }))}
					value={view}
					onChange={setView}
				/>
			</View>
			<ConnectionBanner message={t("planner.offlineMessage")} />
			<ExpiredLinkBanners />
			{view === "tasks" ? (
				<TasksView />
			) : (
				<CalendarView date={date} now={now} onSelect={setSelectedDate} onAddTask={openNewTask} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	switcher: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
