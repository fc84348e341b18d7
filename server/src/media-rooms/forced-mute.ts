import { ApiError } from "@tern/protocol/errors";
import { requireAdapter, type ServerContext } from "../context";
import { type Database, runTransaction } from "../core/database";
import { changeFeed } from "./open-feed";
import { clearForcedMute, lockForceMutedMember, markForceMuted, type RoomMember } from "./queries";
import { SfuUnreachableError } from "./sfu-client";

/** Calls the SFU while `lockMember` holds the member's row lock, so that the SFU and the row always agree. */
function applySfuMute(
	context: ServerContext,
	isMuted: boolean,
	lockMember: (database: Database) => Promise<RoomMember | undefined>,
): Promise<RoomMember | undefined> {
	const sfu = requireAdapter(context, "sfu");
	return runTransaction(context.database, async (database) => {
		const member = await lockMember(database);
		if (member?.feedId) await sfu.setFeedMuted(member.room, member.feedId, isMuted);
		return member;
	}).catch((error) => {
		throw error instanceof SfuUnreachableError ? new ApiError("sfu_unavailable", "the SFU is unreachable") : error;
	});
}

/** Makes the SFU drop the member's sound, whatever their device does, until they unmute themselves. */
export async function forceMute(context: ServerContext, roomId: string, userId: string): Promise<void> {
	const member = await applySfuMute(context, true, (database) => markForceMuted(database, roomId, userId));
	if (member?.feedId) await changeFeed(context, { roomId, feedId: member.feedId }, {});
}

/** Carries a forced mute over to the feed of a member who has reconnected. */
export async function restoreForcedMute(context: ServerContext, feedId: string): Promise<void> {
	await applySfuMute(context, true, (database) => lockForceMutedMember(database, feedId));
}

/** Does nothing unless the device last reported that it was muted: one that never muted has missed the forced mute. */
export async function liftForcedMute(context: ServerContext, feedId: string): Promise<void> {
	await applySfuMute(context, false, (database) => clearForcedMute(database, feedId));
}
