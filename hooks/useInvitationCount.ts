import { useInfiniteQuery } from "@tanstack/react-query";
import { useClient } from "@/contexts/session-context";
import { getMeetingListQuery } from "@/src/api/meeting-queries";
import { findMeetingMember } from "@/src/utils/meetings";

/** How many of the loaded upcoming meetings wait for the user's answer. */
export function useInvitationCount(): number {
	const client = useClient();
	const { data: meetings = [] } = useInfiniteQuery(getMeetingListQuery(client, "upcoming"));
	return meetings.filter((meeting) => findMeetingMember(meeting, client.userId)?.response === "pending").length;
}
