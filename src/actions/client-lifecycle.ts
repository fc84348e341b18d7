import type { User } from "@tern/protocol/users";
import { createAuthenticatedApi } from "@/src/api/authenticated-api";
import { createQueryClient } from "@/src/api/query-client";
import { createSocket } from "@/src/api/socket";
import { createTokenManager } from "@/src/api/token-manager";
import type { AppClient } from "@/src/client";
import type { Services } from "@/src/services/types";
import { getAssistantKeyItemName } from "@/src/stores/assistant-key";
import { type ClientStores, openClientStores } from "@/src/stores/client-stores";
import { type Credentials, eraseCredentials, writeCredentials } from "@/src/stores/credentials";
import { createEncryptedStorage, eraseEncryptedStorage } from "@/src/stores/encrypted-storage";
import { eraseExpiredMessages } from "@/src/stores/message-expiry";
import { createPersister } from "@/src/stores/persister";
import type { SessionEndReason } from "@/src/stores/schema";
import { createSyncQueue } from "@/src/sync/sync-queue";
import { importKey } from "@/src/utils/cipher";
import { eraseMediaFiles } from "./attachments";
import { startBackgroundWork } from "./background-work";
import { resetNotifications } from "./notifications";
import { getClientSlot } from "./running-client";

export async function openStores(
	services: Services,
	storageKey: string,
	signedInUser?: User,
): Promise<ClientStores | undefined> {
	const storage = createEncryptedStorage(services.storage, await importKey(storageKey));
	const stores = await openClientStores(createPersister(storage), signedInUser);
	// Before the first frame, which must not show a message that expired while the app was closed.
	if (stores) await eraseExpiredMessages(stores);
	return stores;
}

/** Builds the client and starts its connection and background work. */
export function startClient(services: Services, credentials: Credentials, stores: ClientStores): AppClient {
	let isStopped = false;
	const tokens = createTokenManager({
		apiUrl: services.apiUrl,
		initialTokens: credentials,
		// A refresh that outlives this client must not touch the next account's credentials.
		async saveTokens(newTokens) {
			if (isStopped) throw new Error("The client stopped during a token refresh");
			await writeCredentials(services.secureStorage, { ...credentials, ...newTokens });
		},
		onRevoked(reason) {
			if (!isStopped) void destroyClient(client, reason);
		},
	});
	const client: AppClient = {
		userId: stores.currentUser.get().id,
		services,
		stores,
		tokens,
		api: createAuthenticatedApi(services.apiUrl, tokens),
		socket: createSocket(services.apiUrl),
		queryClient: createQueryClient(),
		syncQueue: createSyncQueue(),
		async stop() {
			if (isStopped) return;
			isStopped = true;
			getClientSlot(services).client = undefined;
			client.syncQueue.close();
			stopBackgroundWork();
			client.queryClient.clear();
			await stores.persister.close();
		},
	};
	getClientSlot(services).client = client;
	const stopBackgroundWork = startBackgroundWork(client);
	return client;
}

/** The key goes first: without it, whatever an interruption leaves is unreadable. */
export async function eraseAccountData(services: Services): Promise<void> {
	await eraseCredentials(services.secureStorage);
	await eraseEncryptedStorage(services.storage);
	await eraseMediaFiles(services);
}

/** Stops the client and erases its data from the device. */
export async function destroyClient(client: AppClient, reason: SessionEndReason): Promise<void> {
	await getClientSlot(client.services).lock.runExclusive(async () => {
		await client.stop();
		resetNotifications(client.services.push);
		if (reason === "deleted") await client.services.secureStorage.removeItem(getAssistantKeyItemName(client.userId));
		await eraseAccountData(client.services);
	});
	client.stores.sessionEndReason.set(reason);
}
