import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeviceList } from "@/components/settings/device-list";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { useClient } from "@/contexts/session-context";
import { getSessionsQuery } from "@/src/api/session-queries";

export default function DevicesRoute(): ReactNode {
	const { t } = useTranslation();
	const { data: sessions, error, refetch } = useQuery(getSessionsQuery(useClient()));
	const fallback = <QueryPlaceholder error={error} onRetry={refetch} />;
	return (
		<SettingsScreen title={t("settings.devices.title")}>
			{sessions ? <DeviceList sessions={sessions} /> : fallback}
		</SettingsScreen>
	);
}
