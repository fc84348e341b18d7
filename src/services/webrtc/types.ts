import type { IceServer } from "@tern/protocol/media-rooms";
import type { ComponentType } from "react";
import type { Permission } from "../permission";

export type CaptureDevice = "microphone" | "camera";
export type CameraFacing = "user" | "environment";

// The next three interfaces are the parts of the W3C API that the app uses.

export interface MediaTrack {
	readonly id: string;
	enabled: boolean;
}

interface Transceiver {
	readonly mid: string | null;
	readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
	readonly receiver: { readonly track: MediaTrack | null };
}

export interface PeerConnection {
	readonly connectionState: string;
	addTransceiver(kind: "audio" | "video", options: { direction: "sendonly"; sendEncodings?: object[] }): Transceiver;
	getTransceivers(): Transceiver[];
	createOffer(): Promise<{ sdp?: string }>;
	createAnswer(): Promise<{ sdp?: string }>;
	setLocalDescription(description: { type: "offer" | "answer"; sdp: string }): Promise<void>;
	setRemoteDescription(description: { type: "offer" | "answer"; sdp: string }): Promise<void>;
	close(): void;
}

export interface VideoViewProps {
	track: MediaTrack;
	fit: "cover" | "contain";
	isMirrored?: boolean;
	/** Android draws video on separate surfaces, which need to be told their order. */
	isAboveOtherVideo?: boolean;
	/** iOS moves this view's video to picture-in-picture when the user leaves the app. Set it on one view only. */
	isPictureInPictureSource?: boolean;
}

/** The smallest size from which the encoder still produces three simulcast layers. */
export const CAMERA_FORMAT = { width: 960, height: 540, frameRate: 30 };

export interface WebRtcService {
	permissions: Record<CaptureDevice, Permission>;
	/** Whether the camera keeps running in the background without picture-in-picture. */
	hasBackgroundCamera: boolean;
	openMicrophone(): Promise<MediaTrack>;
	openCamera(facing: CameraFacing): Promise<MediaTrack>;
	/** Releases the microphone or camera. */
	stopTrack(track: MediaTrack): void;
	/** Received audio plays by itself. */
	createPeerConnection(iceServers: IceServer[], onStateChange: () => void): PeerConnection;
	/** Fills its parent. */
	VideoView: ComponentType<VideoViewProps>;
}
