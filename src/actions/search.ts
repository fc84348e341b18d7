import { hasErrorCode } from "@tern/protocol/errors";
import type { Message, MessagePage } from "@tern/protocol/messages";
import { getSearchTerms, type SearchMessagesInput } from "@tern/protocol/search";
import { orderBy } from "es-toolkit/array/orderBy";
import { sortBy } from "es-toolkit/array/sortBy";
import type { AppClient } from "@/src/client";
import { findMatchingText } from "@/src/utils/search-highlight";

export interface SearchPage extends MessagePage {
	/** Only the messages on this device were searched. */
	isFromCache: boolean;
}

async function searchCachedMessages(
	{ stores }: AppClient,
	{ query, conversationId }: SearchMessagesInput,
): Promise<SearchPage> {
	const terms = getSearchTerms(query);
	const messages: Message[] = [];
	// Opening the least recently used shard first preserves the eviction order.
	for (const entry of sortBy(stores.messageCache.index.getAll(), ["lastUsedAtMs"])) {
		if (conversationId && entry.conversationId !== conversationId) continue;
		const shard = await stores.messageCache.openShard(entry.conversationId);
		messages.push(...shard.messages.getAll().filter((message) => findMatchingText(message, terms)));
	}
	return {
		messages: orderBy(messages, ["createdAt", "sequence"], ["desc", "desc"]),
		hasMore: false,
		isFromCache: true,
	};
}

/** Searches on the server, or on the device when the server is unreachable. */
export async function searchMessages(client: AppClient, input: SearchMessagesInput): Promise<SearchPage> {
	if (client.stores.connectionStatus.get() === "offline") return searchCachedMessages(client, input);
	try {
		const response = await client.api.get<MessagePage>("/messages/search", { params: input });
		return { ...response.data, isFromCache: false };
	} catch (error) {
		if (!hasErrorCode(error, "network_error")) throw error;
		return searchCachedMessages(client, input);
	}
}
