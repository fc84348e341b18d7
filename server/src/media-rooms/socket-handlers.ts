import { ApiError } from "@tern/protocol/errors";
import {
	feedReferenceSchema,
	feedSdpSchema,
	roomReferenceSchema,
	subscribeSchema,
	updateFeedSchema,
} from "@tern/protocol/media-rooms";
import type { ServerContext } from "../context";
import { handleEvent } from "../core/socket-events";
import type { ClientSocket } from "../core/socket-types";
import { liftForcedMute, restoreForcedMute } from "./forced-mute";
import { getParticipantsRoom } from "./membership";
import { type Feed, openFeed } from "./open-feed";
import { listParticipants } from "./queries";

/** A socket has at most one feed, which closes with it. */
export function registerMediaRoomHandlers(context: ServerContext, socket: ClientSocket): void {
	let currentFeed: Feed | undefined;

	function requireFeed(feedId: string): Feed {
		if (currentFeed?.feedId !== feedId || !socket.rooms.has(getParticipantsRoom(currentFeed.roomId)))
			throw new ApiError("not_found", `feedId=${feedId} is not open on this connection`);
		return currentFeed;
	}

	function replaceCurrentFeed(feed: Feed | undefined): void {
		currentFeed?.close();
		if (currentFeed && currentFeed.roomId !== feed?.roomId) void socket.leave(getParticipantsRoom(currentFeed.roomId));
		currentFeed = feed;
	}

	socket.on("disconnect", () => replaceCurrentFeed(undefined));

	handleEvent(context, socket, "room:join", roomReferenceSchema, async ({ roomId }) => {
		await context.rateLimiter.consumePoints("roomJoinsPerUser", socket.data.userId);
		const feed = await openFeed(context, socket, roomId);
		if (socket.connected) replaceCurrentFeed(feed);
		else feed.close();
		return { feedId: feed.feedId, participants: await listParticipants(context.database, feed.roomId) };
	});

	handleEvent(context, socket, "room:publish", feedSdpSchema, async ({ feedId, sdp }) => {
		const answerSdp = await requireFeed(feedId).publishTracks(sdp);
		await restoreForcedMute(context, feedId);
		return { answerSdp };
	});

	handleEvent(context, socket, "room:subscribe", subscribeSchema, ({ feedId, subscriptions }) =>
		requireFeed(feedId).setSubscriptions(subscriptions),
	);

	handleEvent(context, socket, "room:answer", feedSdpSchema, ({ feedId, sdp }) =>
		requireFeed(feedId).acceptAnswer(sdp),
	);

	handleEvent(context, socket, "room:update", updateFeedSchema, async ({ feedId, ...mediaState }) => {
		const feed = requireFeed(feedId);
		if (!mediaState.isMuted) await liftForcedMute(context, feedId);
		const { isMuted } = (await feed.applyChanges(mediaState)) ?? mediaState;
		return { isMuted };
	});

	handleEvent(context, socket, "room:leave", feedReferenceSchema, ({ feedId }) => {
		if (currentFeed?.feedId === feedId) replaceCurrentFeed(undefined);
	});
}
