import { ApiError } from "@tern/protocol/errors";
import { jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { queryOptionalRow } from "../core/database";
import { deriveKey } from "../core/keys";

/** Outlasts the longest meeting recording. */
const PLAYBACK_TOKEN_SECONDS = 13 * 60 * 60;

function getSigningKey({ config }: ServerContext): Uint8Array {
	return deriveKey(config.SERVER_SECRET, "playback-token");
}

/** A video player cannot renew an access token between range requests. This token identifies it, for one media id. */
export function signPlaybackToken(context: ServerContext, sessionId: string, mediaId: string): Promise<string> {
	return new SignJWT({ sessionId })
		.setProtectedHeader({ alg: "HS256" })
		.setSubject(mediaId)
		.setExpirationTime(addSeconds(context.clock.now(), PLAYBACK_TOKEN_SECONDS))
		.sign(getSigningKey(context));
}

/** Returns the id of the user whose device the token was issued to, while that device is signed in. */
export async function authenticatePlaybackToken(
	context: ServerContext,
	token: string,
	mediaId: string,
): Promise<string> {
	const options = { algorithms: ["HS256"], subject: mediaId, currentDate: context.clock.now() };
	const result = await jwtVerify(token, getSigningKey(context), options).catch(() => undefined);
	const sql = `SELECT user_id AS "userId" FROM sessions WHERE id = $1`;
	const session =
		result && (await queryOptionalRow<{ userId: string }>(context.database, sql, [result.payload.sessionId]));
	if (!session) throw new ApiError("unauthenticated", "playback token is invalid or expired");
	return session.userId;
}
