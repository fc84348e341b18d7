import type { AppClient } from "@/src/client";
import { applyMessage } from "./apply-message";
import { refreshCurrentUser } from "./catch-up";
import { eraseConversation, refreshConversation, refreshConversationList } from "./conversations";
import { syncMessages } from "./messages";
import { refreshStoredProfile } from "./profiles";
import { applyStatusEvent } from "./receipts";

/** Applies the server's chat events in arrival order. */
export function registerLiveEvents(client: AppClient): void {
	const { socket, stores, queryClient } = client;
	const { enqueueTask } = client.syncQueue;
	const queuedRefreshIds = new Set<string>();

	function enqueueRefresh(conversationId: string): void {
		if (queuedRefreshIds.has(conversationId)) return;
		queuedRefreshIds.add(conversationId);
		enqueueTask(async () => {
			queuedRefreshIds.delete(conversationId);
			await refreshConversation(client, conversationId);
			void queryClient.invalidateQueries({ queryKey: ["conversations", conversationId] });
			if (stores.messageCache.index.get(conversationId)) await syncMessages(client, conversationId);
		});
	}

	socket.on("message:new", (message) => enqueueTask(() => applyMessage(client, message)));
	socket.on("message:update", (message) => enqueueTask(() => applyMessage(client, message)));
	socket.on("message:status", (event) => enqueueTask(() => applyStatusEvent(client, event)));
	socket.on("profile:update", ({ userId }) => enqueueTask(() => refreshStoredProfile(client, userId)));
	socket.on("user:update", () => {
		enqueueTask(() => refreshCurrentUser(client));
		// The user's own privacy settings decide which receipts the list reveals.
		enqueueTask(() => refreshConversationList(client));
	});
	socket.on("conversation:update", ({ conversationId }) => enqueueRefresh(conversationId));
	socket.on("conversation:remove", ({ conversationId }) => {
		// If the user is added again, that refresh must run after this erasure.
		queuedRefreshIds.delete(conversationId);
		enqueueTask(() => eraseConversation(client, conversationId));
	});
}
