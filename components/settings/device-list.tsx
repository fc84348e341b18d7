import type { DeviceSession } from "@tern/protocol/auth";
import { partition } from "es-toolkit/array/partition";
import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { signOutDevice, signOutOtherDevices } from "@/src/actions/account-security";
import { formatDay, formatTime } from "@/src/utils/dates";

interface DeviceListProps {
	sessions: DeviceSession[];
}

export function DeviceList({ sessions }: DeviceListProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [target, setTarget] = useState<DeviceSession | "others">();
	const [currentSessions, otherSessions] = partition(sessions, ({ isCurrent }) => isCurrent);

	function getName({ deviceName }: DeviceSession): string {
		return deviceName || t("settings.devices.unknown");
	}

	return (
		<>
			<Card title={t("settings.devices.current")}>
				{currentSessions.map((session) => (
					<ListRow
						key={session.id}
						icon={Smartphone}
						title={getName(session)}
						subtitle={t("settings.devices.activeNow")}
					/>
				))}
			</Card>
			<Card title={t("settings.devices.others")} footer={t("settings.devices.footer")}>
				{otherSessions.map((session) => (
					<ListRow
						key={session.id}
						icon={Smartphone}
						title={getName(session)}
						subtitle={t("settings.devices.lastActive", {
							day: formatDay(session.lastActiveAt),
							time: formatTime(session.lastActiveAt),
						})}
						trailing={
							<Button
								label={t("settings.signOut.label")}
								aria-label={t("settings.devices.signOutName", { name: getName(session) })}
								variant="elevated"
								size="small"
								onPress={() => setTarget(session)}
							/>
						}
					/>
				))}
				{otherSessions.length === 0 ? (
					<ListRow title={t("settings.devices.empty")} color="textSecondary" />
				) : (
					<ListRow
						icon={LogOut}
						color="danger"
						title={t("settings.devices.signOutOthers")}
						onPress={() => setTarget("others")}
					/>
				)}
			</Card>
			{target && (
				<ConfirmDialog
					title={
						target === "others"
							? t("settings.devices.confirmOthers")
							: t("settings.devices.confirmName", { name: getName(target) })
					}
					message={t("settings.devices.confirmMessage")}
					confirmLabel={t("settings.signOut.label")}
					isDestructive
					onConfirm={() => (target === "others" ? signOutOtherDevices(client) : signOutDevice(client, target.id))}
					onClose={() => setTarget(undefined)}
				/>
			)}
		</>
	);
}
