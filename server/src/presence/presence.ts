import type { Presence } from "@tern/protocol/users";
import type { ServerContext } from "../context";
import { getUserRoom } from "../core/rooms";
import { getLastSeen, type LastSeen, listPresenceViewerIds, listVisibleLastSeen, updateLastSeen } from "./queries";

export async function findOnlineUserIds(context: ServerContext, userIds: string[]): Promise<Set<string>> {
	// Socket.IO reads an empty room list as "every socket".
	if (userIds.length === 0) return new Set();
	const sockets = await context.io.in(userIds.map(getUserRoom)).fetchSockets();
	return new Set(sockets.filter(({ data }) => data.isForeground).map(({ data }) => data.userId));
}

function createPresence({ userId, showLastSeen, lastSeenAt }: LastSeen, onlineUserIds: Set<string>): Presence {
	return showLastSeen
		? { userId, online: onlineUserIds.has(userId), lastSeenAt }
		: { userId, online: false, lastSeenAt: null };
}

export async function listPresences(context: ServerContext, viewerId: string): Promise<Presence[]> {
	const rows = await listVisibleLastSeen(context.database, viewerId);
	const onlineUserIds = await findOnlineUserIds(
		context,
		rows.map((row) => row.userId),
	);
	return rows.map((row) => createPresence(row, onlineUserIds));
}

export async function broadcastPresence(context: ServerContext, userId: string): Promise<void> {
	const viewerIds = await listPresenceViewerIds(context.database, userId);
	if (viewerIds.length === 0) return;
	const presence = createPresence(
		await getLastSeen(context.database, userId),
		await findOnlineUserIds(context, [userId]),
	);
	context.io.to(viewerIds.map(getUserRoom)).emit("presence", presence);
}

/** Updates last seen. Never throws: presence must not fail the action that changed it. */
export async function recordActivity(context: ServerContext, userId: string): Promise<void> {
	try {
		const { showLastSeen } = await updateLastSeen(context.database, userId, context.clock.now());
		// Even a blank event would reveal, by its timing, when a hidden user comes and goes.
		if (showLastSeen) await broadcastPresence(context, userId);
	} catch (error) {
		context.logger.warn({ error, userId }, "presence update failed");
	}
}
