import type { CalendarProviderName } from "@tern/protocol/calendars";
import Calendar from "lucide-react-native/icons/calendar";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCalendarLinks } from "@/hooks/useCalendarLinks";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { connectHostedCalendar, disconnectCalendar } from "@/src/actions/calendar-links";
import { connectDeviceCalendar } from "@/src/actions/device-calendar";
import { formatDayAndTime } from "@/src/utils/calendar-locale";

interface CalendarLinkCardProps {
	provider: CalendarProviderName;
}

export function CalendarLinkCard({ provider }: CalendarLinkCardProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const now = useCurrentMinute();
	const link = useCalendarLinks().find((candidate) => candidate.provider === provider);
	const [dialog, setDialog] = useState<"permission" | "disconnect">();
	const name = t(`planner.providers.${provider}.name`);
	const connectLabel = t(link ? "planner.links.reconnect" : "planner.links.connect");

	const connection = useAction(async () => {
		if (provider !== "device") return connectHostedCalendar(client, provider);
		if ((await connectDeviceCalendar(client)) !== "granted") setDialog("permission");
	});

	const connectButton = (
		<Button
			label={connectLabel}
			aria-label={`${connectLabel} ${name}`}
			size="small"
			isBusy={connection.isPending}
			onPress={connection.run}
		/>
	);

	return (
		<Card>
			<ListRow
				icon={provider === "device" ? Smartphone : Calendar}
				title={name}
				subtitle={link?.accountLabel ?? t(`planner.providers.${provider}.hint`)}
				trailing={link?.state === "active" ? <Tag label={t("planner.links.connected")} /> : connectButton}
			/>
			{link?.state === "expired" && (
				<ListRow
					icon={TriangleAlert}
					color="warning"
					title={t("planner.links.expired")}
					subtitle={t("planner.links.expiredHint")}
				/>
			)}
			{link && (
				<>
					<ListRow
						icon={RefreshCw}
						title={t("planner.links.lastSync")}
						value={link.lastSyncAt ? formatDayAndTime(link.lastSyncAt, now) : t("planner.links.notSynced")}
					/>
					<ListRow
						icon={Unlink}
						color="danger"
						title={t("planner.links.disconnect")}
						aria-label={`${t("planner.links.disconnect")} ${name}`}
						onPress={() => setDialog("disconnect")}
					/>
				</>
			)}
			{dialog === "disconnect" && (
				<ConfirmDialog
					title={t("planner.links.disconnectTitle", { name })}
					message={t("planner.links.disconnectMessage")}
					confirmLabel={t("planner.links.disconnect")}
					isDestructive
					onConfirm={() => disconnectCalendar(client, provider)}
					onClose={() => setDialog(undefined)}
				/>
			)}
			{dialog === "permission" && (
				<ConfirmDialog
					title={t("planner.links.permissionTitle")}
					message={t("planner.links.permissionMessage")}
					confirmLabel={t("common.openSettings")}
					onConfirm={client.services.system.openSettings}
					onClose={() => setDialog(undefined)}
				/>
			)}
		</Card>
	);
}
