import type { CreateMeetingInput, InvitationResponse, Meeting, MeetingFields } from "@tern/protocol/meetings";
import type { AppClient } from "@/src/client";
import { storeMeeting } from "@/src/sync/meetings";

export async function createMeeting(client: AppClient, input: CreateMeetingInput): Promise<Meeting> {
	return storeMeeting(client, (await client.api.post("/meetings", input)).data);
}

export async function updateMeeting(
	client: AppClient,
	meetingId: string,
	changes: Partial<MeetingFields>,
): Promise<Meeting> {
	return storeMeeting(client, (await client.api.patch(`/meetings/${meetingId}`, changes)).data);
}

export async function cancelMeeting(client: AppClient, meetingId: string): Promise<void> {
	storeMeeting(client, (await client.api.post(`/meetings/${meetingId}/cancel`)).data);
}

export async function respondToInvitation(
	client: AppClient,
	meetingId: string,
	response: InvitationResponse,
): Promise<void> {
	storeMeeting(client, (await client.api.put(`/meetings/${meetingId}/response`, { response })).data);
}
