import type { User } from "@tern/protocol/users";
import { orderBy } from "es-toolkit/array/orderBy";
import { debounce } from "es-toolkit/function/debounce";
import type { AppClient } from "@/src/client";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { sendCancellations } from "./cancelled-sends";
import { refreshConversationList, sendPendingMembershipUpdates } from "./conversations";
import { isCursorCurrent, syncMessages } from "./messages";
import { refreshPresences } from "./presence";
import { refreshProfiles } from "./profiles";
import { sendPendingReads } from "./receipts";

const CATCH_UP_RETRY_DELAY_MS = 3_000;
/** This many of the latest conversations are downloaded before they are opened, to be readable offline. */
const PREFETCH_COUNT = 20;

export async function refreshCurrentUser({ api, stores }: AppClient): Promise<void> {
	const response = await api.get<User>("/users/me");
	stores.currentUser.set(response.data);
}

function listOutdatedConversationIds({ stores }: AppClient): string[] {
	return orderBy(stores.conversations.getAll(), [({ lastMessage }) => lastMessage?.createdAt ?? ""], ["desc"])
		.filter((conversation, index) => {
			const indexEntry = stores.messageCache.index.get(conversation.id);
			return indexEntry ? !isCursorCurrent(indexEntry.cursor, conversation) : index < PREFETCH_COUNT;
		})
		.map(({ id }) => id);
}

/** Each step is its own task, so live events are applied between them. */
async function runCatchUp(client: AppClient): Promise<void> {
	const { runTask } = client.syncQueue;
	await runTask(() => sendCancellations(client));
	await runTask(() => sendPendingReads(client));
	await runTask(() =>
		Promise.all([refreshConversationList(client), refreshCurrentUser(client), refreshPresences(client)]),
	);
	client.stores.hasLoadedChatList.set(true);
	await runTask(() => refreshProfiles(client));
	for (const id of listOutdatedConversationIds(client)) await runTask(() => syncMessages(client, id));
	await runTask(() => sendPendingMembershipUpdates(client));
}

/** Fetches what the device missed: on connect, on foreground and after any failed sync task. */
export function startCatchUp(client: AppClient): Unsubscribe {
	const { socket, services, queryClient } = client;
	const { catchUpError } = client.stores;

	function requestCatchUp(): void {
		// A failure reaches the queue's failure listener, which schedules the next attempt.
		if (socket.connected) runCatchUp(client).then(() => catchUpError.set(null), catchUpError.set);
	}

	function refreshAllData(): void {
		requestCatchUp();
		void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
	}

	const scheduleCatchUp = debounce(requestCatchUp, CATCH_UP_RETRY_DELAY_MS);
	client.syncQueue.setFailureListener(scheduleCatchUp);
	socket.on("connect", refreshAllData);
	return combineSubscriptions(
		scheduleCatchUp.cancel,
		services.appState.onChange(() => {
			if (services.appState.isForeground()) refreshAllData();
		}),
	);
}
