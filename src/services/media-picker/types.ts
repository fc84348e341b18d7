import type { MediaProperties } from "@tern/protocol/media";
import type { Permission } from "../permission";

/** A temporary copy that the app owns. */
export interface PickedFile extends MediaProperties {
	uri: string;
}

/** For a file that has no dimensions or duration. */
export const NO_MEASUREMENTS = { width: null, height: null, durationMs: null, waveform: null };

/** An avatar is cropped to a square. */
export type PickerSource = "cameraPhoto" | "cameraVideo" | "library" | "documents" | "cameraAvatar" | "libraryAvatar";

/** The permission is the camera's. The system's library and document pickers need none. */
export interface MediaPickerService extends Permission {
	/** Resolves to an empty list when the user cancels. */
	pickFiles(source: PickerSource): Promise<PickedFile[]>;
}
