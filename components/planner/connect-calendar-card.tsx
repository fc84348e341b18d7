import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useCalendarLinks } from "@/hooks/useCalendarLinks";

/** Shown until a calendar is connected. */
export function ConnectCalendarCard(): ReactNode {
	const { t } = useTranslation();
	const links = useCalendarLinks();
	if (links.length > 0) return null;
	return (
		<Card>
			<ListRow
				icon={CalendarSync}
				title={t("planner.links.connectCalendar")}
				subtitle={t("planner.links.connectHint")}
				hasChevron
				onPress={() => router.navigate("/settings/calendars")}
			/>
		</Card>
	);
}
