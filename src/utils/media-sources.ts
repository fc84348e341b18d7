import type { Media, MediaProperties, MediaVariant } from "@tern/protocol/media";
import type { Message } from "@tern/protocol/messages";
import type { FilePath } from "@/src/services/files/types";
import type { CachedFile } from "@/src/stores/media-stores";
import { getFileExtension } from "./media-text";
import { isUnsentMessage } from "./messages";

export type MediaMessage = Message & { media: Media };

/** Where a file is kept on the device, and where it comes from. */
export interface MediaSource extends Pick<CachedFile, "path" | "message"> {
	/** The API path. Absent for a file that exists only on this device. */
	url?: string;
}

export function hasMedia(message: Message): message is MediaMessage {
	return Boolean(message.media);
}

/** Square when the dimensions are unknown. */
export function getAspectRatio({ width, height }: MediaProperties): number {
	return width && height ? width / height : 1;
}

/** For an attachment or voice draft that is not uploaded yet. */
export function getQueuedSource({ id, fileName }: Media): MediaSource {
	// iOS chooses a decoder by the extension.
	return { path: `queue/${id}.${getFileExtension(fileName)}` };
}

/** A message's sender and `clientId` identify it both before and after its ack. */
export function getCachePathPrefix({ senderId, clientId }: Message): FilePath {
	return `cache/${senderId}-${clientId}`;
}

export function getMessageSource(message: MediaMessage, variant: MediaVariant): MediaSource {
	const { id, conversationId, expiresAt, media } = message;
	if (isUnsentMessage(message) && !message.forwardedFromId) return getQueuedSource(media);
	const isThumbnail = variant === "thumbnail";
	return {
		path: `${getCachePathPrefix(message)}-${variant}.${isThumbnail ? "webp" : getFileExtension(media.fileName)}`,
		url: isThumbnail ? `/media/${media.id}/thumbnail` : `/media/${media.id}`,
		message: { id, conversationId, expiresAt },
	};
}

export function getAvatarSource(avatarUrl: string): MediaSource {
	return { path: `cache/avatar${avatarUrl.replace(/\W/g, "-")}.webp`, url: avatarUrl };
}
