import { sendMessageSchema, syncMessagesSchema } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { handleEvent } from "../core/socket-events";
import type { ClientSocket } from "../core/socket-types";
import { getSyncPage } from "./queries";
import { sendMessage } from "./send-message";

export function registerMessageHandlers(context: ServerContext, socket: ClientSocket): void {
	const { userId } = socket.data;

	handleEvent(context, socket, "message:send", sendMessageSchema, (input) =>
		sendMessage(context, userId, input, socket.id),
	);

	handleEvent(context, socket, "message:sync", syncMessagesSchema, (input) =>
		getSyncPage(context.database, userId, context.clock.now(), input),
	);
}
