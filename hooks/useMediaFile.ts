import { keepPreviousData, skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useClient } from "@/contexts/session-context";
import { getMediaFileQuery } from "@/src/sync/media-cache";
import { getAvatarSource, type MediaSource } from "@/src/utils/media-sources";
import { useRecord } from "./useStore";

const DISABLED_QUERY = { queryKey: ["no-media-file"], queryFn: skipToken, gcTime: 0 } as const;

/** The local URI of `source`. With `keepsPreviousUri`, the previous source's URI stands in until it has loaded. */
export function useMediaFile(
	source: MediaSource | undefined,
	{ keepsPreviousUri = false } = {},
): UseQueryResult<string> {
	const client = useClient();
	return useQuery<string>(
		{
			...(source ? getMediaFileQuery(client, source) : DISABLED_QUERY),
			staleTime: Infinity,
			placeholderData: keepsPreviousUri ? keepPreviousData : undefined,
		},
		client.queryClient,
	);
}

export function useAvatarUri(avatarUrl: string | null): string | undefined {
	return useMediaFile(avatarUrl ? getAvatarSource(avatarUrl) : undefined).data;
}

/** Undefined unless the file is being uploaded or downloaded. */
export function useTransferredBytes({ path }: MediaSource): number | undefined {
	return useRecord(useClient().stores.media.transferredBytes, path);
}
