import type { ServerContext } from "../context";
import type { ClientSocket } from "../core/socket-types";
import { authenticateAccessToken } from "./sessions";

const RENEWAL_TIMEOUT_MS = 15_000;

export async function authenticateSocket(context: ServerContext, socket: ClientSocket): Promise<void> {
	const { token, online } = socket.handshake.auth;
	const { userId, sessionId, expiresAtMs } = await authenticateAccessToken(context, token);
	await context.rateLimiter.consumePoints("requestsPerUser", userId);
	socket.data = { userId, sessionId, tokenExpiresAtMs: expiresAtMs, isForeground: online !== false };
}

/** Asks for a new access token when the current one expires, and disconnects a socket that has none. */
export function enforceTokenExpiry(context: ServerContext, socket: ClientSocket): void {
	let timer: NodeJS.Timeout;

	function scheduleRenewal(expiresAtMs: number): void {
		if (socket.connected) timer = setTimeout(renewToken, expiresAtMs - context.clock.now().getTime());
	}

	async function renewToken(): Promise<void> {
		try {
			const token = await socket.timeout(RENEWAL_TIMEOUT_MS).emitWithAck("auth:renew");
			const { sessionId, expiresAtMs } = await authenticateAccessToken(context, token);
			if (sessionId === socket.data.sessionId) scheduleRenewal(expiresAtMs);
			else socket.disconnect(true);
		} catch {
			socket.disconnect(true);
		}
	}

	scheduleRenewal(socket.data.tokenExpiresAtMs);
	socket.on("disconnect", () => clearTimeout(timer));
}
