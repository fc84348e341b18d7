import { convertToUnicodeText } from "@tern/protocol/emoji";
import type { ScheduledMessage } from "@tern/protocol/scheduled-messages";
import { compact } from "es-toolkit/array/compact";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useRecord } from "@/hooks/useStore";
import { cancelScheduledMessage, sendScheduledMessageNow } from "@/src/actions/scheduled-messages";
import { getErrorCodeText } from "@/src/utils/error-text";
import { canPostMessages } from "@/src/utils/messages";
import { getConversationTitle } from "@/src/utils/names";
import { formatDateTime } from "@/src/utils/time-presets";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface ScheduledMessageCardProps {
	message: ScheduledMessage;
	onEdit(): void;
}

export function ScheduledMessageCard({ message, onEdit }: ScheduledMessageCardProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	const conversation = useRecord(client.stores.conversations, message.conversationId);
	const sending = useAction(() => sendScheduledMessageNow(client, message.id));
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

	return (
		<View role="listitem" style={styles.card}>
			<Text variant="caption" weight="semibold" color="accent" numberOfLines={2}>
				{compact([formatDateTime(message.sendAt), conversation && getConversationTitle(conversation)]).join(" · ")}
			</Text>
			<UserText text={convertToUnicodeText(message.body)} selectable />
			{message.errorCode && (
				<Banner variant="danger" icon={CircleAlert}>
					{t("planning.sendLater.refusedReason", { reason: getErrorCodeText(message.errorCode) })}
				</Banner>
			)}
			<View style={styles.actions}>
				{conversation && canPostMessages(conversation) && (
					<>
						<Button
							label={t("planning.sendLater.sendNow")}
							icon={ArrowUp}
							variant="elevated"
							size="small"
							isBusy={sending.isPending}
							onPress={sending.run}
						/>
						<Button label={t("chat.edit")} icon={Pencil} variant="elevated" size="small" onPress={onEdit} />
					</>
				)}
				<Button
					label={t("common.delete")}
					icon={Trash}
					variant="elevated"
					size="small"
					onPress={() => setIsConfirmingDeletion(true)}
				/>
			</View>
			{isConfirmingDeletion && (
				<ConfirmDialog
					title={t("planning.sendLater.deleteTitle")}
					message={t("planning.sendLater.deleteMessage")}
					confirmLabel={t("common.delete")}
					isDestructive
					onConfirm={() => cancelScheduledMessage(client, message.id)}
					onClose={() => setIsConfirmingDeletion(false)}
				/>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.xl, backgroundColor: colors.surface },
	actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: SPACING.sm },
}));
