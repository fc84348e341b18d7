import type { AuthResponse } from "@tern/protocol/auth";
import { createPublicApi } from "@/src/api/http-client";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { Services } from "@/src/services/types";
import { readCredentials, writeCredentials } from "@/src/stores/credentials";
import { generateEncodedKey } from "@/src/utils/cipher";
import { destroyClient, eraseAccountData, openStores, startClient } from "./client-lifecycle";
import { getClientSlot } from "./running-client";

const logger = getModuleLogger("session");
/** Refresh tokens of sessions that ended here and that the server has yet to revoke. */
const PENDING_REVOCATIONS_KEY = "tern.pendingRevocations";

/** Returns undefined when nobody is signed in. Rejects, and erases nothing, when stored data cannot be read. */
export function restoreSession(services: Services): Promise<AppClient | undefined> {
	const slot = getClientSlot(services);
	return slot.lock.runExclusive(async () => slot.client ?? startStoredSession(services));
}

async function startStoredSession(services: Services): Promise<AppClient | undefined> {
	void sendPendingRevocations(services);
	const credentials = await readCredentials(services.secureStorage);
	if (!credentials) return undefined;
	const stores = await openStores(services, credentials.storageKey);
	if (stores) return startClient(services, credentials, stores);
	// The iOS keychain outlives an uninstall, so these credentials belong to an earlier installation.
	await discardStoredSession(services);
	return undefined;
}

export function startSession(services: Services, response: AuthResponse): Promise<AppClient> {
	return getClientSlot(services).lock.runExclusive(() => startNewSession(services, response));
}

async function startNewSession(services: Services, { user, ...tokens }: AuthResponse): Promise<AppClient> {
	void sendPendingRevocations(services);
	await eraseAccountData(services);
	const credentials = { ...tokens, storageKey: await generateEncodedKey() };
	const stores = await openStores(services, credentials.storageKey, user);
	if (!stores) throw new Error(`No stores were opened for userId=${user.id}`);
	await stores.persister.saveAllStores();
	await writeCredentials(services.secureStorage, credentials);
	return startClient(services, credentials, stores);
}

/** Works offline: the server is told at the next opportunity. */
export async function signOut(client: AppClient): Promise<void> {
	await queueRevocation(client.services);
	await destroyClient(client, "signed_out");
	void sendPendingRevocations(client.services);
}

/** Signs out an account whose stores cannot be opened. */
export async function discardStoredSession(services: Services): Promise<void> {
	await queueRevocation(services).catch((error) => logger.warn("credentials are unreadable", { error }));
	await eraseAccountData(services);
	void sendPendingRevocations(services);
}

async function listPendingRevocations({ secureStorage }: Services): Promise<string[]> {
	return JSON.parse((await secureStorage.getItem(PENDING_REVOCATIONS_KEY)) ?? "[]");
}

function savePendingRevocations({ secureStorage }: Services, refreshTokens: string[]): Promise<void> {
	return refreshTokens.length > 0
		? secureStorage.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(refreshTokens))
		: secureStorage.removeItem(PENDING_REVOCATIONS_KEY);
}

async function queueRevocation(services: Services): Promise<void> {
	const credentials = await readCredentials(services.secureStorage);
	if (credentials)
		await savePendingRevocations(services, [...(await listPendingRevocations(services)), credentials.refreshToken]);
}

/** Never rejects: what is not sent stays queued. */
export async function sendPendingRevocations(services: Services): Promise<void> {
	try {
		for (const refreshToken of await listPendingRevocations(services)) {
			await createPublicApi(services.apiUrl).post("/auth/signout", { refreshToken });
			const remainingTokens = (await listPendingRevocations(services)).filter((token) => token !== refreshToken);
			await savePendingRevocations(services, remainingTokens);
		}
	} catch (error) {
		logger.info("session revocation postponed", { error });
	}
}
