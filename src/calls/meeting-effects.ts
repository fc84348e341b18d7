import type { Meeting, MeetingStatus } from "@tern/protocol/meetings";
import { t } from "i18next";
import { getMeetingKey } from "@/src/api/meeting-queries";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import { showToast } from "@/src/utils/toast";
import { setMuted, setScreenTrack } from "./media-room/local-media";

const logger = getModuleLogger("meetings");

/** Stops the capture at once. If the server cannot be told, it is told on the next connection. */
export async function stopScreenShare(client: AppClient, meetingId: string): Promise<void> {
	setScreenTrack(client, null);
	await client.api
		.delete(`/meetings/${meetingId}/screen-share`)
		.catch((error) => logger.info("end of screen share was not delivered", { error, meetingId }));
}

function applyStatus({ queryClient }: AppClient, meetingId: string, changes: Partial<MeetingStatus>): void {
	const queryKey = getMeetingKey(meetingId);
	queryClient.setQueryData<Meeting>(queryKey, (meeting) => meeting && { ...meeting, ...changes });
	// A fetch that is under way may have read the previous status.
	if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
}

/** Follows the meeting that this device has joined, for as long as the user is signed in. */
export function startMeetingEffects(client: AppClient): Unsubscribe {
	const { socket, services } = client;
	const { joinedMeetingId, mediaRoom } = client.stores;

	socket.on("meeting:status", ({ meetingId, ...changes }) => {
		applyStatus(client, meetingId, changes);
		if (meetingId === joinedMeetingId.get() && changes.recordingStartedAt)
			showToast(t("meetings.room.recordingStarted"));
	});
	socket.on("meeting:mute", ({ meetingId }) => {
		if (meetingId !== joinedMeetingId.get()) return;
		void setMuted(client, true);
		showToast(t("meetings.room.mutedByHost"));
	});
	socket.on("meeting:exit", ({ meetingId, reason }) => {
		if (meetingId === joinedMeetingId.get()) showToast(t(`meetings.room.exit.${reason}`));
	});
	socket.on("connect", () => {
		const meetingId = joinedMeetingId.get();
		if (meetingId && !mediaRoom.localMedia.get().screenTrack) void stopScreenShare(client, meetingId);
	});

	return mediaRoom.access.subscribe(() => {
		const meetingId = joinedMeetingId.get();
		if (!meetingId || meetingId === mediaRoom.access.get()?.roomId) return;
		joinedMeetingId.set(null);
		services.systemCalls.reportEnded(meetingId, "ended");
	});
}
