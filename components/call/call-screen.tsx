import type { RoomParticipant } from "@tern/protocol/media-rooms";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import MicOff from "lucide-react-native/icons/mic-off";
import Phone from "lucide-react-native/icons/phone";
import PictureInPicture2 from "lucide-react-native/icons/picture-in-picture-2";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ControlBar, RoomControl } from "@/components/media-room/control-bar";
import { CameraControl, FlipControl, MuteControl, SpeakerControl } from "@/components/media-room/media-controls";
import { ParticipantGrid } from "@/components/media-room/participant-grid";
import { VideoLabel } from "@/components/media-room/video-label";
import { FLOATING_TILE_SIZE, LocalTile, RemoteTile } from "@/components/media-room/video-tile";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { HeaderRow } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import type { DisplayedCall } from "@/hooks/useCurrentCall";
import { useStoreValue } from "@/hooks/useStore";
import { endCall } from "@/src/actions/calls";
import { getCallTitle } from "@/src/utils/calls";
import { getFirstName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";
import { CallAvatar } from "./call-avatar";
import { closeCallScreen } from "./call-gate";
import { CallStatus } from "./call-status";

interface CallProps {
	call: DisplayedCall;
}

function CallHeader({ call }: CallProps): ReactNode {
	const { t } = useTranslation();
	const { userId } = useClient();
	return (
		<HeaderRow>
			<IconButton icon={PictureInPicture2} label={t("calls.minimize")} variant="elevated" onPress={closeCallScreen} />
			<View style={styles.title}>
				<Text role="heading" variant="heading" isCentered numberOfLines={1}>
					{getCallTitle(call, userId)}
				</Text>
				<Text variant="bodySmall" isCentered>
					<CallStatus call={call} />
				</Text>
			</View>
			<IconButton
				icon={UserRoundPlus}
				label={t("calls.addParticipant")}
				variant="elevated"
				onPress={() => router.navigate("/call/add")}
			/>
		</HeaderRow>
	);
}

/** Says why the other person cannot be heard. */
function PeerNotice({ peer }: { peer: RoomParticipant }): ReactNode {
	const { t } = useTranslation();
	const name = getFirstName(peer.user);
	if (!peer.feedId) return <VideoLabel text={t("calls.peerConnecting", { name })} />;
	if (!peer.isMuted) return null;
	return (
		<VideoLabel text={t("calls.peerMuted", { name })}>
			<Icon icon={MicOff} color="white" size={15} />
		</VideoLabel>
	);
}

/** The other person fills the screen. Until they join, the user's own camera or the call's avatar does. */
function OneToOneLayout({ call }: CallProps): ReactNode {
	const colors = useThemeColors();
	const { mediaRoom } = useClient().stores;
	const [peer] = useStoreValue(mediaRoom.participants);
	const { isCameraOn } = useStoreValue(mediaRoom.localMedia);
	return (
		<>
			<View style={StyleSheet.absoluteFill}>
				{peer && <RemoteTile participant={peer} layer="high" variant="fullScreen" />}
				{!peer && isCameraOn && <LocalTile variant="fullScreen" />}
				{!peer && !isCameraOn && (
					<View style={[styles.placeholder, { backgroundColor: colors.surface }]}>
						<CallAvatar call={call} size={128} />
					</View>
				)}
				<LinearGradient colors={[colors.mediaOverlay, colors.transparent]} locations={[0.4, 1]} style={styles.scrim} />
			</View>
			<CallHeader call={call} />
			<View style={styles.stage}>
				<View style={styles.selfView}>{peer && isCameraOn && <LocalTile variant="floating" />}</View>
				<View aria-live="polite" style={styles.notice}>
					{peer && <PeerNotice peer={peer} />}
				</View>
			</View>
		</>
	);
}

export function CallScreen({ call }: CallProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const participants = useStoreValue(client.stores.mediaRoom.participants);
	const end = useAction(() => endCall(client, call.id));

	return (
		<>
			{participants.length > 1 ? (
				<>
					<CallHeader call={call} />
					<ParticipantGrid />
				</>
			) : (
				<OneToOneLayout call={call} />
			)}
			<ControlBar>
				<SpeakerControl />
				<CameraControl />
				<MuteControl />
				<FlipControl />
				<RoomControl icon={Phone} label={t("calls.end")} variant="hangUp" onPress={end.run} />
			</ControlBar>
		</>
	);
}

const styles = StyleSheet.create({
	title: { flex: 1 },
	placeholder: { flex: 1, alignItems: "center", justifyContent: "center" },
	scrim: { position: "absolute", top: 0, left: 0, right: 0, height: 220 },
	stage: { flex: 1, justifyContent: "space-between", paddingTop: SPACING.lg, paddingHorizontal: SPACING.xl },
	notice: { alignItems: "center" },
	selfView: { alignSelf: "flex-end", ...FLOATING_TILE_SIZE },
});
