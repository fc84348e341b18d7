import { useQuery } from "@tanstack/react-query";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/useAction";
import { useIsForeground } from "@/hooks/useIsForeground";

/** Shown while the phone does not allow notifications, with the step that turns them on. */
export function NotificationPermissionCard(): ReactNode {
	const { t } = useTranslation();
	const { push, system } = useServices();
	// Being enabled again refetches it when the user returns from the phone's settings.
	const { data: permission, refetch } = useQuery({
		queryKey: ["notification-permission"],
		queryFn: push.getPermission,
		enabled: useIsForeground(),
	});
	const enableNotifications = useAction(async () => {
		await (permission === "denied" ? system.openSettings() : push.requestPermission());
		await refetch();
	});

	if (!permission || permission === "granted") return null;
	return (
		<Card footer={t(`notifications.permission.${permission}`)}>
			<ListRow
				icon={BellOff}
				color="accent"
				title={permission === "denied" ? t("common.openSettings") : t("notifications.allow")}
				hasChevron
				onPress={enableNotifications.run}
			/>
		</Card>
	);
}
