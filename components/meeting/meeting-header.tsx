import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BackButton } from "@/components/ui/back-button";
import { HeaderRow } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { SIZE, SPACING } from "@/theme/metrics";

interface MeetingHeaderProps {
	title: string;
	subtitle: ReactNode;
	/** A trailing icon button. */
	children?: ReactNode;
}

export function MeetingHeader({ title, subtitle, children }: MeetingHeaderProps): ReactNode {
	return (
		<HeaderRow>
			<BackButton />
			<View style={styles.titles}>
				<Text role="heading" variant="bodyStrong" isCentered numberOfLines={2}>
					{title}
				</Text>
				<Text variant="caption" color="textSecondary" isCentered>
					{subtitle}
				</Text>
			</View>
			<View style={styles.trailing}>{children}</View>
		</HeaderRow>
	);
}

const styles = StyleSheet.create({
	titles: { flex: 1, paddingVertical: SPACING.xs },
	trailing: { minWidth: SIZE.touchTarget },
});
