import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { useCalendarLinks } from "@/hooks/useCalendarLinks";

/** The Settings row that opens the connected calendars. */
export function CalendarsRow(): ReactNode {
	const { t } = useTranslation();
	const links = useCalendarLinks();

	function getSummary(): string | undefined {
		if (links.some(({ state }) => state === "expired")) return t("planner.links.expired");
		if (links.length > 1) return String(links.length);
		return links[0] && t(`planner.providers.${links[0].provider}.shortName`);
	}

	return (
		<ListRow
			icon={CalendarSync}
			title={t("planner.links.title")}
			value={getSummary()}
			hasChevron
			onPress={() => router.navigate("/settings/calendars")}
		/>
	);
}
