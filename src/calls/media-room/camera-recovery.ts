import type { AppClient } from "@/src/client";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import { showErrorToast } from "@/src/utils/toast";
import { restartCamera } from "./local-media";

/**
 * Outside picture-in-picture, the system stops the camera of an app in the background, and others see a frozen frame.
 * On Android the track never resumes and reports nothing, so every return to the foreground opens a new one.
 */
export function startCameraRecovery(client: AppClient): Unsubscribe {
	const { appState, webRtc } = client.services;
	const { localMedia, participants } = client.stores.mediaRoom;
	let wasForeground = appState.isForeground();

	return appState.onChange(() => {
		const isForeground = appState.isForeground();
		if (webRtc.hasBackgroundCamera || isForeground === wasForeground) return;
		wasForeground = isForeground;
		const { cameraTrack, cameraFacing } = localMedia.get();
		const isPictureInPictureExpected = !isForeground && participants.get().some(({ isCameraOn }) => isCameraOn);
		if (cameraTrack && !isPictureInPictureExpected) restartCamera(client, cameraFacing).catch(showErrorToast);
	});
}
