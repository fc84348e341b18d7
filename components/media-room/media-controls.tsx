import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useStoreValue } from "@/hooks/useStore";
import { preferSpeaker, setCameraOn, setMuted, setSpeakerOn, switchCamera } from "@/src/calls/media-room/local-media";
import { RoomControl } from "./control-bar";

export function MuteControl(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { isMuted } = useStoreValue(client.stores.mediaRoom.localMedia);
	const toggle = useAction(() => setMuted(client, !isMuted));
	return (
		<RoomControl icon={isMuted ? MicOff : Mic} label={t("mediaRoom.mute")} isEngaged={isMuted} onPress={toggle.run} />
	);
}

export function CameraControl(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { isCameraOn } = useStoreValue(client.stores.mediaRoom.localMedia);
	const toggle = useAction(async () => {
		await setCameraOn(client, !isCameraOn);
		if (!isCameraOn) await preferSpeaker(client);
	});
	return (
		<RoomControl
			icon={isCameraOn ? Video : VideoOff}
			label={t("mediaRoom.camera")}
			isEngaged={isCameraOn}
			onPress={toggle.run}
		/>
	);
}

export function FlipControl(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { isCameraOn } = useStoreValue(client.stores.mediaRoom.localMedia);
	const flip = useAction(() => switchCamera(client));
	return <RoomControl icon={SwitchCamera} label={t("mediaRoom.flip")} disabled={!isCameraOn} onPress={flip.run} />;
}

export function SpeakerControl(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isSpeakerOn = useStoreValue(client.stores.mediaRoom.isSpeakerOn);
	return (
		<RoomControl
			icon={Volume2}
			label={t("mediaRoom.speaker")}
			isEngaged={isSpeakerOn}
			onPress={() => setSpeakerOn(client, !isSpeakerOn)}
		/>
	);
}
