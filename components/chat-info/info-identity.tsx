import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";

export const INFO_AVATAR_SIZE = 80;

interface InfoIdentityProps {
	avatar: ReactNode;
	title: string;
	subtitle: string;
	description?: string;
}

export function InfoIdentity({ avatar, title, subtitle, description = "" }: InfoIdentityProps): ReactNode {
	return (
		<View style={styles.identity}>
			{avatar}
			<Text role="heading" variant="title" isCentered style={styles.spaced}>
				{title}
			</Text>
			<Text variant="bodySmall" color="textSecondary" isCentered>
				{subtitle}
			</Text>
			{description !== "" && (
				<Text selectable variant="bodySmall" isCentered style={styles.spaced}>
					{description}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	identity: { alignItems: "center", marginBottom: SPACING.xs },
	spaced: { alignSelf: "stretch", marginTop: SPACING.md },
});
