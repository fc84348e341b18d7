import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import type { GalleryCategory } from "@tern/protocol/media";
import { useClient } from "@/contexts/session-context";
import { getGalleryQuery } from "@/src/api/media-queries";
import { hasMedia, type MediaMessage } from "@/src/utils/media-sources";
import { useChangedMessages } from "./useChangedMessages";

interface Gallery {
	/** Newest first. */
	messages: MediaMessage[];
	query: UseInfiniteQueryResult;
}

export function useGallery(conversationId: string, category: GalleryCategory): Gallery {
	const query = useInfiniteQuery(getGalleryQuery(useClient(), conversationId, category));
	const messages = useChangedMessages(query.data?.pages.flatMap((page) => page.messages) ?? []);
	return { messages: messages.filter(hasMedia), query };
}
