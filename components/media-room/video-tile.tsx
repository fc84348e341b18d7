import type { RoomParticipant, VideoLayer } from "@tern/protocol/media-rooms";
import type { UserProfile } from "@tern/protocol/users";
import AudioLines from "lucide-react-native/icons/audio-lines";
import MicOff from "lucide-react-native/icons/mic-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useMainParticipant } from "@/hooks/useMainParticipant";
import { useRemoteVideo } from "@/hooks/useRemoteVideo";
import { useStoreValue } from "@/hooks/useStore";
import type { MediaTrack, VideoViewProps } from "@/src/services/webrtc/types";
import { getFirstName } from "@/src/utils/names";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { VideoLabel } from "./video-label";

const AVATAR_SIZES = { grid: 72, fullScreen: 128, floating: 48 };
/** Keeps the avatar of a short tile clear of the name. */
const MAX_AVATAR_HEIGHT_RATIO = 0.42;

export const FLOATING_TILE_SIZE = { width: 100, height: 140 };

/** Only a `grid` tile shows its participant's name and whether they are speaking. */
type TileVariant = keyof typeof AVATAR_SIZES;

interface VideoTileProps extends Pick<VideoViewProps, "isMirrored" | "isPictureInPictureSource"> {
	user: UserProfile;
	name: string;
	track: MediaTrack | null;
	isMuted: boolean;
	variant: TileVariant;
}

function VideoTile({ user, name, track, isMuted, variant, ...videoProps }: VideoTileProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { services, stores } = useClient();
	const { VideoView } = services.webRtc;
	const isSpeaking = useStoreValue(stores.mediaRoom.speakingUserIds).includes(user.id) && !isMuted;
	const unmutedLabel = isSpeaking ? t("mediaRoom.speakingName", { name }) : name;
	const [height, setHeight] = useState(Number.POSITIVE_INFINITY);
	const avatarSize = Math.min(AVATAR_SIZES[variant], Math.round(height * MAX_AVATAR_HEIGHT_RATIO));

	return (
		<View
			accessible
			role="img"
			aria-label={isMuted ? t("mediaRoom.mutedName", { name }) : unmutedLabel}
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
			style={[styles.tile, variant !== "fullScreen" && styles.rounded]}
		>
			{track ? (
				<VideoView track={track} fit="cover" isAboveOtherVideo={variant === "floating"} {...videoProps} />
			) : (
				<UserAvatar user={user} size={avatarSize} />
			)}
			{variant === "grid" && isSpeaking && <View style={[styles.rounded, styles.speakerOutline]} />}
			{variant === "grid" && (
				<VideoLabel text={name} style={styles.nameTag}>
					{isMuted && <Icon icon={MicOff} color="white" size={15} />}
					{isSpeaking && <Icon icon={AudioLines} color="accent" size={15} />}
				</VideoLabel>
			)}
		</View>
	);
}

interface RemoteTileProps {
	participant: RoomParticipant;
	layer: VideoLayer;
	variant: TileVariant;
}

/** Downloads the participant's video for as long as it is mounted. */
export function RemoteTile({ participant, layer, variant }: RemoteTileProps): ReactNode {
	const { user, feedId, isMuted, isCameraOn } = participant;
	const track = useRemoteVideo(isCameraOn ? feedId : null, "camera", layer);
	const isMain = useMainParticipant()?.user.id === user.id;
	return (
		<VideoTile
			user={user}
			name={getFirstName(user)}
			track={track}
			isMuted={isMuted}
			variant={variant}
			isPictureInPictureSource={isMain}
		/>
	);
}

export function LocalTile({ variant }: Pick<VideoTileProps, "variant">): ReactNode {
	const { t } = useTranslation();
	const user = useCurrentUser();
	const { cameraTrack, cameraFacing, isMuted } = useStoreValue(useClient().stores.mediaRoom.localMedia);
	return (
		<VideoTile
			user={user}
			name={t("mediaRoom.you")}
			track={cameraTrack}
			isMuted={isMuted}
			variant={variant}
			isMirrored={cameraFacing === "user"}
		/>
	);
}

const useStyles = createStylesHook((colors) => ({
	tile: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: colors.surface,
	},
	rounded: { borderRadius: RADIUS.lg },
	speakerOutline: { position: "absolute", inset: 0, borderWidth: 3, borderColor: colors.accent },
	nameTag: { position: "absolute", left: SPACING.md, bottom: SPACING.md },
}));
