import { HOSTED_PROVIDERS } from "@tern/protocol/calendars";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { CalendarLinkCard } from "@/components/planner/calendar-link-card";
import { AccountSwitchRow } from "@/components/settings/account-switch-row";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCalendarLinks } from "@/hooks/useCalendarLinks";
import { syncAllCalendars } from "@/src/actions/calendar-links";
import { showToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";

export default function CalendarsRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const hasActiveLink = useCalendarLinks().some(({ state }) => state === "active");
	const sync = useAction(async () => {
		await syncAllCalendars(client);
		showToast(t("planner.links.syncStarted"));
	});

	return (
		<Screen>
			<ScreenHeader title={t("planner.links.title")}>
				{hasActiveLink && (
					<IconButton
						icon={RefreshCw}
						label={t("planner.links.syncNow")}
						disabled={sync.isPending}
						onPress={sync.run}
					/>
				)}
			</ScreenHeader>
			<ConnectionBanner message={t("planner.offlineMessage")} />
			<ScrollContent>
				{HOSTED_PROVIDERS.map((provider) => (
					<CalendarLinkCard key={provider} provider={provider} />
				))}
				<CalendarLinkCard provider="device" />
				<Text variant="caption" color="textSecondary" style={styles.explanation}>
					{t("planner.links.explanation")}
				</Text>
				<Card footer={t("planning.availability.hint")}>
					<AccountSwitchRow setting="shareAvailability" title={t("planning.availability.title")} />
				</Card>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	explanation: { paddingHorizontal: SPACING.xl },
});
