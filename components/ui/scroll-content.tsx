import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACING } from "@/theme/metrics";

/** Room under the focused field for its hint or error. */
const KEYBOARD_OFFSET = 72;

interface ScrollContentProps {
	hasTabBar?: boolean;
	children: ReactNode;
}

/** A screen's scrolling body, clear of the keyboard, the home bar and the tab bar. */
export function ScrollContent({ hasTabBar, children }: ScrollContentProps): ReactNode {
	const insets = useSafeAreaInsets();
	const paddingBottom = insets.bottom + (hasTabBar ? SIZE.tabBarClearance : SPACING.xl);
	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_OFFSET}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { paddingBottom }]}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
