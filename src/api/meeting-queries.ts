import type { InfiniteData, UseInfiniteQueryOptions, UseQueryOptions } from "@tanstack/react-query";
import type { Meeting, MeetingLobby, MeetingPage, MeetingPeriod, TranscriptLine } from "@tern/protocol/meetings";
import type { AppClient } from "@/src/client";

// Every key starts with "meetings", which `meeting:update` refetches.

function flattenPages({ pages }: InfiniteData<MeetingPage>): Meeting[] {
	return pages.flatMap(({ meetings }) => meetings);
}

export function getMeetingListQuery(
	{ api }: AppClient,
	period: MeetingPeriod,
): UseInfiniteQueryOptions<MeetingPage, Error, Meeting[], string[], string | undefined> {
	return {
		queryKey: ["meetings", period],
		queryFn: async ({ pageParam: afterMeetingId }) =>
			(await api.get<MeetingPage>("/meetings", { params: { period, afterMeetingId } })).data,
		initialPageParam: undefined,
		getNextPageParam: ({ meetings, hasMore }) => (hasMore ? meetings.at(-1)?.id : undefined),
		select: flattenPages,
	};
}

export function getMeetingKey(meetingId: string): string[] {
	return ["meetings", meetingId];
}

export function getMeetingQuery({ api }: AppClient, meetingId: string): UseQueryOptions<Meeting> {
	return {
		queryKey: getMeetingKey(meetingId),
		queryFn: async () => (await api.get<Meeting>(`/meetings/${meetingId}`)).data,
	};
}

export function getTranscriptQuery({ api }: AppClient, meetingId: string): UseQueryOptions<TranscriptLine[]> {
	return {
		queryKey: [...getMeetingKey(meetingId), "transcript"],
		queryFn: async () => (await api.get<{ lines: TranscriptLine[] }>(`/meetings/${meetingId}/transcript`)).data.lines,
	};
}

export function getLobbyQuery({ api }: AppClient, linkCode: string): UseQueryOptions<MeetingLobby> {
	return {
		queryKey: ["meetings", "lobby", linkCode],
		queryFn: async () => (await api.get<MeetingLobby>(`/meeting-links/${linkCode}`)).data,
		// A cached copy could open the camera for a meeting that has ended.
		gcTime: 0,
	};
}
