import Bell from "lucide-react-native/icons/bell";
import Bug from "lucide-react-native/icons/bug";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import Server from "lucide-react-native/icons/server";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/settings/link-row";
import { SettingsScreen } from "@/components/settings/settings-screen";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";

const DESTINATIONS = [
	{ name: "server", icon: Server },
	{ name: "model", icon: Sparkles },
	{ name: "push", icon: Bell },
	{ name: "calendar", icon: CalendarSync },
	{ name: "store", icon: CreditCard },
	{ name: "crashes", icon: Bug },
] as const;

export default function DataUseRoute(): ReactNode {
	const { t } = useTranslation();
	return (
		<SettingsScreen title={t("settings.dataUse.title")}>
			<EmptyState icon={ShieldCheck} title={t("settings.dataUse.heading")} message={t("settings.dataUse.message")} />
			<Card>
				{DESTINATIONS.map(({ name, icon }) => (
					<ListRow
						key={name}
						icon={icon}
						title={t(`settings.dataUse.${name}.title`)}
						subtitle={t(`settings.dataUse.${name}.body`)}
					/>
				))}
			</Card>
			<Card>
				<LinkRow icon={FileText} title={t("legal.privacy.title")} href="/privacy" />
			</Card>
		</SettingsScreen>
	);
}
