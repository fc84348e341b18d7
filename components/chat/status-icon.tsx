import type { MessageStatus } from "@tern/protocol/messages";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconComponent } from "@/components/ui/icon";
import type { ColorToken } from "@/theme/colors";

const STATUS_STYLES: Record<
	MessageStatus,
	{ icon: IconComponent; size: number; color: ColorToken; colorOnPrimary: ColorToken }
> = {
	pending: { icon: Clock, size: 13, color: "textSecondary", colorOnPrimary: "onPrimarySecondary" },
	sent: { icon: Check, size: 15, color: "textSecondary", colorOnPrimary: "onPrimarySecondary" },
	delivered: { icon: CheckCheck, size: 16, color: "textSecondary", colorOnPrimary: "onPrimarySecondary" },
	read: { icon: CheckCheck, size: 16, color: "accent", colorOnPrimary: "accentOnPrimary" },
	failed: { icon: CircleAlert, size: 14, color: "danger", colorOnPrimary: "onPrimarySecondary" },
};

interface StatusIconProps {
	status: MessageStatus;
	isOnPrimary?: boolean;
}

export function StatusIcon({ status, isOnPrimary }: StatusIconProps): ReactNode {
	const { t } = useTranslation();
	const { icon, size, color, colorOnPrimary } = STATUS_STYLES[status];
	return (
		<View role="img" aria-label={t(`chat.status.${status}`)}>
			<Icon icon={icon} size={size} color={isOnPrimary ? colorOnPrimary : color} />
		</View>
	);
}
