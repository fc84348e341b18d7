import { ApiError, isTransientErrorCode } from "@tern/protocol/errors";
import type { Message } from "@tern/protocol/messages";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";

/** A send that was in flight can be stored after its cancellation, so the record outlives the ack. */
const RETENTION_MS = 24 * 3_600_000;

/** Has the server delete the message with `clientId`, in case it was stored and only the ack was lost. */
export function cancelSend(client: AppClient, clientId: string): void {
	client.stores.cancelledSends.set(clientId, { clientId, acknowledgedAtMs: null });
	// Offline, or after a failure, the next catch-up sends it.
	if (client.socket.connected) client.syncQueue.enqueueTask(() => sendCancellations(client));
}

/** Cancels again each of `messages` that the server stored despite its cancellation. */
export function repeatCancellations(client: AppClient, messages: Message[]): void {
	for (const { clientId, senderId, deleted } of messages) {
		if (senderId === client.userId && !deleted && client.stores.cancelledSends.get(clientId))
			cancelSend(client, clientId);
	}
}

/** Runs inside a sync queue task. */
export async function sendCancellations(client: AppClient): Promise<void> {
	const { cancelledSends } = client.stores;
	for (const { clientId, acknowledgedAtMs } of cancelledSends.getAll()) {
		if (acknowledgedAtMs === null) await sendCancellation(client, clientId);
		else if (Date.now() - acknowledgedAtMs > RETENTION_MS) cancelledSends.delete(clientId);
	}
}

async function sendCancellation({ socket, stores }: AppClient, clientId: string): Promise<void> {
	try {
		await sendRequest(socket, "message:cancel", { clientId });
		stores.cancelledSends.update(clientId, { acknowledgedAtMs: Date.now() });
	} catch (error) {
		if (!(error instanceof ApiError) || isTransientErrorCode(error.code)) throw error;
		// The message can no longer be deleted for everyone, so the chat shows it as sent.
		stores.cancelledSends.delete(clientId);
	}
}
