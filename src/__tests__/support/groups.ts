import { createConversation } from "@/src/actions/conversations";
import { createSignedInDevice } from "./test-client";
import { waitUntil } from "./wait-until";

/** Two devices in "Book club", which Ana owns. */
export async function createGroupChat(server, type = "group") {
	const ana = await createSignedInDevice(server, "Ana");
	const ben = await createSignedInDevice(server, "Ben");
	const conversationId = await createConversation(ana.client, {
		type,
		title: "Book club",
		memberIds: [ben.client.userId],
	});
	await waitUntil(() => expect(ben.client.stores.conversations.get(conversationId)).toBeDefined());
	return { ana, ben, conversationId };
}
