import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";
import { DEADLINE, listTasks } from "./support";

const server = await setUpServer();

async function createUserWithTask(fields = {}) {
	const user = await createTestUser(server);
	const { body: task } = await user.api.post("/tasks", { title: "Renew passport", ...fields });
	return { user, task, editTask: async (changes) => (await user.api.patch(`/tasks/${task.id}`, changes)).body };
}

test("a new task is open at progress 0", async () => {
	const { task } = await createUserWithTask();
	expect(task).toMatchObject({ title: "Renew passport", notes: null, deadline: null, progress: 0, status: "open" });
});

test("a deadline with an offset is stored in UTC", async () => {
	const { task } = await createUserWithTask({ deadline: "2027-03-29T09:00:00+02:00" });
	expect(task.deadline).toBe("2027-03-29T07:00:00.000Z");
});

test.each([
	[{ progress: 40 }, { status: "done" }, { status: "done", progress: 100 }],
	[{}, { status: "done", progress: 10 }, { status: "done", progress: 100 }],
	[{ status: "done" }, { progress: 70 }, { status: "open", progress: 70, completedAt: null }],
	[{ status: "done" }, { status: "open" }, { status: "open", progress: 0 }],
	[{ status: "done", notes: "Kept" }, { title: "New" }, { status: "done", progress: 100, notes: "Kept" }],
])("a task with %j edited by %j has %j", async (fields, changes, expectedFields) => {
	const { editTask } = await createUserWithTask(fields);
	expect(await editTask(changes)).toMatchObject(expectedFields);
});

test.each([
	["title", " "],
	["title", "x".repeat(201)],
	["notes", "x".repeat(20_001)],
	["progress", 101],
	["progress", -1],
	["progress", 1.5],
	["deadline", "2027-02-30T09:00:00Z"],
	["deadline", "0000-01-01T00:00:00Z"],
	["status", "late"],
])("an invalid %s is refused by name", async (field, value) => {
	const user = await createTestUser(server);
	const { status, body } = await user.api.post("/tasks", { title: "Task", [field]: value });
	expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
});

test.each([
	["open", ["Late", "Upcoming"]],
	["done", ["Finished"]],
	["overdue", ["Late"]],
])("statusFilter=%s lists %j", async (filter, expectedTitles) => {
	const { user } = await createUserWithTask({ title: "Upcoming", deadline: DEADLINE });
	await user.api.post("/tasks", { title: "Late", deadline: "2020-01-01T00:00:00Z" });
	await user.api.post("/tasks", { title: "Finished", deadline: "2020-01-01T00:00:00Z", status: "done" });
	expect((await listTasks(user, `?statusFilter=${filter}`)).map(({ title }) => title)).toEqual(expectedTitles);
});

test("a repeated id creates one task", async () => {
	const { user, task } = await createUserWithTask({ id: randomUUID() });
	await user.api.post("/tasks", { id: task.id, title: "Renew passport" });
	expect(await listTasks(user)).toHaveLength(1);
});

test("a repeated id does not restore a deleted task", async () => {
	const { user, task } = await createUserWithTask();
	await user.api.delete(`/tasks/${task.id}`);
	await user.api.post("/tasks", { id: task.id, title: "Renew passport" });
	expect(await listTasks(user)).toEqual([]);
});

test("another user cannot read, replace, edit or delete a task", async () => {
	const { user, task } = await createUserWithTask();
	const otherUser = await createTestUser(server);
	const responses = [
		await otherUser.api.post("/tasks", { id: task.id, title: "Mine" }),
		await otherUser.api.patch(`/tasks/${task.id}`, { title: "Mine" }),
		await otherUser.api.delete(`/tasks/${task.id}`),
	];
	expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
	expect([await listTasks(otherUser), await listTasks(user)]).toEqual([[], [task]]);
});

test("an offline edit loses only the fields that were edited later", async () => {
	const { editTask } = await createUserWithTask({ editedAt: "2020-01-01T00:00:00Z" });
	await editTask({ title: "Later title" });
	const task = await editTask({ title: "Earlier title", progress: 60, editedAt: "2020-01-02T00:00:00Z" });
	expect(task).toMatchObject({ title: "Later title", progress: 60 });
});

test("an edit from a fast clock does not block later edits", async () => {
	const { editTask } = await createUserWithTask({ editedAt: "2999-01-01T00:00:00Z" });
	expect(await editTask({ title: "Later title" })).toMatchObject({ title: "Later title" });
});

test("the change feed has only what changed after lastSeenId", async () => {
	const { user } = await createUserWithTask();
	const { body: deletedTask } = await user.api.post("/tasks", { title: "Deleted" });
	await user.api.delete(`/tasks/${deletedTask.id}`);
	await user.api.post("/tasks", { title: "Added" });
	expect((await user.api.get("/tasks/changes?lastSeenId=2")).body).toMatchObject({
		tasks: [{ title: "Added" }],
		deletedTaskIds: [deletedTask.id],
		nextChangeId: 4,
		hasMore: false,
	});
});

test("an edit notifies the user's devices", async () => {
	const { user, editTask } = await createUserWithTask();
	const socket = await connectSocket(server, user);
	await editTask({ progress: 10 });
	expect(await socket.listEvents("task:update")).toHaveLength(1);
});
