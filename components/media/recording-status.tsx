import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { stopVoiceRecording } from "@/src/actions/voice-recording";
import { formatMediaDuration } from "@/src/utils/media-text";
import { showErrorToast } from "@/src/utils/toast";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Waveform } from "./waveform";

interface RecordingStatusProps {
	/** False once the recording is locked. */
	isHeld: boolean;
}

export function RecordingStatus({ isHeld }: RecordingStatusProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const styles = useStyles();
	const recording = useStoreValue(client.stores.media.voiceRecording);
	if (!recording) return null;

	return (
		<View style={styles.status}>
			<View role="img" aria-label={t("media.voice.recording")} style={styles.dot} />
			<Text role="timer" style={styles.time}>
				{formatMediaDuration(recording.durationMs)}
			</Text>
			{isHeld ? (
				<View style={[styles.fill, styles.hint]}>
					<Icon icon={ChevronLeft} color="textSecondary" size={16} />
					<Text variant="bodySmall" color="textSecondary">
						{t("media.voice.slideToCancel")}
					</Text>
				</View>
			) : (
				<>
					<View style={styles.fill}>
						<Waveform levels={recording.waveform} progress={1} color="danger" />
					</View>
					<IconButton
						icon={Square}
						label={t("media.voice.stop")}
						variant="plain"
						onPress={() => stopVoiceRecording(client).catch(showErrorToast)}
					/>
				</>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	status: {
		flex: 1,
		minHeight: SIZE.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingLeft: SPACING.xl,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surface,
	},
	dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.danger },
	time: { fontVariant: ["tabular-nums"] },
	fill: { flex: 1 },
	hint: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
}));
