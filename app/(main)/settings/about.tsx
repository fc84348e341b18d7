import * as Linking from "expo-linking";
import Activity from "lucide-react-native/icons/activity";
import Bug from "lucide-react-native/icons/bug";
import FileText from "lucide-react-native/icons/file-text";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/settings/link-row";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { ShareRow } from "@/components/settings/share-row";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useRecords, useStoreValue } from "@/hooks/useStore";
import { shareDiagnostics } from "@/src/actions/exports";
import { getAppVersion } from "@/src/utils/device-info";
import { showErrorToast } from "@/src/utils/toast";

function CrashReportsRow(): ReactNode {
	const { t } = useTranslation();
	const { crashReporter } = useClient().services;
	const [status, setStatus] = useState(crashReporter.getStatus);
	const update = useAction(async (isOn: boolean) => {
		await crashReporter.setEnabled(isOn);
		setStatus(crashReporter.getStatus());
	});
	if (status === "unavailable") return null;
	return (
		<SwitchRow icon={Bug} title={t("settings.about.crashReports")} isOn={status === "enabled"} onChange={update.run} />
	);
}

function SupportRow(): ReactNode {
	const { t } = useTranslation();
	const url = process.env.EXPO_PUBLIC_SUPPORT_URL;
	if (!url) return null;
	return (
		<ListRow
			icon={LifeBuoy}
			title={t("settings.about.support")}
			hasChevron
			onPress={() => Linking.openURL(url).catch(showErrorToast)}
		/>
	);
}

export default function AboutRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const connectionStatus = useStoreValue(client.stores.connectionStatus);
	const unsentCount = useRecords(client.stores.outbox).length;
	return (
		<SettingsScreen title={t("settings.about.title")}>
			<Card>
				<ListRow title={t("settings.about.version")} value={getAppVersion()} />
				<ListRow title={t("settings.about.server")} value={new URL(client.services.apiUrl).host} />
				<ListRow title={t("settings.about.connection")} value={t(`settings.about.${connectionStatus}`)} />
				<ListRow title={t("settings.about.unsent")} value={String(unsentCount)} />
			</Card>
			<Card title={t("settings.about.diagnostics")} footer={t("settings.about.diagnosticsFooter")}>
				<CrashReportsRow />
				<ShareRow
					icon={Activity}
					title={t("settings.about.shareDiagnostics")}
					onShare={() => shareDiagnostics(client)}
				/>
			</Card>
			<Card>
				<SupportRow />
				<LinkRow icon={ShieldCheck} title={t("legal.privacy.title")} href="/privacy" />
				<LinkRow icon={FileText} title={t("legal.terms.title")} href="/terms" />
			</Card>
		</SettingsScreen>
	);
}
