import type { ErrorBody } from "@tern/protocol/errors";
import { sendEvent } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";

const HANDSHAKE_RETRY_DELAY_MS = 3_000;

/** Keeps the socket connected and authenticated, and `connectionStatus` current. */
export function startConnection({ socket, tokens, stores, services }: AppClient): Unsubscribe {
	let socketToken = tokens.getAccessToken();
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let rejectionCount = 0;
	let isStopped = false;

	function reconnectSocket(): void {
		clearTimeout(retryTimer);
		if (!isStopped) socket.disconnect().connect();
	}

	/** Socket.IO retries a failed transport by itself, but not a handshake that the server rejected. */
	async function retryRejectedHandshake(error?: ErrorBody): Promise<void> {
		rejectionCount += 1;
		const isTokenRejected = error?.code === "unauthenticated";
		// If the refresh fails, the next handshake is rejected too and comes back here.
		if (isTokenRejected) await tokens.replaceAccessToken(socketToken).catch(() => {});
		if (isTokenRejected && rejectionCount === 1) return reconnectSocket();
		stores.connectionStatus.set("offline");
		if (!isStopped) retryTimer = setTimeout(reconnectSocket, HANDSHAKE_RETRY_DELAY_MS);
	}

	socket.auth = (sendHandshake) => {
		socketToken = tokens.getAccessToken();
		sendHandshake({ token: socketToken, online: services.appState.isForeground() });
	};

	socket.on("connect", () => {
		rejectionCount = 0;
		stores.connectionStatus.set("online");
	});

	socket.on("connect_error", (error: Error & { data?: ErrorBody }) => {
		if (socket.active) stores.connectionStatus.set("offline");
		else void retryRejectedHandshake(error.data);
	});

	socket.on("disconnect", (reason) => {
		// Socket.IO buffers an event that follows a missed heartbeat. Dropping it rejects its request and clears its timer.
		socket.sendBuffer = [];
		stores.connectionStatus.set("offline");
		if (reason === "io server disconnect") retryTimer = setTimeout(reconnectSocket, 500);
	});

	socket.on("auth:renew", async (sendAck) => {
		socketToken = await tokens.replaceAccessToken(socketToken).catch(() => socketToken);
		sendAck(socketToken);
	});

	socket.connect();
	return combineSubscriptions(
		services.network.onChange(reconnectSocket),
		services.appState.onChange(() => {
			const online = services.appState.isForeground();
			if (socket.connected) sendEvent(socket, "presence", { online });
			else reconnectSocket();
		}),
		() => {
			isStopped = true;
			clearTimeout(retryTimer);
			socket.sendBuffer = [];
			socket.off().disconnect();
		},
	);
}
