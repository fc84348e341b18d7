import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeviceList } from "@/components/settings/device-list";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { ErrorState } from "@/components/ui/error-state";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { useClient } from "@/contexts/session-context";
import { getSessionsQuery } from "@/src/api/session-queries";

export default function DevicesRoute(): ReactNode {
	const { t } = useTranslation();
	const { data: sessions, error, refetch } = useQuery(getSessionsQuery(useClient()));
	const fallback = error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
	return (
		<SettingsScreen title={t("settings.devices.title")}>
			{sessions ? <DeviceList sessions={sessions} /> : fallback}
		</SettingsScreen>
	);
}
