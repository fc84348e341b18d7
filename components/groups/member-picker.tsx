import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { MultiPeoplePicker } from "@/components/contacts/multi-people-picker";
import { KeyboardInsetView } from "@/components/ui/keyboard-inset-view";
import { SPACING } from "@/theme/metrics";

interface MemberPickerProps extends ComponentProps<typeof MultiPeoplePicker> {
	/** The button that ends the step. */
	children: ReactNode;
}

export function MemberPicker({ children, ...pickerProps }: MemberPickerProps): ReactNode {
	return (
		<KeyboardInsetView>
			<ConnectionBanner />
			<MultiPeoplePicker {...pickerProps} />
			<View style={styles.footer}>{children}</View>
		</KeyboardInsetView>
	);
}

const styles = StyleSheet.create({
	footer: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
