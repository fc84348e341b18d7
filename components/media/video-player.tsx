import { useQuery } from "@tanstack/react-query";
import { useEvent } from "expo";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Phone from "lucide-react-native/icons/phone";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Spinner } from "@/components/ui/spinner";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { getPlaybackUrlQuery } from "@/src/api/media-queries";

interface VideoPlayerProps {
	mediaId: string;
}

/** Streams stored video with the system's controls, starting at once. It fills its parent. */
export function VideoPlayer({ mediaId }: VideoPlayerProps): ReactNode {
	const client = useClient();
	const isAudioReserved = useStoreValue(client.stores.mediaRoom.isAudioReserved);
	const { t } = useTranslation();
	const { data: uri, error, isFetching, refetch } = useQuery(getPlaybackUrlQuery(client, mediaId));
	if (isAudioReserved)
		return <EmptyState icon={Phone} title={t("media.duringCallTitle")} message={t("media.duringCall")} />;
	if (isFetching) return <Spinner style={styles.fill} />;
	return uri && !error ? (
		<StreamingVideo uri={uri} onRetry={refetch} />
	) : (
		<ErrorState error={error} onRetry={refetch} />
	);
}

interface StreamingVideoProps {
	uri: string;
	onRetry(): void;
}

function StreamingVideo({ uri, onRetry }: StreamingVideoProps): ReactNode {
	const { t } = useTranslation();
	const player = useVideoPlayer(uri);
	const { status } = useEvent(player, "statusChange", { status: player.status });
	const isFocused = useIsFocused();

	useEffect(() => {
		player.play();
	}, [player]);

	useEffect(() => {
		if (!isFocused) player.pause();
	}, [player, isFocused]);

	if (status !== "error") return <VideoView player={player} nativeControls contentFit="contain" style={styles.fill} />;
	return (
		<EmptyState
			icon={CircleAlert}
			variant="danger"
			title={t("common.errorTitle")}
			message={t("media.viewer.playbackFailed")}
		>
			<Button label={t("common.tryAgain")} onPress={onRetry} />
		</EmptyState>
	);
}

interface VideoStillProps {
	uri: string;
}

/** The first frame of a local video, which has no thumbnail until it is uploaded. */
export function VideoStill({ uri }: VideoStillProps): ReactNode {
	// On iOS a video view switches the audio session to playback, which would cut a call's microphone.
	const isAudioReserved = useStoreValue(useClient().stores.mediaRoom.isAudioReserved);
	return isAudioReserved ? null : <PausedVideo uri={uri} />;
}

function PausedVideo({ uri }: VideoStillProps): ReactNode {
	const player = useVideoPlayer(uri);
	return (
		<View pointerEvents="none" style={StyleSheet.absoluteFill}>
			<VideoView
				player={player}
				nativeControls={false}
				contentFit="cover"
				surfaceType="textureView"
				style={styles.fill}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ fill: { width: "100%", height: "100%" } });
