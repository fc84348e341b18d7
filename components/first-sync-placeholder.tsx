import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { restartSync } from "@/src/actions/sync";

interface FirstSyncPlaceholderProps {
	/** Why the latest attempt failed, or null. */
	error: unknown;
}

/** Stands in for a list that this device has never downloaded. */
export function FirstSyncPlaceholder({ error }: FirstSyncPlaceholderProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isOffline = useStoreValue(client.stores.connectionStatus) === "offline";
	if (isOffline)
		return <EmptyState icon={WifiOff} title={t("chat.offlineTitle")} message={t("errors.network_error")} />;
	return <QueryPlaceholder error={error} onRetry={() => restartSync(client)} />;
}
