import type { Message } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useSenderName } from "@/hooks/useSenderName";
import { formatDay, formatTime } from "@/src/utils/dates";

interface MessageBylineProps {
	message: Message;
}

/** Who sent a message and when, for media shown outside the chat. */
export function MessageByline({ message }: MessageBylineProps): ReactNode {
	const { t } = useTranslation();
	const { createdAt } = message;
	const senderName = useSenderName(message);
	return (
		<View>
			<Text variant="bodySmall" weight="semibold" numberOfLines={1}>
				{senderName}
			</Text>
			<Text variant="caption" color="textSecondary" numberOfLines={1}>
				{t("media.sentAt", { day: formatDay(createdAt), time: formatTime(createdAt) })}
			</Text>
		</View>
	);
}
