import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useEffect } from "react";
import type { MessageShard } from "@/src/stores/message-shard";
import { hasMedia, type MediaMessage } from "@/src/utils/media-sources";
import { useChangedMessages } from "./useChangedMessages";
import { useGallery } from "./useGallery";
import { useRecords } from "./useStore";

interface ViewerMessages {
	/** Undefined while loading, and once the message is deleted or expires. */
	message?: MediaMessage;
	previousId?: string;
	nextId?: string;
	isLoading: boolean;
}

/** A photo or video and its neighbours. Cached messages work offline; the gallery's pages reach further back. */
export function useViewerMessages(conversationId: string, shard: MessageShard, messageId: string): ViewerMessages {
	const gallery = useGallery(conversationId, "visual");
	const { hasNextPage, isFetching, isError, fetchNextPage } = gallery.query;
	const cachedMessages = useChangedMessages(useRecords(shard.messages));
	const messages = sortBy(
		uniqBy([...cachedMessages, ...gallery.messages], ({ id }) => id),
		["sequence"],
	)
		.filter(hasMedia)
		.filter(({ kind }) => kind === "image" || kind === "video");
	const index = messages.findIndex(({ id }) => id === messageId);
	const needsOlderPage = index < 1 && hasNextPage && !isFetching && !isError;

	useEffect(() => {
		if (needsOlderPage) void fetchNextPage();
	}, [needsOlderPage, fetchNextPage]);

	if (index < 0) return { isLoading: isFetching || needsOlderPage };
	return {
		message: messages[index],
		previousId: messages[index - 1]?.id,
		nextId: messages[index + 1]?.id,
		isLoading: false,
	};
}
