import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { dismissRecoveryPrompt } from "@/src/actions/assistant-recovery";
import { SPACING } from "@/theme/metrics";
import { RecoveryCode } from "./recovery-code";

/** Asks the user to save the recovery code, until they view the code or dismiss the card. */
export function RecoveryCodePrompt(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isDismissed = useStoreValue(client.stores.assistant.isRecoveryPromptDismissed);
	const [isCodeVisible, setIsCodeVisible] = useState(false);
	return (
		<>
			{!isDismissed && (
				<Card>
					<View style={styles.prompt}>
						<View style={styles.message}>
							<Text variant="bodySmall">{t("assistant.recovery.prompt")}</Text>
							<Button
								label={t("assistant.recovery.show")}
								variant="link"
								size="small"
								onPress={() => setIsCodeVisible(true)}
								style={styles.showButton}
							/>
						</View>
						<IconButton
							icon={X}
							label={t("common.dismiss")}
							variant="plain"
							onPress={() => dismissRecoveryPrompt(client)}
						/>
					</View>
				</Card>
			)}
			{isCodeVisible && (
				<Sheet title={t("assistant.recovery.code")} onClose={() => setIsCodeVisible(false)}>
					<ScrollView contentContainerStyle={styles.sheetContent}>
						<Card footer={t("assistant.recovery.codeHint")}>
							<RecoveryCode />
						</Card>
					</ScrollView>
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	prompt: { flexDirection: "row", alignItems: "flex-start", padding: SPACING.xs, paddingLeft: SPACING.xl },
	message: { flex: 1, paddingTop: SPACING.md },
	showButton: { alignSelf: "flex-start", paddingHorizontal: 0 },
	sheetContent: { paddingHorizontal: SPACING.xl },
});
