import { type UseInfiniteQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import { GALLERY_KINDS, type GalleryCategory, type MediaKind } from "@tern/protocol/media";
import { orderBy } from "es-toolkit/array/orderBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useEffect } from "react";
import { EMPTY_SHARD } from "@/contexts/chat-context";
import { useClient } from "@/contexts/session-context";
import { getGalleryQuery } from "@/src/api/media-queries";
import { hasMedia, type MediaMessage } from "@/src/utils/media-sources";
import { useChangedMessages } from "./useChangedMessages";
import { useMessageShard } from "./useMessageShard";
import { useRecords } from "./useStore";

interface Gallery {
	/** Newest first. */
	messages: MediaMessage[];
	/** Whether more messages may be about to appear. */
	isLoading: boolean;
	query: UseInfiniteQueryResult;
}

/** Cached messages work offline and follow live changes. Older ones load from the server while `needsOlder` holds. */
export function useGallery(
	conversationId: string,
	category: GalleryCategory,
	needsOlder?: (messages: MediaMessage[]) => boolean,
): Gallery {
	const shard = useMessageShard(conversationId);
	const cachedMessages = useRecords((shard ?? EMPTY_SHARD).messages);
	const query = useInfiniteQuery(getGalleryQuery(useClient(), conversationId, category));
	const fetchedMessages = query.data?.pages.flatMap((page) => page.messages) ?? [];
	const kinds: MediaKind[] = GALLERY_KINDS[category];
	const changedMessages = useChangedMessages(uniqBy([...cachedMessages, ...fetchedMessages], ({ id }) => id));
	const messages = orderBy(changedMessages, ["sequence"], ["desc"])
		.filter(hasMedia)
		.filter(({ media }) => kinds.includes(media.kind));
	const { hasNextPage, isFetching, isError, fetchNextPage } = query;
	const needsPage = hasNextPage && !isFetching && !isError && needsOlder?.(messages) === true;

	useEffect(() => {
		if (needsPage) void fetchNextPage();
	}, [needsPage, fetchNextPage]);

	return { messages, isLoading: !shard || isFetching || needsPage, query };
}
