import { isTransientErrorCode } from "@tern/protocol/errors";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Span, Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { retryUnsentMessage } from "@/src/actions/messages";
import { getErrorCodeText } from "@/src/utils/error-text";
import { SPACING } from "@/theme/metrics";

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
		<PressableScale hitSlop={SPACING.lg} onPress={() => retryUnsentMessage(client, clientId)} style={styles.button}>
			<Icon icon={CircleAlert} color="danger" size={15} />
			<Text variant="caption" color="danger" style={styles.text}>
				{reason} <Span weight="semibold">{t("chat.tapToRetry")}</Span>
			</Text>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: { maxWidth: "90%", flexDirection: "row", alignItems: "center", gap: SPACING.xs, padding: SPACING.xs },
	text: { flexShrink: 1 },
});
