import type { Conversation } from "@tern/protocol/conversations";
import { MAX_UNREAD_COUNT } from "@tern/protocol/limits";
import { normalizeSearchText } from "@tern/protocol/text";
import { orderBy } from "es-toolkit/array/orderBy";
import { sortBy } from "es-toolkit/array/sortBy";
import { t } from "i18next";
import type { OutboxItem } from "@/src/stores/schema";
import { getConversationTitle } from "./names";

export const CHAT_FILTERS = {
	all: () => true,
	unread: ({ unreadCount }) => unreadCount > 0,
	groups: ({ type }) => type === "group",
	channels: ({ type }) => type === "channel",
} satisfies Record<string, (conversation: Conversation) => boolean>;

export type ChatFilter = keyof typeof CHAT_FILTERS;

export interface ChatListEntry {
	conversation: Conversation;
	/** The conversation's newest outbox item, which replaces its preview. */
	unsentItem?: OutboxItem;
}

/** Matches the title or the peer's username, ignoring case and accents. */
export function searchConversations(conversations: readonly Conversation[], query: string): Conversation[] {
	const normalizedQuery = normalizeSearchText(query);
	return conversations.filter((conversation) => {
		const username = conversation.peer ? `@${conversation.peer.username}` : "";
		return normalizeSearchText(`${getConversationTitle(conversation)} ${username}`).includes(normalizedQuery);
	});
}

/** Pinned chats first, then by latest activity. */
export function buildChatList(
	conversations: readonly Conversation[],
	outboxItems: readonly OutboxItem[],
): ChatListEntry[] {
	const newestItems = new Map(sortBy(outboxItems, ["queueIndex"]).map((item) => [item.payload.conversationId, item]));
	return orderBy(
		conversations.map((conversation) => ({ conversation, unsentItem: newestItems.get(conversation.id) })),
		[({ conversation }) => conversation.pinned, getActivityTime],
		["desc", "desc"],
	);
}

function getActivityTime({ conversation, unsentItem }: ChatListEntry): string {
	const { createdAt } = conversation.lastMessage ?? conversation;
	return unsentItem && unsentItem.createdAt > createdAt ? unsentItem.createdAt : createdAt;
}

export function formatUnreadCount(unreadCount: number): string {
	return unreadCount < MAX_UNREAD_COUNT
		? t("chat.unreadMessages", { count: unreadCount })
		: t("chat.manyUnreadMessages", { minCount: MAX_UNREAD_COUNT - 1 });
}

/** The number on the Chats tab: unmuted chats with unread messages. */
export function countUnreadChats(conversations: readonly Conversation[]): number {
	return conversations.filter(({ unreadCount, muted }) => unreadCount > 0 && !muted).length;
}
