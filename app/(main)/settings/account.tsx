import { formatIdentifier } from "@tern/protocol/identifiers";
import FileDown from "lucide-react-native/icons/file-down";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import Sparkles from "lucide-react-native/icons/sparkles";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/settings/link-row";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { ShareRow } from "@/components/settings/share-row";
import { Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { shareAccountExport, shareAssistantExport } from "@/src/actions/exports";

export default function AccountRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { email, emailConfirmed, phoneE164 } = useCurrentUser();
	return (
		<SettingsScreen title={t("settings.account")}>
			<Card>
				<LinkRow
					icon={Mail}
					title={t("auth.email.label")}
					subtitle={email ?? t("settings.notAdded")}
					trailing={email !== null && !emailConfirmed && <Tag label={t("settings.email.unconfirmed")} />}
					href="/settings/email"
				/>
				<LinkRow
					icon={Phone}
					title={t("auth.phone.label")}
					subtitle={phoneE164 ? formatIdentifier(phoneE164) : t("settings.notAdded")}
					href="/settings/phone"
				/>
			</Card>
			<Card title={t("settings.security")}>
				<LinkRow icon={Lock} title={t("settings.password.title")} href="/settings/password" />
				<LinkRow icon={TabletSmartphone} title={t("settings.devices.title")} href="/settings/devices" />
			</Card>
			<Card title={t("settings.export.title")} footer={t("settings.export.footer")}>
				<ShareRow
					icon={FileDown}
					title={t("settings.export.account")}
					subtitle={t("settings.export.accountHint")}
					onShare={() => shareAccountExport(client)}
				/>
				<ShareRow
					icon={Sparkles}
					title={t("settings.export.assistant")}
					subtitle={t("settings.export.assistantHint")}
					onShare={() => shareAssistantExport(client)}
				/>
			</Card>
		</SettingsScreen>
	);
}
