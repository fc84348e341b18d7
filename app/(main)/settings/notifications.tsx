import { NOTIFICATION_CATEGORIES, type NotificationCategory } from "@tern/protocol/push";
import { xor } from "es-toolkit/array/xor";
import BellDot from "lucide-react-native/icons/bell-dot";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import Users from "lucide-react-native/icons/users";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { NotificationPermissionCard } from "@/components/settings/notification-permission-card";
import { NotificationSwitchRow } from "@/components/settings/notification-switch-row";
import { Card } from "@/components/ui/card";
import type { IconComponent } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";

const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
	direct: MessageCircle,
	group: Users,
	channel: Megaphone,
	call: PhoneMissed,
	meeting: Video,
	task: CircleCheck,
};

export default function NotificationsRoute(): ReactNode {
	const { t } = useTranslation();
	const { stores, services } = useClient();
	const settings = useStoreValue(stores.notificationSettings);
	return (
		<Screen>
			<ScreenHeader title={t("notifications.title")} />
			<ConnectionBanner />
			<ScrollContent>
				<NotificationPermissionCard />
				<Card title={t("notifications.categoriesTitle")} footer={t("notifications.categoriesHint")}>
					{NOTIFICATION_CATEGORIES.map((category) => (
						<NotificationSwitchRow
							key={category}
							icon={CATEGORY_ICONS[category]}
							title={t(`notifications.categories.${category}`)}
							isOn={!settings.mutedCategories.includes(category)}
							getChanges={({ mutedCategories }) => ({ mutedCategories: xor(mutedCategories, [category]) })}
						/>
					))}
				</Card>
				<Card footer={t("notifications.deviceHint")}>
					<NotificationSwitchRow
						icon={Eye}
						title={t("notifications.previews")}
						subtitle={t("notifications.previewsHint")}
						isOn={settings.showPreviews}
						getChanges={({ showPreviews }) => ({ showPreviews: !showPreviews })}
					/>
					{Platform.OS === "android" ? (
						<ListRow
							icon={BellDot}
							title={t("notifications.badge")}
							subtitle={t("notifications.badgeSystemHint")}
							hasChevron
							onPress={services.system.openSettings}
						/>
					) : (
						<NotificationSwitchRow
							icon={BellDot}
							title={t("notifications.badge")}
							subtitle={t("notifications.badgeHint")}
							isOn={settings.showBadge}
							getChanges={({ showBadge }) => ({ showBadge: !showBadge })}
						/>
					)}
				</Card>
			</ScrollContent>
		</Screen>
	);
}
