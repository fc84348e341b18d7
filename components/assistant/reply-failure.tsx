import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SPACING } from "@/theme/metrics";

interface ReplyFailureProps {
	text: string;
	onRetry(): void;
}

export function ReplyFailure({ text, onRetry }: ReplyFailureProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.failure}>
			<Banner variant="danger" icon={CircleAlert}>
				{text}
			</Banner>
			<Button label={t("common.tryAgain")} icon={RotateCw} size="small" onPress={onRetry} style={styles.button} />
		</View>
	);
}

const styles = StyleSheet.create({
	failure: { gap: SPACING.md, paddingVertical: SPACING.xs },
	button: { alignSelf: "flex-start" },
});
