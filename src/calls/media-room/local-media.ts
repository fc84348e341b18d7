import type { AppClient } from "@/src/client";
import type { AppStateService } from "@/src/services/app-state/types";
import type { CameraFacing, CaptureDevice } from "@/src/services/webrtc/types";
import { IDLE_LOCAL_MEDIA, type LocalMedia } from "@/src/stores/media-room-stores";

// Opening a device takes a while. Each function records the user's choice first, and checks it again
// when the track arrives: a track that is no longer expected is stopped at once.

function getLocalMedia({ stores }: AppClient): LocalMedia {
	return stores.mediaRoom.localMedia.get();
}

/** Stops the tracks that `changes` replaces. */
function updateLocalMedia(client: AppClient, changes: Partial<LocalMedia>): void {
	const previousMedia = getLocalMedia(client);
	const media = { ...previousMedia, ...changes };
	if (media.microphoneTrack) media.microphoneTrack.enabled = !media.isMuted;
	client.stores.mediaRoom.localMedia.set(media);
	for (const name of ["microphoneTrack", "cameraTrack", "screenTrack"] as const) {
		const previousTrack = previousMedia[name];
		if (previousTrack && previousTrack !== media[name]) client.services.webRtc.stopTrack(previousTrack);
	}
}

function waitUntilForeground(appState: AppStateService): Promise<void> {
	if (appState.isForeground()) return Promise.resolve();
	return new Promise((resolve) => {
		const unsubscribe = appState.onChange(() => {
			if (!appState.isForeground()) return;
			unsubscribe();
			resolve();
		});
	});
}

/** Returns whether `device` may be used. A refusal is explained to the user, with a link to Settings. */
export async function requestDeviceAccess({ services, stores }: AppClient, device: CaptureDevice): Promise<boolean> {
	const permission = services.webRtc.permissions[device];
	if ((await permission.getPermission()) === "granted") return true;
	// A call answered on the lock screen cannot show a prompt yet.
	await waitUntilForeground(services.appState);
	if ((await permission.requestPermission()) === "granted") return true;
	stores.mediaRoom.deniedDevice.set(device);
	return false;
}

/** The first unmute opens the microphone. */
export async function setMuted(client: AppClient, isMuted: boolean): Promise<void> {
	const isTrackExpected = (): boolean => !getLocalMedia(client).isMuted && !getLocalMedia(client).microphoneTrack;
	updateLocalMedia(client, { isMuted });
	if (!isTrackExpected()) return;
	try {
		if (!(await requestDeviceAccess(client, "microphone"))) return updateLocalMedia(client, { isMuted: true });
		if (!isTrackExpected()) return;
		const microphoneTrack = await client.services.webRtc.openMicrophone();
		if (isTrackExpected()) updateLocalMedia(client, { microphoneTrack });
		else client.services.webRtc.stopTrack(microphoneTrack);
	} catch (error) {
		updateLocalMedia(client, { isMuted: true });
		throw error;
	}
}

async function openCamera(client: AppClient): Promise<void> {
	const { cameraFacing } = getLocalMedia(client);

	function isTrackExpected(): boolean {
		const media = getLocalMedia(client);
		return media.isCameraOn && !media.cameraTrack && media.cameraFacing === cameraFacing;
	}

	try {
		// Neither platform opens the camera for an app in the background.
		await waitUntilForeground(client.services.appState);
		if (!isTrackExpected()) return;
		if (!(await requestDeviceAccess(client, "camera"))) return updateLocalMedia(client, { isCameraOn: false });
		const cameraTrack = await client.services.webRtc.openCamera(cameraFacing);
		if (isTrackExpected()) updateLocalMedia(client, { cameraTrack });
		else client.services.webRtc.stopTrack(cameraTrack);
	} catch (error) {
		if (isTrackExpected()) updateLocalMedia(client, { isCameraOn: false, cameraFacing: "user" });
		throw error;
	}
}

export async function setCameraOn(client: AppClient, isCameraOn: boolean): Promise<void> {
	updateLocalMedia(client, isCameraOn ? { isCameraOn } : { isCameraOn, cameraTrack: null });
	if (isCameraOn) await openCamera(client);
}

/** Releases the camera at once, since many phones cannot run two, and opens it when the app is in the foreground. */
export async function restartCamera(client: AppClient, cameraFacing: CameraFacing): Promise<void> {
	updateLocalMedia(client, { cameraFacing, cameraTrack: null });
	await openCamera(client);
}

export function switchCamera(client: AppClient): Promise<void> {
	return restartCamera(client, getLocalMedia(client).cameraFacing === "user" ? "environment" : "user");
}

export function setScreenTrack(client: AppClient, screenTrack: LocalMedia["screenTrack"]): void {
	updateLocalMedia(client, { screenTrack });
}

export function stopLocalMedia(client: AppClient): void {
	updateLocalMedia(client, IDLE_LOCAL_MEDIA);
}

export function setSpeakerOn({ services, stores }: AppClient, isSpeakerOn: boolean): void {
	services.callAudio.setSpeakerOn(isSpeakerOn);
	stores.mediaRoom.isSpeakerOn.set(isSpeakerOn);
}

/** For video, where the phone is held away from the ear. */
export async function preferSpeaker(client: AppClient): Promise<void> {
	const hasHeadset = await client.services.callAudio.hasHeadset();
	if (!hasHeadset && client.stores.mediaRoom.access.get()) setSpeakerOn(client, true);
}
