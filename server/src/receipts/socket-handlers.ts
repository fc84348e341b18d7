import { updateStatusSchema } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { handleEvent } from "../core/socket-events";
import type { ClientSocket } from "../core/socket-types";
import { updateStatus } from "./update-status";

export function registerReceiptHandlers(context: ServerContext, socket: ClientSocket): void {
	handleEvent(context, socket, "message:status", updateStatusSchema, (input) => updateStatus(context, socket, input));
}
