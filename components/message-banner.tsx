import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLastMessagePreview } from "@/hooks/useLastMessagePreview";
import { type MessageAlert, useMessageAlert } from "@/hooks/useMessageAlert";
import { useStoreValue } from "@/hooks/useStore";
import { getConversationTitle } from "@/src/utils/names";
import { FLOATING_SHADOW, MOTION, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const AVATAR_SIZE = 42;
const DISMISS_DISTANCE = 12;

/** Announces a message in another chat. A tap opens the chat, and a swipe up dismisses the banner. */
export function MessageBanner(): ReactNode {
	const alert = useMessageAlert();
	return alert && <BannerContent {...alert} />;
}

function BannerContent({ conversation, message, dismissAlert }: MessageAlert): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { showPreviews } = useStoreValue(useClient().stores.notificationSettings);
	const { senderPrefix, text } = useLastMessagePreview(conversation, message);
	const preview = [senderPrefix, message.expiresAt ? t("notifications.banner.disappearing") : text].join(" ").trim();
	const title = showPreviews ? getConversationTitle(conversation) : t("common.appName");
	const body = showPreviews ? preview : t("notifications.banner.generic");
	const label = showPreviews ? t("notifications.banner.label", { title, body }) : body;
	const swipeUp = Gesture.Pan().runOnJS(true).activeOffsetY(-DISMISS_DISTANCE).onStart(dismissAlert);
	useAnnouncement(label);

	return (
		<GestureDetector gesture={swipeUp}>
			<Animated.View
				entering={FadeInUp.duration(MOTION.fadeMs)}
				style={[styles.position, { top: insets.top + SPACING.xs }]}
			>
				<PressableScale
					aria-label={label}
					accessibilityActions={[{ name: "dismiss", label: t("common.dismiss") }]}
					onAccessibilityAction={dismissAlert}
					onPress={() => router.navigate(`/chat/${conversation.id}`)}
					style={styles.banner}
				>
					{showPreviews ? (
						<ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
					) : (
						<View style={styles.icon}>
							<Icon icon={MessageCircle} color="accent" />
						</View>
					)}
					<View style={styles.labels}>
						<Text variant="bodySmall" weight="semibold" numberOfLines={1}>
							{title}
						</Text>
						<UserText text={body} variant="bodySmall" color="textSecondary" numberOfLines={2} />
					</View>
				</PressableScale>
			</Animated.View>
		</GestureDetector>
	);
}

const useStyles = createStylesHook((colors) => ({
	position: { position: "absolute", left: SPACING.md, right: SPACING.md },
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.lg,
		padding: SPACING.lg,
		borderRadius: RADIUS.xl,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.border,
		backgroundColor: colors.surfaceElevated,
		boxShadow: FLOATING_SHADOW,
	},
	icon: {
		width: AVATAR_SIZE,
		height: AVATAR_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.accentSubtle,
	},
	labels: { flex: 1 },
}));
