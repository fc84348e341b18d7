import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn } from "react-native-reanimated";
import { CountBadge } from "@/components/ui/count-badge";
import { IconButton } from "@/components/ui/icon-button";
import { formatUnreadCount } from "@/src/utils/chat-list";
import { FLOATING_SHADOW, MOTION, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface ScrollToLatestButtonProps {
	unreadCount: number;
	onPress(): void;
}

export function ScrollToLatestButton({ unreadCount, onPress }: ScrollToLatestButtonProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const label = t("chat.scrollToLatest");
	return (
		<Animated.View entering={FadeIn.duration(MOTION.fadeMs)} style={styles.container}>
			<IconButton
				icon={ChevronDown}
				label={unreadCount > 0 ? `${label}, ${formatUnreadCount(unreadCount)}` : label}
				variant="elevated"
				onPress={onPress}
				style={styles.button}
			/>
			<CountBadge count={unreadCount} style={styles.badge} />
		</Animated.View>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: { position: "absolute", right: SPACING.lg, bottom: SPACING.md, alignItems: "center" },
	button: { borderWidth: 1, borderColor: colors.border, boxShadow: FLOATING_SHADOW },
	badge: { position: "absolute", top: -SPACING.lg, pointerEvents: "none" },
}));
