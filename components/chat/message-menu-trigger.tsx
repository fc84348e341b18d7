import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityProps, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useMentionActions } from "@/hooks/useMentionActions";
import { useOpenLink } from "@/hooks/useOpenLink";
import { splitLinks } from "@/src/utils/links";
import { SPACING } from "@/theme/metrics";

const LONG_PRESS_DELAY_MS = 300;

interface MessageMenuTriggerProps {
	ref: Ref<View>;
	/** Whether the bubble contains buttons, which a screen reader must reach one by one. */
	hasControls: boolean;
	/** Each link and mention in it becomes an action, because a screen reader reads the bubble as one element. */
	body: string;
	onOpenMenu(): void;
	onReply?(): void;
	children: ReactNode;
}

/** Opens a bubble's menu. Unlike a `Pressable`, the gesture also works over the buttons inside the bubble. */
export function MessageMenuTrigger({
	ref,
	hasControls,
	body,
	onOpenMenu,
	onReply,
	children,
}: MessageMenuTriggerProps): ReactNode {
	const { t } = useTranslation();
	const openLink = useOpenLink();
	const mentionActions = useMentionActions(body);
	const [longPressCount, setLongPressCount] = useState(0);

	function handleLongPress(): void {
		// Remounts the content, so that lifting the finger cannot also press the button under it.
		setLongPressCount(longPressCount + 1);
		onOpenMenu();
	}

	const longPress = Gesture.LongPress().minDuration(LONG_PRESS_DELAY_MS).runOnJS(true).onStart(handleLongPress);
	const actions = [
		{ name: "longpress", label: t("common.options"), run: onOpenMenu },
		...(onReply ? [{ name: "reply", label: t("chat.reply"), run: onReply }] : []),
		...splitLinks(body).flatMap(({ text, url }) =>
			url ? [{ name: url, label: t("chat.openLink", { link: text }), run: () => openLink(url) }] : [],
		),
		...mentionActions,
	];
	const actionProps: AccessibilityProps = {
		accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
		onAccessibilityAction: ({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
	};

	return (
		<View ref={ref} collapsable={false} style={styles.bubble}>
			<GestureDetector key={longPressCount} gesture={longPress} touchAction="pan-y">
				<View collapsable={false} accessible={!hasControls} {...actionProps}>
					{children}
					{hasControls && (
						<Pressable
							role="button"
							aria-label={t("chat.messageOptions")}
							{...actionProps}
							onPress={onOpenMenu}
							style={styles.screenReaderButton}
						/>
					)}
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	bubble: { maxWidth: "79%" },
	screenReaderButton: { position: "absolute", right: 0, bottom: 0, width: SPACING.xs, height: SPACING.xs },
});
