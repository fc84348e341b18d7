import { requireAdapter, type ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { type Database, runTransaction } from "../core/database";
import { getSessionRoom } from "../core/rooms";
import { type Device, deleteMember, deleteRoom, findMember, insertMember, insertRoom, updateAbsences } from "./queries";

// What a room's owner, a call or a meeting, uses to decide who is in the room.

const RECONNECT_TIMEOUT_SECONDS = 30;

export interface RoomTransaction {
	context: ServerContext;
	database: Database;
	/** Defers a broadcast or SFU request until the transaction has committed. Its failure is only logged. */
	runAfterCommit(effect: () => unknown): void;
}

/** The Socket.IO room of every socket that has joined a media room. */
export function getParticipantsRoom(roomId: string): string {
	return `media-room:${roomId}`;
}

/** Commits the owner's state and the room's membership together. */
export async function runRoomTransaction<Result>(
	context: ServerContext,
	runQueries: (transaction: RoomTransaction) => Promise<Result>,
): Promise<Result> {
	const effects: (() => unknown)[] = [];
	const result = await runTransaction(context.database, (database) =>
		runQueries({ context, database, runAfterCommit: (effect) => effects.push(effect) }),
	);
	for (const effectResult of await Promise.allSettled(effects.map(async (effect) => effect()))) {
		if (effectResult.status === "rejected")
			context.logger.warn({ error: effectResult.reason }, "media room effect failed");
	}
	return result;
}

/** Lets `device` join the room, in place of any other device of its user. The first admission creates the room. */
export async function admitDevice(transaction: RoomTransaction, roomId: string, device: Device): Promise<void> {
	const { context, database } = transaction;
	await insertRoom(database, roomId, requireAdapter(context, "sfu").instanceUrls);
	const member = await findMember(database, roomId, device.userId);
	if (member && member.sessionId !== device.sessionId) await removeMember(transaction, roomId, device.userId);
	await insertMember(database, roomId, device, context.clock.now());
}

/** Ends the user's admission and stops their media in both directions. */
export async function removeMember(transaction: RoomTransaction, roomId: string, userId: string): Promise<void> {
	const { io, adapters } = transaction.context;
	const member = await deleteMember(transaction.database, roomId, userId);
	if (!member) return;
	transaction.runAfterCommit(async () => {
		io.to(getSessionRoom(member.sessionId)).emit("room:removed", { roomId });
		io.in(getSessionRoom(member.sessionId)).socketsLeave(getParticipantsRoom(roomId));
		io.to(getParticipantsRoom(roomId)).emit("room:left", { roomId, userId });
		if (member.feedId) await adapters.sfu?.removeFeed(member.room, member.feedId);
	});
}

export async function closeRoom(transaction: RoomTransaction, roomId: string): Promise<void> {
	const { io, adapters } = transaction.context;
	const room = await deleteRoom(transaction.database, roomId);
	if (!room) return;
	transaction.runAfterCommit(async () => {
		io.to(getParticipantsRoom(roomId)).emit("room:removed", { roomId });
		io.in(getParticipantsRoom(roomId)).socketsLeave(getParticipantsRoom(roomId));
		await adapters.sfu?.destroyRoom(room);
	});
}

/**
 * Call every few seconds. An absence counts from the first call that observes it, so devices get the
 * whole reconnect timeout after a server restart, however long the server was down.
 */
export async function listTimedOutUserIds({ io, database, clock }: ServerContext, roomId: string): Promise<string[]> {
	const sockets = await io
		.in(getParticipantsRoom(roomId))
		.fetchSockets()
		.catch(() => undefined);
	// Without an answer from every process, nobody is known to be absent.
	if (!sockets) return [];
	const sessionIds = sockets.map(({ data }) => data.sessionId);
	const now = clock.now();
	const absences = await updateAbsences(database, roomId, sessionIds, now);
	return absences
		.filter(({ absentSince }) => absentSince && addSeconds(new Date(absentSince), RECONNECT_TIMEOUT_SECONDS) <= now)
		.map(({ userId }) => userId);
}
