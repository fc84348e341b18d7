import { formatIdentifier } from "@tern/protocol/identifiers";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import Eye from "lucide-react-native/icons/eye";
import FileText from "lucide-react-native/icons/file-text";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CalendarsRow } from "@/components/planner/calendars-row";
import { AccountSwitchRow } from "@/components/settings/account-switch-row";
import { AppearanceRow } from "@/components/settings/appearance-row";
import { ProfileCard } from "@/components/settings/profile-card";
import { SafetyRows } from "@/components/settings/safety-rows";
import { SignOutRow } from "@/components/settings/sign-out-row";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Tag } from "@/components/ui/tag";
import { useCurrentUser } from "@/hooks/useCurrentUser";

export default function SettingsRoute(): ReactNode {
	const { t } = useTranslation();
	const { email, emailConfirmed, phoneE164 } = useCurrentUser();
	return (
		<Screen>
			<TabHeader title={t("settings.title")} />
			<ScrollContent hasTabBar>
				<ProfileCard />
				<Card>
					<ListRow
						icon={Mail}
						title={t("auth.email.label")}
						subtitle={email ?? t("settings.notAdded")}
						trailing={email !== null && !emailConfirmed && <Tag label={t("settings.email.unconfirmed")} />}
						hasChevron
						onPress={() => router.push("/settings/email")}
					/>
					<ListRow
						icon={Phone}
						title={t("auth.phone.label")}
						subtitle={phoneE164 ? formatIdentifier(phoneE164) : t("settings.notAdded")}
						hasChevron
						onPress={() => router.push("/settings/phone")}
					/>
				</Card>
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
				<Card>
					<ListRow
						icon={Bell}
						title={t("notifications.title")}
						hasChevron
						onPress={() => router.push("/settings/notifications")}
					/>
					<CalendarsRow />
					<AppearanceRow />
					<ListRow
						icon={Sparkles}
						title={t("assistant.name")}
						hasChevron
						onPress={() => router.push("/settings/juno")}
					/>
				</Card>
				<Card>
					<ListRow
						icon={ShieldCheck}
						title={t("legal.privacy.title")}
						hasChevron
						onPress={() => router.push("/privacy")}
					/>
					<ListRow icon={FileText} title={t("legal.terms.title")} hasChevron onPress={() => router.push("/terms")} />
				</Card>
				<Card>
					<SignOutRow />
				</Card>
			</ScrollContent>
		</Screen>
	);
}
