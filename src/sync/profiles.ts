import type { Message } from "@tern/protocol/messages";
import { MAX_PROFILE_LOOKUP_IDS, type UserProfile } from "@tern/protocol/users";
import { chunk } from "es-toolkit/array/chunk";
import type { AppClient } from "@/src/client";
import { getEventUserIds } from "@/src/utils/system-message-text";

/** A system message names this many users and counts the rest. */
const NAMED_USER_COUNT = 2;

async function fetchProfiles({ api, stores }: AppClient, userIds: string[]): Promise<void> {
	for (const batch of chunk(userIds, MAX_PROFILE_LOOKUP_IDS)) {
		const { data } = await api.post<{ users: UserProfile[] }>("/users/lookup", { userIds: batch });
		const usersById = new Map(data.users.map((user) => [user.id, user]));
		stores.profiles.runTransaction(() => {
			for (const userId of batch) stores.profiles.set(userId, usersById.get(userId) ?? "deleted");
		});
		for (const userId of batch) stores.profileRequests.set(userId, { userId, isPending: false });
	}
}

function fetchPendingProfiles(client: AppClient): Promise<void> {
	const requests = client.stores.profileRequests.getAll();
	const userIds = requests.flatMap(({ userId, isPending }) => (isPending ? userId : []));
	return fetchProfiles(client, userIds);
}

/** Fetches the profiles that were not requested since launch. Requests made together share one lookup. */
export function requestProfiles(client: AppClient, userIds: string[]): void {
	const { profileRequests } = client.stores;
	const newIds = userIds.filter((userId) => userId !== client.userId && !profileRequests.get(userId));
	for (const userId of newIds) profileRequests.set(userId, { userId, isPending: true });
	if (newIds.length > 0 && client.socket.connected) client.syncQueue.enqueueTask(() => fetchPendingProfiles(client));
}

/** Stores the profile of everyone whom `messages` name, so that they can be shown offline. */
export function requestMessageProfiles(client: AppClient, messages: Message[]): void {
	const userIds = messages.flatMap((message) => [
		message.senderId,
		...getEventUserIds(message).slice(0, NAMED_USER_COUNT),
	]);
	requestProfiles(client, userIds);
}

/** Runs in a catch-up, because any profile in use may have changed while the device was offline. */
export function refreshProfiles(client: AppClient): Promise<void> {
	const userIds = client.stores.profileRequests.getAll().map(({ userId }) => userId);
	return fetchProfiles(client, userIds);
}

export async function refreshStoredProfile(client: AppClient, userId: string): Promise<void> {
	if (client.stores.profiles.get(userId)) await fetchProfiles(client, [userId]);
}
