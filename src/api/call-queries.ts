import type { InfiniteData, UseInfiniteQueryOptions } from "@tanstack/react-query";
import type { Call, CallPage } from "@tern/protocol/calls";
import type { AppClient } from "@/src/client";

export const CALL_HISTORY_KEY = ["calls", "history"];

function flattenPages({ pages }: InfiniteData<CallPage>): Call[] {
	return pages.flatMap(({ calls }) => calls);
}

export function getCallHistoryQuery(
	client: AppClient,
): UseInfiniteQueryOptions<CallPage, Error, Call[], string[], string | undefined> {
	return {
		queryKey: CALL_HISTORY_KEY,
		async queryFn({ pageParam: beforeCallId }) {
			const response = await client.api.get<CallPage>("/calls", { params: { beforeCallId } });
			return response.data;
		},
		initialPageParam: undefined,
		getNextPageParam: ({ calls, hasMore }) => (hasMore ? calls.at(-1)?.id : undefined),
		select: flattenPages,
	};
}
