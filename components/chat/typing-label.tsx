import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { TypingDots } from "@/components/ui/typing-dots";
import { SPACING } from "@/theme/metrics";

interface TypingLabelProps {
	variant: "bodySmall" | "caption";
}

export function TypingLabel({ variant }: TypingLabelProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.label}>
			<Text variant={variant} color="accent" numberOfLines={1}>
				{t("chat.typing")}
			</Text>
			<TypingDots />
		</View>
	);
}

const styles = StyleSheet.create({
	label: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
