import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import type { GalleryCategory } from "@tern/protocol/media";
import { useClient } from "@/contexts/session-context";
import { getGalleryQuery } from "@/src/api/media-queries";
import { hasMedia, type MediaMessage } from "@/src/utils/media-sources";

interface Gallery {
	/** Newest first. */
	messages: MediaMessage[];
	query: UseInfiniteQueryResult;
}

export function useGallery(conversationId: string, category: GalleryCategory): Gallery {
	const query = useInfiniteQuery(getGalleryQuery(useClient(), conversationId, category));
	return { messages: query.data?.pages.flatMap((page) => page.messages.filter(hasMedia)) ?? [], query };
}
