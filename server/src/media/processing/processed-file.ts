import { type ApiError, createFieldError } from "@tern/protocol/errors";

/** A file in the form in which it is stored. */
export interface ProcessedFile {
	path: string;
	mime: string;
	/** Set when the format may differ from the one that the uploaded name implies. */
	extension?: string;
	thumbnailPath?: string;
	width?: number;
	height?: number;
	durationMs?: number;
}

export function createUnreadableMediaError(reason: string): ApiError {
	return createFieldError("file", reason, "media_unreadable");
}
