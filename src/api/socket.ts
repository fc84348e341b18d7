import { ApiError } from "@tern/protocol/errors";
import type { Ack, AckData, ClientEventName, ClientEvents, EventPayload, ServerEvents } from "@tern/protocol/events";
import { io, type Socket } from "socket.io-client";

const ACK_TIMEOUT_MS = 8_000;

export type AppSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(apiUrl: string): AppSocket {
	return io(apiUrl, { transports: ["websocket"], autoConnect: false, forceNew: true, timeout: ACK_TIMEOUT_MS });
}

/** Emits an event and returns its ack data. Never buffers: the outbox is the only queue. */
export async function sendRequest<Name extends ClientEventName>(
	socket: AppSocket,
	name: Name,
	payload: EventPayload<Name>,
): Promise<AckData<Name>> {
	if (!socket.connected) throw new ApiError("network_error", `socket is disconnected, event "${name}" not sent`);
	const connectionId = socket.id;
	let ack: Ack<unknown>;
	try {
		ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck<ClientEventName>(name, payload);
	} catch {
		// A connection that stops answering looks open until its next heartbeat.
		if (socket.id === connectionId) socket.disconnect().connect();
		throw new ApiError("network_error", `event "${name}" was not acknowledged`);
	}
	if (!ack.ok) throw ApiError.fromBody(ack.error);
	return ack.data as AckData<Name>;
}

/** Emits an event whose loss does no harm. */
export function sendEvent<Name extends ClientEventName>(
	socket: AppSocket,
	name: Name,
	payload: EventPayload<Name>,
): void {
	sendRequest(socket, name, payload).catch(() => {});
}
