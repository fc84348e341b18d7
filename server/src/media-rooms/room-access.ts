import { createHmac } from "node:crypto";
import type { RoomAccess } from "@tern/protocol/media-rooms";
import type { ServerContext } from "../context";

/** Outlasts the longest meeting, because a reconnecting device reuses its credential. */
const TURN_CREDENTIAL_LIFETIME_SECONDS = 13 * 60 * 60;

/** For an admitted user. The TURN credential follows coturn's `use-auth-secret` scheme. */
export function createRoomAccess({ config, clock }: ServerContext, roomId: string, userId: string): RoomAccess {
	if (!config.TURN_URLS || !config.TURN_SECRET) return { roomId, iceServers: [] };
	const expiresAtSeconds = Math.floor(clock.now().getTime() / 1000) + TURN_CREDENTIAL_LIFETIME_SECONDS;
	const username = `${expiresAtSeconds}:${userId}`;
	const credential = createHmac("sha1", config.TURN_SECRET).update(username).digest("base64");
	return { roomId, iceServers: [{ urls: config.TURN_URLS, username, credential }] };
}
