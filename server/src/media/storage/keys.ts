import type { MediaVariant } from "@tern/protocol/media";

export function getMediaPrefix(mediaId: string): string {
	return `media/${mediaId}`;
}

export function getStorageKey(mediaId: string, variant: MediaVariant): string {
	return `${getMediaPrefix(mediaId)}/${variant}`;
}

export function getUploadPrefix(uploadId: string): string {
	return `uploads/${uploadId}`;
}
