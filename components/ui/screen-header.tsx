import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE, SPACING } from "@/theme/metrics";
import { BackButton } from "./back-button";
import { FittedText } from "./text";

interface HeaderRowProps {
	children?: ReactNode;
}

export function HeaderRow({ children }: HeaderRowProps): ReactNode {
	return <View style={styles.row}>{children}</View>;
}

interface ScreenHeaderProps {
	title?: string;
	onBack?(): void;
	/** A trailing icon button. */
	children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactNode {
	return (
		<HeaderRow>
			<BackButton onPress={onBack} />
			<FittedText role={title ? "heading" : undefined} variant="bodyStrong" isCentered style={styles.title}>
				{title}
			</FittedText>
			<View style={styles.trailing}>{children}</View>
		</HeaderRow>
	);
}

interface TabHeaderProps {
	title: string;
	children?: ReactNode;
}

/** The large title of a tab, followed by its buttons. */
export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
	return (
		<HeaderRow>
			<FittedText role="heading" variant="largeTitle" style={styles.title}>
				{title}
			</FittedText>
			{children}
		</HeaderRow>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 60, flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingHorizontal: SPACING.xl },
	title: { flex: 1 },
	trailing: { minWidth: SIZE.touchTarget },
});
