import type { AdmissionDecision, JoinedMeeting, JoinMeetingInput } from "@tern/protocol/meetings";
import { t } from "i18next";
import { runCallTransition } from "@/src/calls/call-state";
import {
	preferSpeaker,
	setCameraOn,
	setMuted,
	setScreenTrack,
	stopLocalMedia,
} from "@/src/calls/media-room/local-media";
import { enterRoom, leaveRoom } from "@/src/calls/media-room/room-connection";
import { stopScreenShare } from "@/src/calls/meeting-effects";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { refetchMeetings, storeMeeting } from "@/src/sync/meetings";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import { showErrorToast, showToast } from "@/src/utils/toast";

const logger = getModuleLogger("meetings");

/** Opens the microphone and camera for the pre-join check. Stopping leaves them to a room that was entered meanwhile. */
export function startPreview(client: AppClient): Unsubscribe {
	Promise.all([setMuted(client, false), setCameraOn(client, true)]).catch(showErrorToast);
	return () => {
		if (!client.stores.mediaRoom.access.get()) stopLocalMedia(client);
	};
}

export async function requestAdmission(client: AppClient, linkCode: string): Promise<void> {
	await client.api.put(`/meeting-links/${linkCode}/request`);
	refetchMeetings(client);
}

/** Does nothing once the host has answered. */
export function withdrawAdmissionRequest({ api }: AppClient, linkCode: string): void {
	api
		.delete(`/meeting-links/${linkCode}/request`)
		.catch((error) => logger.info("request was not withdrawn", { error }));
}

/** Enters with the microphone and camera as the pre-join check left them. */
export function joinMeeting(client: AppClient, meetingId: string, input: JoinMeetingInput): Promise<void> {
	const { api, services, stores } = client;
	return runCallTransition(client, async () => {
		if (stores.mediaRoom.isAudioReserved.get()) return showToast(t("calls.alreadyInCall"));
		const { roomAccess, ...meeting } = (await api.post<JoinedMeeting>(`/meetings/${meetingId}/join`, input)).data;
		storeMeeting(client, meeting);
		// As a system call, the meeting keeps the microphone while the user is in another app.
		services.systemCalls.showOutgoingCall({ callId: meetingId, title: meeting.title, hasVideo: true });
		enterRoom(client, roomAccess);
		stores.joinedMeetingId.set(meetingId);
		await preferSpeaker(client);
	});
}

/** Takes effect at once. If the server cannot be told, its reconnect timeout removes the user. */
export function leaveMeeting(client: AppClient, meetingId: string): void {
	leaveRoom(client);
	client.api
		.post(`/meetings/${meetingId}/leave`)
		.catch((error) => logger.info("leave was not delivered", { error, meetingId }));
}

export async function endMeeting(client: AppClient, meetingId: string): Promise<void> {
	storeMeeting(client, (await client.api.post(`/meetings/${meetingId}/end`)).data);
	if (client.stores.joinedMeetingId.get() === meetingId) leaveRoom(client);
}

export async function decideAdmission(
	client: AppClient,
	meetingId: string,
	userId: string,
	admission: AdmissionDecision,
): Promise<void> {
	const response = await client.api.put(`/meetings/${meetingId}/members/${userId}/admission`, { admission });
	storeMeeting(client, response.data);
}

export async function muteParticipant({ api }: AppClient, meetingId: string, userId: string): Promise<void> {
	await api.post(`/meetings/${meetingId}/members/${userId}/mute`);
}

export async function setRecording(client: AppClient, meetingId: string, isRecording: boolean): Promise<void> {
	storeMeeting(
		client,
		(await client.api.post(`/meetings/${meetingId}/recording/${isRecording ? "start" : "stop"}`)).data,
	);
}

/** The screen is sent only once the server has made the user the presenter. */
export async function startScreenShare(client: AppClient, meetingId: string): Promise<void> {
	const { api, services, stores } = client;
	const track = await services.screenCapture.openScreen(() => stopScreenShare(client, meetingId));
	if (!track) return;
	try {
		await api.put(`/meetings/${meetingId}/screen-share`);
		if (stores.joinedMeetingId.get() === meetingId) setScreenTrack(client, track);
	} finally {
		if (stores.mediaRoom.localMedia.get().screenTrack !== track) services.webRtc.stopTrack(track);
	}
}
