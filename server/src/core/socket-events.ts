import type { Ack, AckData, ClientEventName, EventPayload } from "@tern/protocol/events";
import type { ZodType } from "zod";
import type { ServerContext } from "../context";
import { convertToApiError } from "./errors";
import type { ClientSocket } from "./socket-types";

/** Listens for a client event: applies the rate limit, parses the payload and acks the result or error. */
export function handleEvent<Name extends ClientEventName>(
	context: ServerContext,
	socket: ClientSocket,
	name: Name,
	schema: ZodType<EventPayload<Name>>,
	handlePayload: (payload: EventPayload<Name>) => Promise<AckData<Name>> | AckData<Name>,
): void {
	socket.on<ClientEventName>(name, async (payload, sendAck) => {
		const { lifecycle, metrics } = context;
		// The socket is about to close, which fails the request on the client.
		if (lifecycle.isStopping) return;
		lifecycle.pendingTaskCount += 1;
		const stopTimer = metrics?.socketEventDuration.startTimer();
		let ack: Ack<AckData<Name>>;
		try {
			await context.rateLimiter.consumePoints("socketEventsPerUser", socket.data.userId);
			ack = { ok: true, data: await handlePayload(schema.parse(payload)) };
		} catch (error) {
			ack = { ok: false, error: convertToApiError(error, context.logger).toBody() };
		}
		lifecycle.pendingTaskCount -= 1;
		stopTimer?.({ event: name, result: ack.ok ? "ok" : ack.error.code });
		// The ack callback is optional, and is the first argument of an event sent without a payload.
		const callback = sendAck ?? payload;
		if (typeof callback === "function") callback(ack);
	});
}
