import type { User } from "@tern/protocol/users";
import { uploadWholeFile } from "@/src/api/uploads";
import type { AppClient } from "@/src/client";
import type { PickedFile } from "@/src/services/media-picker/types";
import { refreshConversation } from "@/src/sync/conversations";
import { discardAttachments } from "./attachments";

async function uploadAvatar(client: AppClient, photo: PickedFile): Promise<string> {
	const media = await uploadWholeFile(client, photo).finally(() => discardAttachments(client, [photo]));
	return media.id;
}

/** A null `photo` removes the avatar. */
export async function setUserAvatar(client: AppClient, photo: PickedFile | null): Promise<void> {
	const mediaId = photo && (await uploadAvatar(client, photo));
	const response = await client.api.put<User>("/users/me/avatar", { mediaId });
	client.stores.currentUser.set(response.data);
}

export async function setConversationAvatar(
	client: AppClient,
	conversationId: string,
	photo: PickedFile | null,
): Promise<void> {
	const mediaId = photo && (await uploadAvatar(client, photo));
	await client.api.put(`/conversations/${conversationId}/avatar`, { mediaId });
	await client.syncQueue.runTask(() => refreshConversation(client, conversationId));
}
