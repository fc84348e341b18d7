import { useQuery } from "@tanstack/react-query";
import type { Meeting } from "@tern/protocol/meetings";
import { useClient } from "@/contexts/session-context";
import { getMeetingQuery } from "@/src/api/meeting-queries";
import { useStoreValue } from "./useStore";

/** The meeting whose room this device is in. */
export function useJoinedMeeting(): Meeting | undefined {
	const client = useClient();
	const meetingId = useStoreValue(client.stores.joinedMeetingId);
	return useQuery({ ...getMeetingQuery(client, meetingId ?? ""), enabled: meetingId !== null }).data;
}
