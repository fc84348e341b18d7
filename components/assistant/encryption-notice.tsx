import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";

export function EncryptionNotice(): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.notice}>
			<Icon icon={Lock} color="textSecondary" size={13} />
			<Text variant="caption" color="textSecondary" isCentered style={styles.text}>
				{t("assistant.thread.encrypted")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingBottom: SPACING.lg,
	},
	text: { flexShrink: 1 },
});
