import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useTransferredBytes } from "@/hooks/useMediaFile";
import { openAttachment } from "@/src/actions/attachments";
import { getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { formatFileDetails, formatFileSize } from "@/src/utils/media-text";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { TransferButton } from "./transfer-button";

interface FileRowProps {
	message: MediaMessage;
	isOnPrimary?: boolean;
}

/** A document. Pressing it downloads and opens it. */
export function FileRow({ message, isOnPrimary }: FileRowProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const styles = useStyles();
	const { media } = message;
	const transferredBytes = useTransferredBytes(getMessageSource(message, "original"));
	const open = useAction(() => openAttachment(client, message));

	const labels = (
		<View style={styles.labels}>
			<UserText
				text={media.fileName}
				weight="medium"
				color={isOnPrimary ? "onPrimary" : "textPrimary"}
				numberOfLines={2}
			/>
			<Text variant="caption" color={isOnPrimary ? "onPrimarySecondary" : "textSecondary"}>
				{transferredBytes === undefined
					? formatFileDetails(media)
					: t("media.progress", { transferred: formatFileSize(transferredBytes), total: formatFileSize(media.bytes) })}
			</Text>
		</View>
	);

	if (message.status === "pending" || transferredBytes !== undefined) {
		return (
			<View style={styles.row}>
				<TransferButton message={message} />
				{labels}
			</View>
		);
	}
	return (
		<PressableScale onPress={open.run} style={styles.row}>
			<View style={styles.icon}>
				<Icon icon={FileText} color="accent" />
			</View>
			{labels}
		</PressableScale>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.xs },
	labels: { flexShrink: 1, alignItems: "flex-start" },
	icon: {
		padding: (SIZE.touchTarget - SIZE.icon) / 2,
		borderRadius: RADIUS.sm,
		backgroundColor: colors.accentSubtle,
	},
}));
