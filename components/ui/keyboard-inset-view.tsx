import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface KeyboardInsetViewProps {
	children: ReactNode;
}

/** Fills the rest of a `Screen` and keeps its last child above the home bar or the keyboard. */
export function KeyboardInsetView({ children }: KeyboardInsetViewProps): ReactNode {
	const { bottom } = useSafeAreaInsets();
	return (
		// The keyboard covers the home bar, so the two insets must not add up.
		// `automaticOffset` accounts for the bar that a minimised call adds above the screen.
		<KeyboardAvoidingView automaticOffset behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
			<View style={{ flex: 1, paddingBottom: bottom }}>{children}</View>
		</KeyboardAvoidingView>
	);
}
