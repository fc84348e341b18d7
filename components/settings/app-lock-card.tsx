import ScanFace from "lucide-react-native/icons/scan-face";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Card } from "@/components/ui/card";
import { SelectRow } from "@/components/ui/select-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useStoreValue } from "@/hooks/useStore";
import { setAppLockEnabled, setAppLockTimeout } from "@/src/actions/app-lock";
import { showAuthenticationToast } from "./authentication-toast";

const TIMEOUT_MINUTES = [0, 1, 5, 15, 60];

export function AppLockCard(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isEnabled = useStoreValue(client.stores.appLock.isEnabled);
	const timeoutMinutes = useStoreValue(client.stores.appLock.timeoutMinutes);
	const update = useAction((isOn: boolean) => setAppLockEnabled(client, isOn).then(showAuthenticationToast));
	return (
		<Card footer={t(Platform.OS === "android" ? "settings.appLock.androidFooter" : "settings.appLock.footer")}>
			<SwitchRow
				icon={ScanFace}
				title={t("settings.appLock.title")}
				subtitle={t("settings.appLock.hint")}
				isOn={isEnabled}
				onChange={update.run}
			/>
			{isEnabled && (
				<SelectRow
					icon={Timer}
					title={t("settings.appLock.timeout")}
					message={t("settings.appLock.timeoutMessage")}
					options={TIMEOUT_MINUTES.map((count) => ({
						value: count,
						label: count === 0 ? t("settings.appLock.immediately") : t("settings.appLock.afterMinutes", { count }),
					}))}
					value={timeoutMinutes}
					onChange={(minutes) => setAppLockTimeout(client, minutes)}
				/>
			)}
		</Card>
	);
}
