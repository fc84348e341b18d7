import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { listExpectedUserIds } from "./member-queries";
import { broadcastMeetingUpdate, pushNotification } from "./notifications";
import { claimReminders, endUnstartedMeetings } from "./queries";

const REMINDER_LEAD_SECONDS = 10 * 60;
/** How long after its scheduled end a meeting can still be started. */
const LATE_START_SECONDS = 60 * 60;

/** Sends one reminder for each start time, and ends the meetings that never started. */
export async function sweepSchedule(context: ServerContext): Promise<void> {
	const { database, clock } = context;
	const now = clock.now();
	for (const meeting of await claimReminders(database, now, addSeconds(now, REMINDER_LEAD_SECONDS))) {
		await pushNotification(context, meeting, "reminder", await listExpectedUserIds(database, meeting.id));
	}
	for (const { id } of await endUnstartedMeetings(database, addSeconds(now, -LATE_START_SECONDS))) {
		await broadcastMeetingUpdate(context, id);
	}
}
