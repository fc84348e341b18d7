import CheckCheck from "lucide-react-native/icons/check-check";
import Eye from "lucide-react-native/icons/eye";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountSwitchRow } from "@/components/settings/account-switch-row";
import { AppLockCard } from "@/components/settings/app-lock-card";
import { LinkRow } from "@/components/settings/link-row";
import { SafetyRows } from "@/components/settings/safety-rows";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { Card } from "@/components/ui/card";

export default function PrivacySettingsRoute(): ReactNode {
	const { t } = useTranslation();
	return (
		<SettingsScreen title={t("settings.privacy")}>
			<Card>
				<AccountSwitchRow
					setting="readReceipts"
					icon={CheckCheck}
					title={t("settings.readReceipts")}
					subtitle={t("settings.readReceiptsHint")}
				/>
				<AccountSwitchRow
					setting="showLastSeen"
					icon={Eye}
					title={t("settings.lastSeen")}
					subtitle={t("settings.lastSeenHint")}
				/>
				<SafetyRows />
			</Card>
			<AppLockCard />
			<Card>
				<LinkRow
					icon={ShieldCheck}
					title={t("settings.dataUse.title")}
					subtitle={t("settings.dataUse.heading")}
					href="/settings/data-use"
				/>
			</Card>
		</SettingsScreen>
	);
}
