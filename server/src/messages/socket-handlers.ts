import {
	cancelSendSchema,
	deleteMessageSchema,
	editMessageSchema,
	messageReferenceSchema,
	pinMessageSchema,
	sendPayloadSchema,
	syncMessagesSchema,
} from "@tern/protocol/messages";
import { votePollSchema } from "@tern/protocol/polls";
import { setReactionSchema } from "@tern/protocol/reactions";
import type { ServerContext } from "../context";
import { handleEvent } from "../core/socket-events";
import type { ClientSocket } from "../core/socket-types";
import { cancelSend, deleteMessage } from "./delete-message";
import { editMessage } from "./edit-message";
import { pinMessage } from "./pin-message";
import { closePoll, votePoll } from "./polls";
import { getSyncPage } from "./queries";
import { sendMessage } from "./send-message";
import { setReaction } from "./set-reaction";

export function registerMessageHandlers(context: ServerContext, socket: ClientSocket): void {
	const { userId } = socket.data;

	handleEvent(context, socket, "message:send", sendPayloadSchema, (input) =>
		sendMessage(context, userId, input, socket.id),
	);

	handleEvent(context, socket, "message:sync", syncMessagesSchema, (input) =>
		getSyncPage(context.database, userId, context.clock.now(), input),
	);

	handleEvent(context, socket, "message:edit", editMessageSchema, (input) => editMessage(context, userId, input));
	handleEvent(context, socket, "message:delete", deleteMessageSchema, (input) => deleteMessage(context, userId, input));
	handleEvent(context, socket, "message:cancel", cancelSendSchema, (input) => cancelSend(context, userId, input));
	handleEvent(context, socket, "message:pin", pinMessageSchema, (input) => pinMessage(context, userId, input));
	handleEvent(context, socket, "reaction:set", setReactionSchema, (input) => setReaction(context, userId, input));
	handleEvent(context, socket, "poll:vote", votePollSchema, (input) => votePoll(context, userId, input));
	handleEvent(context, socket, "poll:close", messageReferenceSchema, (input) => closePoll(context, userId, input));
}
