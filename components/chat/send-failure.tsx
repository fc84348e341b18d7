import { isTransientErrorCode } from "@tern/protocol/errors";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { retryUnsentMessage } from "@/src/actions/messages";
import { getErrorCodeText } from "@/src/utils/error-text";
import { SIZE, SPACING } from "@/theme/metrics";

interface SendFailureProps {
	clientId: string;
}

/** Why a message failed, as a button that retries it. */
export function SendFailure({ clientId }: SendFailureProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const errorCode = useRecord(client.stores.outbox, clientId)?.errorCode;
	const reason = errorCode && !isTransientErrorCode(errorCode) ? getErrorCodeText(errorCode) : t("chat.notSent");
	return (
		<PressableScale onPress={() => retryUnsentMessage(client, clientId)} style={styles.button}>
			<Text variant="caption" color="danger" style={styles.reason}>
				{reason}
			</Text>
			<View style={styles.action}>
				<Icon icon={RotateCw} color="danger" size={13} />
				<Text variant="caption" color="danger" weight="semibold">
					{t("chat.tapToRetry")}
				</Text>
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: { maxWidth: "90%", minHeight: SIZE.touchTarget, alignItems: "flex-end", padding: SPACING.xs },
	reason: { textAlign: "right" },
	action: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
