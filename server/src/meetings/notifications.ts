import type { MeetingStatus } from "@tern/protocol/meetings";
import { without } from "es-toolkit";
import type { ServerContext } from "../context";
import { getUserRoom } from "../core/rooms";
import type { RoomTransaction } from "../media-rooms/membership";
import { pushToUsers } from "../push/send-pushes";
import { listExpectedUserIds, listMemberIds, listParticipantIds } from "./member-queries";
import type { MeetingRow } from "./queries";

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * MINUTE_SECONDS;

const NOTIFICATIONS = {
	invited: { title: { en: "Meeting invitation", es: "Invitación a una reunión" }, ttlSeconds: DAY_SECONDS },
	moved: { title: { en: "Meeting time changed", es: "La reunión cambió de hora" }, ttlSeconds: DAY_SECONDS },
	cancelled: { title: { en: "Meeting cancelled", es: "Reunión cancelada" }, ttlSeconds: DAY_SECONDS },
	reminder: { title: { en: "Meeting starts soon", es: "La reunión empieza pronto" }, ttlSeconds: 20 * MINUTE_SECONDS },
	started: { title: { en: "Meeting started", es: "La reunión ha empezado" }, ttlSeconds: 20 * MINUTE_SECONDS },
	ending: { title: { en: "Meeting ends soon", es: "La reunión termina pronto" }, ttlSeconds: 5 * MINUTE_SECONDS },
};

type NotificationName = keyof typeof NOTIFICATIONS;
type MeetingLabel = Pick<MeetingRow, "id" | "hostId" | "title">;

export function emitMeetingUpdate({ io }: ServerContext, meetingId: string, userIds: string[]): void {
	if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit("meeting:update", { meetingId });
}

export async function broadcastMeetingUpdate(context: ServerContext, meetingId: string): Promise<void> {
	emitMeetingUpdate(context, meetingId, await listMemberIds(context.database, meetingId));
}

export function broadcastAfterCommit({ context, runAfterCommit }: RoomTransaction, meetingId: string): void {
	runAfterCommit(() => broadcastMeetingUpdate(context, meetingId));
}

/** Uses user rooms, which also reach a participant who is admitted but not yet connected to the media room. */
export async function announceStatus(
	{ context, database, runAfterCommit }: RoomTransaction,
	meetingId: string,
	changes: Partial<MeetingStatus>,
): Promise<void> {
	const rooms = (await listParticipantIds(database, meetingId)).map(getUserRoom);
	if (rooms.length > 0) runAfterCommit(() => context.io.to(rooms).emit("meeting:status", { meetingId, ...changes }));
}

/** A meeting's notifications share a tag, so each replaces the previous one. */
export function pushNotification(
	context: ServerContext,
	meeting: MeetingLabel,
	name: NotificationName,
	userIds: string[],
): Promise<void> {
	return pushToUsers(context, userIds, {
		...NOTIFICATIONS[name],
		type: "alert",
		category: "meeting",
		body: meeting.title,
		data: { route: `/meeting/${meeting.id}`, tag: `meeting:${meeting.id}` },
	});
}

/** After the commit, notifies the current invitees who have not declined. */
export async function notifyInvitees(
	{ context, database, runAfterCommit }: RoomTransaction,
	meeting: MeetingLabel,
	name: NotificationName,
): Promise<void> {
	const userIds = without(await listExpectedUserIds(database, meeting.id), meeting.hostId);
	runAfterCommit(() => void pushNotification(context, meeting, name, userIds));
}
