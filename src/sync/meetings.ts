import type { Meeting } from "@tern/protocol/meetings";
import { getMeetingKey } from "@/src/api/meeting-queries";
import type { AppClient } from "@/src/client";

export function refetchMeetings({ queryClient }: AppClient): void {
	void queryClient.invalidateQueries({ queryKey: ["meetings"] });
	void queryClient.invalidateQueries({ queryKey: ["agenda", "server"] });
}

/** Shows a response at once. The refetch corrects it if a newer event has overtaken it. */
export function storeMeeting(client: AppClient, meeting: Meeting): Meeting {
	client.queryClient.setQueryData(getMeetingKey(meeting.id), meeting);
	refetchMeetings(client);
	return meeting;
}

export function registerMeetingEvents(client: AppClient): void {
	client.socket.on("meeting:update", () => refetchMeetings(client));
}
