import type { Presence } from "@tern/protocol/users";
import { Semaphore } from "async-mutex";
import { partition } from "es-toolkit";
import type { ServerContext } from "../context";
import { listLocalSockets } from "../core/local-sockets";
import { getUserRoom } from "../core/rooms";
import type { SocketServer } from "../core/socket-types";
import { getLastSeen, type LastSeen, listPresenceViewerIds, listVisibleLastSeen, updateLastSeen } from "./queries";

/** Keeps the updates of a mass disconnection from queueing in the database pool ahead of requests. */
const updateSemaphore = new Semaphore(4);

function isOnlineLocally(io: SocketServer, userId: string): boolean {
	return listLocalSockets(io, userId).some(({ data }) => data.isForeground);
}

/** Users of an unreachable process count as offline, so they get a push in place of the live event. */
function listRemoteOnlineUserIds({ io }: ServerContext, userIds: string[]): Promise<string[]> {
	return new Promise((resolve) => {
		const handleResponses = (_error: Error | null, responses: string[][]): void => resolve(responses.flat());
		// `io.serverSideEmit` drops the adapter's promise, which rejects while Redis is unreachable.
		Promise.resolve(io.sockets.adapter.serverSideEmit(["presence:find", userIds, handleResponses])).catch(() =>
			resolve([]),
		);
	});
}

export function answerPresenceRequests(io: SocketServer): void {
	io.on("presence:find", (userIds, sendAck) => sendAck(userIds.filter((id) => isOnlineLocally(io, id))));
}

export async function findOnlineUserIds(context: ServerContext, userIds: string[]): Promise<Set<string>> {
	const [localIds, otherIds] = partition(userIds, (id) => isOnlineLocally(context.io, id));
	const remoteIds = context.cluster && otherIds.length > 0 ? await listRemoteOnlineUserIds(context, otherIds) : [];
	return new Set([...localIds, ...remoteIds]);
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
	const lastSeen = await getLastSeen(context.database, userId);
	const presence = createPresence(lastSeen, await findOnlineUserIds(context, [userId]));
	context.io.to(viewerIds.map(getUserRoom)).emit("presence", presence);
	if (!context.cluster || !lastSeen.showLastSeen) return;
	// While the other processes answered, one of them may have announced a newer state.
	const onlineUserIds = await findOnlineUserIds(context, [userId]);
	if (onlineUserIds.has(userId) !== presence.online) await broadcastPresence(context, userId);
}

/** Updates last seen. Never throws: presence must not fail the action that changed it. */
export async function recordActivity(context: ServerContext, userId: string): Promise<void> {
	if (!context.lifecycle.isDatabaseConnected) return;
	context.lifecycle.pendingTaskCount += 1;
	try {
		const now = context.clock.now();
		const { showLastSeen } = await updateSemaphore.runExclusive(() => updateLastSeen(context.database, userId, now));
		// Even a blank event would reveal, by its timing, when a hidden user comes and goes.
		if (showLastSeen) await broadcastPresence(context, userId);
	} catch (error) {
		context.logger.warn({ error, userId }, "presence update failed");
	}
	context.lifecycle.pendingTaskCount -= 1;
}
