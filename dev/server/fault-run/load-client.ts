import { randomUUID } from "node:crypto";
import { Agent } from "node:http";
import { connect, type NetConnectOpts, type Socket } from "node:net";
import { ApiError, isTransientErrorCode } from "@tern/protocol/errors";
import type { Ack } from "@tern/protocol/events";
import type { Message, SyncPage } from "@tern/protocol/messages";
import { delay } from "es-toolkit";
import { io } from "socket.io-client";

const RETRY_DELAY_MS = 500;

/**
 * A member of one conversation that follows the app's protocol without its stores, so that thousands fit in a process.
 * Like the app, it syncs only on connecting and on a gap, and never polls.
 */
export interface LoadClient {
	token: string;
	/** In the order of arrival. */
	receivedBodies: string[];
	isConnected(): boolean;
	/** Retries with one `clientId` until the server acknowledges the message. */
	sendText(body: string): Promise<void>;
	cutConnection(): void;
	close(): void;
}

export function createLoadClient(url: string, token: string, conversationId: string): LoadClient {
	const receivedBodies: string[] = [];
	let lastSeenId = 0;
	let tcpSocket: Socket | undefined;
	let isClosed = false;

	function createConnection(options: NetConnectOpts): Socket {
		tcpSocket = connect(options);
		return tcpSocket;
	}

	const socket = io(url, {
		transports: ["websocket"],
		transportOptions: { websocket: { agent: Object.assign(new Agent(), { createConnection }) } },
		auth: { token },
		forceNew: true,
	});

	/** Resolves to undefined, after a delay, when the request should be retried. */
	async function sendRequest<Data>(name: string, payload: object): Promise<Data | undefined> {
		const ack: Ack<Data> | undefined = socket.connected
			? await socket.emitWithAck(name, payload).catch(() => undefined)
			: undefined;
		if (ack?.ok) return ack.data;
		if (ack && !isTransientErrorCode(ack.error.code)) throw ApiError.fromBody(ack.error);
		await delay(RETRY_DELAY_MS);
		return undefined;
	}

	function storeMessage({ changeId, body }: Message): void {
		if (changeId <= lastSeenId) return;
		lastSeenId = changeId;
		receivedBodies.push(body ?? "");
	}

	async function syncMessages(): Promise<void> {
		while (socket.connected) {
			const page = await sendRequest<SyncPage>("message:sync", { conversationId, lastSeenId });
			page?.messages.forEach(storeMessage);
			if (page && !page.hasMore) return;
		}
	}

	function applyMessage(message: Message): void {
		if (message.changeId > lastSeenId + 1) void syncMessages();
		else storeMessage(message);
	}

	/** Socket.IO does not retry a handshake that the server rejected. */
	async function retryHandshake(): Promise<void> {
		await delay(RETRY_DELAY_MS);
		if (!socket.active && !isClosed) socket.connect();
	}

	socket.on("connect", syncMessages).on("message:new", applyMessage).on("connect_error", retryHandshake);

	return {
		token,
		receivedBodies,
		isConnected: () => socket.connected && !tcpSocket?.destroyed,
		async sendText(body) {
			const payload = { conversationId, clientId: randomUUID(), kind: "text", body };
			while (!isClosed) {
				const message = await sendRequest<Message>("message:send", payload);
				if (message) return applyMessage(message);
			}
		},
		cutConnection: () => tcpSocket?.destroy(),
		close() {
			isClosed = true;
			socket.disconnect();
		},
	};
}
