import type { ComponentType } from "react";
import type { MediaTrack } from "../webrtc/types";

export interface ScreenCaptureService {
	/**
	 * Shows the system's prompt. Resolves to null when the user refuses, which iOS does not report.
	 * `onEnded` fires when the user stops the capture from outside the app.
	 */
	openScreen(onEnded: () => void): Promise<MediaTrack | null>;
	/** Invisible. It must be mounted when `openScreen` is called. */
	PromptHost: ComponentType;
}
