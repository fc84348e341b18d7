import { ApiError, createFieldError } from "@tern/protocol/errors";
import type { Media } from "@tern/protocol/media";
import type { ServerContext } from "../context";
import { queryOptionalRow } from "../core/database";
import { SELECT_MEDIA } from "./queries";

/** The one read rule: the viewer `$1` may read `media` at time `$2` when any of these holds. */
const READ_CONDITIONS = [
	"EXISTS (SELECT FROM visible_messages($1, $2) WHERE media_id = media.id)",
	// Any signed-in user may see a profile.
	"EXISTS (SELECT FROM users WHERE avatar_media_id = media.id)",
	`EXISTS (
		SELECT FROM conversations JOIN memberships ON conversation_id = conversations.id AND user_id = $1
		WHERE avatar_media_id = media.id
	)`,
	`EXISTS (
		SELECT FROM meetings JOIN meeting_viewers ON meeting_id = meetings.id AND user_id = $1
		WHERE recording_media_id = media.id AND can_open_results
	)`,
	// The viewer's own upload, until it is sent or due for deletion.
	`media.owner_id = $1
		AND NOT EXISTS (SELECT FROM messages WHERE media_id = media.id)
		AND NOT EXISTS (SELECT FROM media_deletion_checks WHERE media_id = media.id AND due_at <= $2)`,
];

const SELECT_READABLE_MEDIA = `${SELECT_MEDIA} WHERE media.id = $3 AND (${READ_CONDITIONS.join(" OR ")})`;

/** The error is the same for media that does not exist, so that ids cannot be probed. */
export async function requireReadableMedia(context: ServerContext, viewerId: string, mediaId: string): Promise<Media> {
	const values = [viewerId, context.clock.now(), mediaId];
	const media = await queryOptionalRow<Media>(context.database, SELECT_READABLE_MEDIA, values);
	if (!media) throw new ApiError("not_found", `mediaId=${mediaId} does not exist`);
	return media;
}

/** Only the uploader may attach media to a message or make it an avatar. */
export async function requireOwnMedia(
	context: ServerContext,
	userId: string,
	mediaId: string,
	expectedKind: string,
): Promise<Media> {
	const media = await requireReadableMedia(context, userId, mediaId);
	if (media.ownerId !== userId) throw new ApiError("forbidden", `mediaId=${mediaId} belongs to another user`);
	if (media.kind !== expectedKind)
		throw createFieldError("mediaId", `has kind "${media.kind}", expected "${expectedKind}"`);
	return media;
}
