import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/session-context";
import { useTransferredBytes } from "@/hooks/useMediaFile";
import { cancelDownload } from "@/src/actions/attachments";
import { deleteUnsentMessage } from "@/src/actions/messages";
import { getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { isUnsentMessage } from "@/src/utils/messages";
import { DISABLED_OPACITY, SIZE } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";

const CENTER = SIZE.touchTarget / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - 4, fill: "none", strokeWidth: 2.5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

interface TransferButtonProps {
	message: MediaMessage;
}

/** Shows the progress of a message's upload or download, and cancels it. */
export function TransferButton({ message }: TransferButtonProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const colors = useThemeColors();
	const fraction = (useTransferredBytes(getMessageSource(message, "original")) ?? 0) / message.media.bytes;
	const isUpload = isUnsentMessage(message);

	return (
		<View>
			<IconButton
				icon={X}
				label={t(isUpload ? "media.cancelUpload" : "media.cancelDownload", { percent: Math.round(fraction * 100) })}
				variant="overlay"
				onPress={() => (isUpload ? deleteUnsentMessage(client, message.clientId) : cancelDownload(client, message))}
			/>
			<View aria-hidden pointerEvents="none" style={styles.ring}>
				<Svg width={SIZE.touchTarget} height={SIZE.touchTarget}>
					<Circle {...RING} stroke={colors.white} opacity={DISABLED_OPACITY} />
					<Circle {...RING} stroke={colors.white} strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]} />
				</Svg>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ ring: { position: "absolute", transform: [{ rotate: "-90deg" }] } });
