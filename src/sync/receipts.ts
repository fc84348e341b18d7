import { ApiError, isTransientErrorCode } from "@tern/protocol/errors";
import type { Receipt, StatusEvent } from "@tern/protocol/messages";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { refreshConversation } from "./conversations";

// Every function in this file runs inside a sync queue task.

function advanceReceipt(receipt: Receipt, { status, sequence }: StatusEvent): Receipt {
	return {
		...receipt,
		deliveredSequence: Math.max(receipt.deliveredSequence, sequence),
		readSequence: status === "read" ? Math.max(receipt.readSequence, sequence) : receipt.readSequence,
	};
}

export function applyStatusEvent({ stores }: AppClient, event: StatusEvent): void {
	const receipts = stores.conversations.get(event.conversationId)?.receipts ?? [];
	stores.conversations.update(event.conversationId, {
		receipts: receipts.map((receipt) => (receipt.userId === event.userId ? advanceReceipt(receipt, event) : receipt)),
	});
}

export async function sendPendingReads(client: AppClient): Promise<void> {
	const { pendingReads, conversations } = client.stores;
	for (const pendingRead of pendingReads.getAll()) {
		const { conversationId, messageId } = pendingRead;
		try {
			await sendRequest(client.socket, "message:status", { conversationId, messageId, status: "read" });
		} catch (error) {
			if (!(error instanceof ApiError) || isTransientErrorCode(error.code)) throw error;
		}
		if (pendingReads.get(conversationId) === pendingRead) pendingReads.delete(conversationId);
		// A count fetched before this read arrived still includes the messages that it covers.
		if (conversations.get(conversationId)?.unreadCount) await refreshConversation(client, conversationId);
	}
}
