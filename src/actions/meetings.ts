import type { CreateMeetingInput, InvitationResponse, Meeting, MeetingFields } from "@tern/protocol/meetings";
import { PLAN_RULES } from "@tern/protocol/plans";
import { t } from "i18next";
import type { AppClient } from "@/src/client";
import { refetchMeetings, storeMeeting } from "@/src/sync/meetings";
import { parseLinkCode } from "@/src/utils/links";
import { getFirstName } from "@/src/utils/names";

export const DEFAULT_MEETING_DURATION_MIN = 30;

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

export function createInstantMeeting(client: AppClient): Promise<Meeting> {
	const user = client.stores.currentUser.get();
	return createMeeting(client, {
		title: t("meetings.instantTitle", { name: getFirstName(user) }),
		durationMin: DEFAULT_MEETING_DURATION_MIN,
		allowRecording: PLAN_RULES[user.plan].canRecordMeetings,
	});
}

export async function deleteMeeting(client: AppClient, meetingId: string): Promise<void> {
	await client.api.delete(`/meetings/${meetingId}`);
	refetchMeetings(client);
}

export async function retryProcessing(client: AppClient, meetingId: string): Promise<void> {
	storeMeeting(client, (await client.api.post(`/meetings/${meetingId}/retry`)).data);
}

export function getMeetingUrl({ api }: AppClient, linkCode: string): string {
	return api.getUri({ url: `/meet/${linkCode}` });
}

/** Returns the link code when `url` is a meeting link of this server. */
export function parseMeetingUrl(client: AppClient, url: string): string | undefined {
	return parseLinkCode(getMeetingUrl(client, ""), url);
}

export function shareMeetingLink(client: AppClient, { title, linkCode }: Meeting): Promise<void> {
	return client.services.system.shareText(t("meetings.linkMessage", { title, url: getMeetingUrl(client, linkCode) }));
}
