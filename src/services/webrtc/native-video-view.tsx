import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { MediaStream, type MediaStreamTrack, RTCView } from "react-native-webrtc";
import type { VideoViewProps } from "./types";

const IOS_PIP_OPTIONS = { enabled: true, startAutomatically: true, preferredSize: { width: 540, height: 960 } };

export function NativeVideoView({ track, fit, ...props }: VideoViewProps): ReactNode {
	const [streamUrl, setStreamUrl] = useState<string>();

	useEffect(() => {
		const stream = new MediaStream([track as MediaStreamTrack]);
		setStreamUrl(stream.toURL());
		return () => stream.release(false);
	}, [track]);

	return (
		<RTCView
			streamURL={streamUrl}
			objectFit={fit}
			mirror={props.isMirrored}
			zOrder={props.isAboveOtherVideo ? 1 : 0}
			iosPIP={props.isPictureInPictureSource ? IOS_PIP_OPTIONS : undefined}
			style={StyleSheet.absoluteFill}
		/>
	);
}
