import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { sendDeadlineReminders } from "../../src/planner/reminders";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();
await server.context.jobQueue.offWork("send-deadline-reminders");

function getTimeInMinutes(minutes) {
	return new Date(Date.now() + minutes * 60_000).toISOString();
}

async function createUserWithTask(fields) {
	const user = await createTestUser(server);
	const token = randomBytes(32).toString("hex");
	await user.api.put("/push/token", { kind: "apns", token });
	const { body: task } = await user.api.post("/tasks", { title: "Call the bank", ...fields });
	return { user, task, listPushes: () => server.fakes.push.listPushes(token) };
}

test("a task is reminded once, with a link to it", async () => {
	const { task, listPushes } = await createUserWithTask({ deadline: getTimeInMinutes(14) });
	await sendDeadlineReminders(server.context);
	await sendDeadlineReminders(server.context);
	expect(listPushes()).toMatchObject([{ alert: { body: "Call the bank" }, data: { route: `/task/${task.id}` } }]);
});

test.each([
	["that is due in 30 minutes", { deadline: getTimeInMinutes(30) }],
	["that is done", { deadline: getTimeInMinutes(10), status: "done" }],
	["that was created overdue", { deadline: getTimeInMinutes(-5) }],
])("a task %s is not reminded", async (_name, fields) => {
	const { listPushes } = await createUserWithTask(fields);
	await sendDeadlineReminders(server.context);
	expect(listPushes()).toEqual([]);
});

test("a moved deadline is reminded again", async () => {
	const { user, task, listPushes } = await createUserWithTask({ deadline: getTimeInMinutes(10) });
	await sendDeadlineReminders(server.context);
	await user.api.patch(`/tasks/${task.id}`, { deadline: getTimeInMinutes(14) });
	await sendDeadlineReminders(server.context);
	expect(listPushes()).toHaveLength(2);
});
