import type { ComponentType } from "react";
import type { MediaTrack } from "../webrtc/types";

export interface ScreenCaptureService {
	/**
	 * Shows the system's prompt. Resolves once the capture runs, or to null when the user refuses. iOS does not
	 * report a refusal, so there the promise stays pending until the next call or until `PromptHost` unmounts.
	 * `onEnded` fires when the user stops the capture from outside the app.
	 */
	openScreen(onEnded: () => void): Promise<MediaTrack | null>;
	/** Invisible. It must be mounted when `openScreen` is called. */
	PromptHost: ComponentType;
}
