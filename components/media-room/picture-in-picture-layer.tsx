import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { useMainParticipant } from "@/hooks/useMainParticipant";
import { useThemeColors } from "@/theme/theme-context";
import { RemoteTile } from "./video-tile";

/** Android shrinks the whole app for picture-in-picture, so this covers the app with one video. */
export function PictureInPictureLayer(): ReactNode {
	const colors = useThemeColors();
	const { pictureInPicture } = useServices();
	const isActive = useSyncExternalStore(pictureInPicture.onChange, pictureInPicture.isActive);
	const participant = useMainParticipant();
	const hasVideo = participant?.isCameraOn === true;

	useEffect(() => {
		if (!hasVideo) return;
		pictureInPicture.setAutoEnter(true);
		return () => pictureInPicture.setAutoEnter(false);
	}, [pictureInPicture, hasVideo]);

	if (!isActive) return null;
	// The window outlives the call, and must not reveal a chat then.
	return (
		<View style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }]}>
			{participant && <RemoteTile participant={participant} layer="medium" variant="floating" />}
		</View>
	);
}
