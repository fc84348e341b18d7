import { REMINDER_LEAD_MIN } from "@tern/protocol/tasks";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { pushToUsers } from "../push/send-pushes";
import { listUnremindedTasks, markTaskReminded } from "./task-queries";

const LEAD_SECONDS = REMINDER_LEAD_MIN * 60;
/** A reminder that the server or the phone missed is still delivered within this time. */
const GRACE_SECONDS = 60 * 60;

/** Sends one reminder for each deadline. A task whose deadline moves is reminded again. */
export async function sendDeadlineReminders(context: ServerContext): Promise<void> {
	const { database, clock } = context;
	const now = clock.now();
	for (const task of await listUnremindedTasks(
		database,
		addSeconds(now, -GRACE_SECONDS),
		addSeconds(now, LEAD_SECONDS),
	)) {
		if (!(await markTaskReminded(database, task))) continue;
		await pushToUsers(context, [task.userId], {
			type: "alert",
			category: "task",
			title: { en: "Task due soon", es: "Una tarea vence pronto" },
			body: task.title,
			ttlSeconds: GRACE_SECONDS,
			data: { route: `/task/${task.id}`, tag: `task:${task.id}` },
		});
	}
}
