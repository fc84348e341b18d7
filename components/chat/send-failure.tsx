import { isTransientErrorCode } from "@tern/protocol/errors";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { deleteUnsentMessage, retryUnsentMessage } from "@/src/actions/messages";
import { getErrorCodeText } from "@/src/utils/error-text";
import { canRetrySend } from "@/src/utils/messages";
import { SIZE, SPACING } from "@/theme/metrics";

interface SendFailureProps {
	clientId: string;
}

/** Why a message failed, as a button that retries it, or deletes it when no retry can succeed. */
export function SendFailure({ clientId }: SendFailureProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const item = useRecord(client.stores.outbox, clientId);
	const errorCode = item?.errorCode;
	const canRetry = canRetrySend(item);
	const reason = errorCode && !isTransientErrorCode(errorCode) ? getErrorCodeText(errorCode) : t("chat.notSent");

	function handlePress(): void {
		if (canRetry) retryUnsentMessage(client, clientId);
		else deleteUnsentMessage(client, clientId);
	}

	return (
		<PressableScale onPress={handlePress} style={styles.button}>
			<Text variant="caption" color="danger" style={styles.reason}>
				{reason}
			</Text>
			<View style={styles.action}>
				<Icon icon={canRetry ? RotateCw : Trash} color="danger" size={13} />
				<Text variant="caption" color="danger" weight="semibold">
					{t(canRetry ? "chat.tapToRetry" : "chat.tapToDelete")}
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
