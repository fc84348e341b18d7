import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from "@tanstack/react-query";
import type { GalleryCategory } from "@tern/protocol/media";
import type { MessagePage } from "@tern/protocol/messages";
import type { AppClient } from "@/src/client";

/** Messages with media, newest first. */
export function getGalleryQuery(
	{ api }: AppClient,
	conversationId: string,
	category: GalleryCategory,
): UseInfiniteQueryOptions<MessagePage, Error, InfiniteData<MessagePage>, QueryKey, number | undefined> {
	return {
		queryKey: ["conversations", conversationId, "messages", "gallery", category],
		async queryFn({ pageParam: beforeSequence }) {
			const params = { category, beforeSequence };
			return (await api.get<MessagePage>(`/conversations/${conversationId}/media`, { params })).data;
		},
		initialPageParam: undefined,
		getNextPageParam: ({ messages, hasMore }) => (hasMore ? messages.at(-1)?.sequence : null),
	};
}

/** A URL that a video player can stream and seek without headers. */
export function getPlaybackUrlQuery({ api, services }: AppClient, mediaId: string): UseQueryOptions<string> {
	return {
		queryKey: ["playback-urls", mediaId],
		async queryFn() {
			const response = await api.post<{ path: string }>(`/media/${mediaId}/playback-links`);
			return services.apiUrl + response.data.path;
		},
		// A new URL would restart the video.
		staleTime: Infinity,
		gcTime: 0,
	};
}
