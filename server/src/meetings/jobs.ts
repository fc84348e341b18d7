import type { ServerContext } from "../context";
import { scheduleRecurringJob } from "../core/job-queue";
import { sweepSchedule } from "./sweep-schedule";

export async function registerMeetingJobs(context: ServerContext): Promise<void> {
	await scheduleRecurringJob(context, "sweep-meeting-schedule", "* * * * *", () => sweepSchedule(context));
}
