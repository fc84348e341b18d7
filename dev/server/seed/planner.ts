import { requireProvider } from "@tern/server/planner/calendars/link-tokens";
import { connectCalendar } from "@tern/server/planner/calendars/links";
import { createTask } from "@tern/server/planner/tasks";
import dayjs from "dayjs";
import type { DevServer } from "../dev-server";
import { grantConsent } from "../fakes/calendars/grant-consent";
import { SEED_ACCOUNTS } from "./accounts";

function getDate(dayOffset: number): string {
	return dayjs().add(dayOffset, "day").format("YYYY-MM-DD");
}

function getTime(dayOffset: number, time: string): string {
	return dayjs(`${getDate(dayOffset)}T${time}`).toISOString();
}

function getSpan(dayOffset: number, startTime: string, endTime: string): { start: string; end: string } {
	return { start: getTime(dayOffset, startTime), end: getTime(dayOffset, endTime) };
}

async function seedGoogleCalendar({ context, fakes, url }: DevServer): Promise<void> {
	const account = fakes.googleCalendar.getAccount();
	account.addEvent({ title: "Lunch with Daniel", ...getSpan(0, "12:30", "13:30") });
	account.addEvent({ title: "Bike service", ...getSpan(0, "09:00", "10:00") });
	account.addEvent({ title: "Dentist", ...getSpan(4, "08:30", "09:15") });
	account.addEvent({ title: "Mum's birthday", start: getDate(6), end: getDate(7), isFree: true });
	account.addEvent({ title: "Lisbon trip", start: getDate(13), end: getDate(16) });
	account.addSeries(
		"Climbing with Maya",
		[-12, -5, 2, 9, 23, 30].map((dayOffset) => getSpan(dayOffset, "18:30", "20:00")),
	);

	const settings = { ...requireProvider(context, "google").authorization, redirectUri: url };
	const grant = await grantConsent(settings, account.email);
	await connectCalendar(context, SEED_ACCOUNTS.alex.id, { provider: "google", ...grant }, settings.redirectUri);
}

export async function seedPlanner(server: DevServer): Promise<void> {
	const tasks = [
		{ title: "Renew passport", notes: "Photos are in the desk drawer.", deadline: getTime(-1, "17:00"), progress: 80 },
		{ title: "Write release notes", deadline: getTime(0, "17:00"), progress: 60 },
		{ title: "Order Mum's birthday gift" },
		{ title: "Book two ferry tickets", deadline: getTime(1, "18:00") },
		{ title: "Prepare kick-off slides", deadline: getTime(4, "11:00"), progress: 25 },
		{ title: "Send invoice to Kenji", deadline: getTime(-2, "12:00"), status: "done", editedAt: getTime(-2, "09:40") },
	] as const;
	for (const task of tasks) await createTask(server.context, SEED_ACCOUNTS.alex.id, task);

	const fakeOrigin = server.fakes.googleCalendar.environment.GOOGLE_CALENDAR_ORIGIN;
	if (server.context.config.GOOGLE_CALENDAR_ORIGIN === fakeOrigin) await seedGoogleCalendar(server);
}
