import { useIsFocused } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { VideoPlayer } from "@/components/media/video-player";
import { Icon } from "@/components/ui/icon";
import { LocalImage } from "@/components/ui/local-image";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useMediaFile } from "@/hooks/useMediaFile";
import { formatMediaDuration } from "@/src/utils/media-text";
import { findMeetingMember } from "@/src/utils/meetings";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MeetingProps } from "../meeting-gate";
import { ResultStatusCard } from "./result-status-card";

const PLAY_BUTTON_SIZE = 56;

interface RecordingPlayerProps {
	mediaId: string;
	durationMs: number;
}

function RecordingPlayer({ mediaId, durationMs }: RecordingPlayerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isPlaying, setIsPlaying] = useState(false);
	const isFocused = useIsFocused();
	const thumbnail = useMediaFile({ path: `cache/recording-${mediaId}.webp`, url: `/media/${mediaId}/thumbnail` });

	if (isPlaying && isFocused) {
		return (
			<View style={styles.frame}>
				<VideoPlayer mediaId={mediaId} />
			</View>
		);
	}
	return (
		<PressableScale aria-label={t("meetings.results.play")} onPress={() => setIsPlaying(true)} style={styles.frame}>
			<LocalImage uri={thumbnail.data} style={StyleSheet.absoluteFill} />
			<View style={styles.playButton}>
				<Icon icon={Play} color="black" isFilled />
			</View>
			<View style={styles.duration}>
				<Text variant="caption" weight="medium" color="white">
					{formatMediaDuration(durationMs)}
				</Text>
			</View>
		</PressableScale>
	);
}

export function RecordingSection({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const { id, recordingState, recordingMediaId, recordingDurationMs } = meeting;
	const isGuest = findMeetingMember(meeting, useClient().userId)?.role === "guest";
	if (recordingState === "processing" || recordingState === "failed")
		return (
			<ResultStatusCard
				meetingId={id}
				state={recordingState}
				title={t(`meetings.results.recordingStates.${recordingState}`)}
			/>
		);
	if (recordingMediaId) return <RecordingPlayer mediaId={recordingMediaId} durationMs={recordingDurationMs ?? 0} />;
	return (
		<ResultStatusCard
			meetingId={id}
			state={null}
			title={t(isGuest ? "meetings.results.guestNotice" : "meetings.results.notRecorded")}
		/>
	);
}

const useStyles = createStylesHook((colors) => ({
	frame: {
		aspectRatio: 16 / 9,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surface,
	},
	playButton: {
		width: PLAY_BUTTON_SIZE,
		height: PLAY_BUTTON_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.white,
	},
	duration: {
		position: "absolute",
		end: SPACING.lg,
		bottom: SPACING.lg,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xxs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.mediaOverlay,
	},
}));
