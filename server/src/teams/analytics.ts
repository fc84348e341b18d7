import { MAX_ANALYTICS_DAY_COUNT, type TeamActivityDay } from "@tern/protocol/teams";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { scheduleRecurringJob } from "../core/job-queue";
import { getUser } from "../users/queries";
import { requirePaidSeats, requireTeamAdmin, type TeamRequest } from "./access";
import { countTeamActivity, deleteActivityBefore, listActivityDays, listPaidTeamIds } from "./activity-queries";

const RETENTION_SECONDS = (MAX_ANALYTICS_DAY_COUNT + 1) * 86_400;

export async function getTeamAnalytics(
	{ database, clock }: ServerContext,
	request: TeamRequest,
	dayCount: number,
): Promise<TeamActivityDay[]> {
	const team = await requireTeamAdmin(database, request);
	requirePaidSeats(team);
	const now = clock.now();
	await countTeamActivity(database, team.id, now);
	const { timeZone } = await getUser(database, team.adminId);
	return listActivityDays(database, team.id, { now, timeZone, dayCount });
}

export async function countAllTeamActivity({ database, clock }: ServerContext): Promise<void> {
	for (const teamId of await listPaidTeamIds(database)) await countTeamActivity(database, teamId, clock.now());
	await deleteActivityBefore(database, addSeconds(clock.now(), -RETENTION_SECONDS));
}

/** Hourly, so that a disappearing message is counted before it expires. */
export function registerTeamJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "count-team-activity", "7 * * * *", () => countAllTeamActivity(context));
}
