import type { Media } from "@tern/protocol/media";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useTransferredBytes } from "@/hooks/useMediaFile";
import { useRecord, useStoreValue } from "@/hooks/useStore";
import { checkAudioAvailable } from "@/src/actions/audio-session";
import { cycleVoicePlaybackRate, seekVoicePlayback, toggleVoicePlayback } from "@/src/actions/voice-playback";
import type { MediaSource } from "@/src/utils/media-sources";
import { showErrorToast } from "@/src/utils/toast";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { VoiceScrubber } from "./voice-scrubber";

interface VoicePlayerProps {
	media: Media;
	source: MediaSource;
	isOnPrimary?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function VoicePlayer({ media, source, isOnPrimary, style }: VoicePlayerProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const styles = useStyles();
	const playback = useRecord(client.stores.media.voicePlayback, source.path);
	const rate = useStoreValue(client.stores.media.voicePlaybackRate);
	const isTransferring = useTransferredBytes(source) !== undefined;
	const iconColor = isOnPrimary ? "primary" : "onPrimary";

	function controlPlayback(runCommand: () => Promise<void>): void {
		if (checkAudioAvailable(client)) runCommand().catch(showErrorToast);
	}

	return (
		<View style={[styles.player, style]}>
			<PressableScale
				aria-label={t(playback?.isPlaying ? "media.voice.pause" : "media.voice.play")}
				hitSlop={SPACING.xs}
				onPress={() => controlPlayback(() => toggleVoicePlayback(client, source))}
				style={[styles.playButton, isOnPrimary && styles.playButtonOnPrimary]}
			>
				{isTransferring ? (
					<Spinner color={iconColor} />
				) : (
					<Icon icon={playback?.isPlaying ? Pause : Play} color={iconColor} size={17} isFilled />
				)}
			</PressableScale>
			<VoiceScrubber
				levels={media.waveform}
				durationMs={media.durationMs ?? 0}
				positionMs={playback?.positionMs}
				isOnPrimary={isOnPrimary}
				onSeek={(positionMs) => controlPlayback(() => seekVoicePlayback(client, source, positionMs))}
			/>
			<PressableScale
				aria-label={t("media.voice.speed", { rate })}
				hitSlop={SPACING.lg}
				onPress={() => cycleVoicePlaybackRate(client)}
				style={styles.rateButton}
			>
				<Text variant="label" weight="semibold">
					{t("media.voice.rate", { rate })}
				</Text>
			</PressableScale>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	player: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	playButton: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.primary,
	},
	playButtonOnPrimary: { backgroundColor: colors.onPrimary },
	rateButton: {
		minWidth: 36,
		alignSelf: "flex-start",
		alignItems: "center",
		marginTop: SPACING.xxs,
		padding: SPACING.xs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surfaceElevated,
	},
}));
