import { randomUUID } from "node:crypto";
import { ApiError } from "@tern/protocol/errors";
import type { RoomParticipant } from "@tern/protocol/media-rooms";
import { Mutex } from "async-mutex";
import { requireAdapter, type ServerContext } from "../context";
import type { ClientSocket } from "../core/socket-types";
import { getParticipantsRoom } from "./membership";
import {
	type FeedChanges,
	findMember,
	findRoom,
	listParticipants,
	replaceFeed,
	updateFeed,
	updateRoomInstance,
} from "./queries";
import { type FeedListeners, type MediaRoom, type SfuFeed, SfuUnreachableError } from "./sfu-client";

interface FeedLocation {
	roomId: string;
	feedId: string;
}

type FeedUpdater = (changes: FeedChanges) => Promise<RoomParticipant | undefined>;

export type Feed = SfuFeed & FeedLocation & { applyChanges: FeedUpdater };

function createNotAdmittedError(roomId: string): ApiError {
	return new ApiError("forbidden", `device is not admitted to roomId=${roomId}`);
}

/** Applies `changes` and broadcasts the participant's state. */
export async function changeFeed(
	{ database, io }: ServerContext,
	{ roomId, feedId }: FeedLocation,
	changes: FeedChanges,
): Promise<RoomParticipant | undefined> {
	const participant = await updateFeed(database, feedId, changes);
	if (participant) io.to(getParticipantsRoom(roomId)).emit("room:participant", { roomId, participant });
	return participant;
}

/** The device and the SFU both change a feed. Concurrent updates could broadcast the older state last. */
function createFeedUpdater(context: ServerContext, location: FeedLocation): FeedUpdater {
	const lock = new Mutex();
	return (changes) => lock.runExclusive(() => changeFeed(context, location, changes));
}

function createFeedListeners(
	context: ServerContext,
	socket: ClientSocket,
	{ roomId, feedId }: FeedLocation,
	applyChanges: FeedUpdater,
): FeedListeners {
	function setPublishing(isPublishing: boolean): void {
		applyChanges({ isPublishing }).catch((error) => context.logger.warn({ error, roomId }, "feed update failed"));
	}

	return {
		onPublishing: () => setPublishing(true),
		onSpeaking(isSpeaking) {
			context.io
				.to(getParticipantsRoom(roomId))
				.emit("room:speaking", { roomId, userId: socket.data.userId, isSpeaking });
		},
		onClose() {
			socket.emit("room:interrupted", { feedId });
			setPublishing(false);
		},
	};
}

/** Moves the room off an unreachable instance, and makes anyone who is still on that instance follow. */
async function moveToNextInstance(context: ServerContext, room: MediaRoom): Promise<void> {
	const { instanceUrls } = requireAdapter(context, "sfu");
	const nextUrl = instanceUrls[(instanceUrls.indexOf(room.sfuUrl) + 1) % instanceUrls.length];
	if (!nextUrl || nextUrl === room.sfuUrl || !(await updateRoomInstance(context.database, room, nextUrl))) return;
	for (const { feedId } of await listParticipants(context.database, room.id)) {
		if (feedId) context.io.to(getParticipantsRoom(room.id)).emit("room:interrupted", { feedId });
	}
}

/** Connects an admitted device to the SFU, in place of its previous feed. */
export async function openFeed(context: ServerContext, socket: ClientSocket, roomId: string): Promise<Feed> {
	const sfu = requireAdapter(context, "sfu");
	const member = await findMember(context.database, roomId, socket.data.userId);
	if (member?.sessionId !== socket.data.sessionId) throw createNotAdmittedError(roomId);

	const location = { roomId, feedId: randomUUID() };
	const applyChanges = createFeedUpdater(context, location);
	const listeners = createFeedListeners(context, socket, location, applyChanges);
	let sfuFeed: SfuFeed | undefined;
	try {
		// After a network change, the previous feed's socket may still look open to another process.
		if (member.feedId) await sfu.removeFeed(member.room, member.feedId);
		sfuFeed = await sfu.openFeed(member.room, location.feedId, listeners);
		const participant = await replaceFeed(context.database, member, location.feedId);
		if (!participant) throw new ApiError("sfu_unavailable", `membership of roomId=${roomId} changed during the join`);
		await socket.join(getParticipantsRoom(roomId));
		socket.to(getParticipantsRoom(roomId)).emit("room:participant", { roomId, participant });
		return { ...sfuFeed, ...location, applyChanges };
	} catch (error) {
		sfuFeed?.close();
		// A join that overlaps the closing of its room has created the room on the SFU again.
		if (sfuFeed && !(await findRoom(context.database, roomId))) await sfu.destroyRoom(member.room);
		if (!(error instanceof SfuUnreachableError)) throw error;
		context.logger.error({ error: error.cause, roomId }, "SFU is unreachable");
		await moveToNextInstance(context, member.room);
		throw new ApiError("sfu_unavailable", `the SFU of roomId=${roomId} is unreachable`);
	}
}
