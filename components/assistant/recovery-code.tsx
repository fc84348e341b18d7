import { useQuery } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { dismissRecoveryPrompt } from "@/src/actions/assistant-recovery";
import { getAssistantKeyQuery } from "@/src/api/assistant-queries";
import { copyText } from "@/src/utils/clipboard";
import { formatRecoveryCode } from "@/src/utils/recovery-code";
import { SPACING } from "@/theme/metrics";
import { MONOSPACE_FONT_FAMILY } from "@/theme/typography";
import { DecryptedContent } from "./decrypted-content";

/** Matches four groups and the space after them. */
const CODE_LINE = /(.{19}) /g;

export function RecoveryCode(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const keyQuery = useQuery(getAssistantKeyQuery(client));
	useEffect(() => {
		if (keyQuery.isSuccess) dismissRecoveryPrompt(client);
	}, [client, keyQuery.isSuccess]);
	return (
		<DecryptedContent query={keyQuery}>
			{({ encodedKey }) => (
				<View style={styles.content}>
					<Text selectable variant="heading" isCentered style={styles.code}>
						{formatRecoveryCode(encodedKey).replace(CODE_LINE, "$1\n")}
					</Text>
					<Button
						label={t("common.copy")}
						icon={Copy}
						variant="elevated"
						onPress={() => copyText(formatRecoveryCode(encodedKey))}
					/>
				</View>
			)}
		</DecryptedContent>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.xl, padding: SPACING.xl },
	code: { fontFamily: MONOSPACE_FONT_FAMILY, lineHeight: 32, letterSpacing: 1 },
});
