import Bell from "lucide-react-native/icons/bell";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BillingRows } from "@/components/billing/billing-rows";
import { PlanCard } from "@/components/billing/plan-card";
import { CalendarsRow } from "@/components/planner/calendars-row";
import { AppearanceRow } from "@/components/settings/appearance-row";
import { LanguageRow } from "@/components/settings/language-row";
import { LinkRow } from "@/components/settings/link-row";
import { ProfileCard } from "@/components/settings/profile-card";
import { SignOutRow } from "@/components/settings/sign-out-row";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";

export default function SettingsRoute(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<TabHeader title={t("settings.title")} />
			<ScrollContent hasTabBar>
				<ProfileCard />
				<PlanCard />
				<Card>
					<LinkRow icon={KeyRound} title={t("settings.account")} href="/settings/account" />
					<LinkRow icon={ShieldCheck} title={t("settings.privacy")} href="/settings/privacy" />
					<LinkRow icon={Bell} title={t("notifications.title")} href="/settings/notifications" />
					<LinkRow icon={Sparkles} title={t("assistant.name")} href="/settings/juno" />
				</Card>
				<Card>
					<CalendarsRow />
					<BillingRows />
					<AppearanceRow />
					<LanguageRow />
					<LinkRow icon={Info} title={t("settings.about.title")} href="/settings/about" />
				</Card>
				<Card>
					<SignOutRow />
					<LinkRow
						icon={Trash}
						color="danger"
						title={t("settings.deletion.title")}
						href="/settings/delete-account"
						hasChevron={false}
					/>
				</Card>
			</ScrollContent>
		</Screen>
	);
}
