import axios from "axios";
import { readConsentLink } from "@/dev/server/fakes/calendars/consent-link";
import { connectHostedCalendar, disconnectCalendar } from "@/src/actions/calendar-links";
import { connectDeviceCalendar, syncDeviceCalendar } from "@/src/actions/device-calendar";
import { createTask, deleteTask, findTask, listTasks, saveEditedTask, updateTask } from "@/src/actions/tasks";
import { registerCleanup } from "../support/cleanup";
import { createSecondDevice, createSignedInDevice, relaunchApp } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();
const YEAR = new Date().getFullYear() + 1;
const DEADLINE = `${YEAR}-06-01T09:00:00.000Z`;
const MOVED_DEADLINE = `${YEAR}-06-04T15:00:00.000Z`;

function waitForServerTasks({ client }, expectedTasks) {
	return waitUntil(() => {
		expect(client.stores.planner.pendingMutations.get()).toEqual([]);
		expect(client.stores.planner.serverTasks.getAll()).toMatchObject(expectedTasks);
	});
}

async function createDeviceWithTask() {
	const device = await createSignedInDevice(server);
	const taskId = await createTask(device.client, { title: "Tax return", deadline: DEADLINE });
	await waitForServerTasks(device, [{ id: taskId }]);
	return { device, task: findTask(device.client, taskId) };
}

/** Answers the real consent page. `changeUrl` alters the redirect on its way back to the app. */
function connectGoogle(device, linkId = "allow", changeUrl = (url) => url) {
	device.services.authBrowser = {
		openAuthSession: async (url) => changeUrl(readConsentLink((await axios.get(url)).data, linkId)),
	};
	return connectHostedCalendar(device.client, "google");
}

describe("tasks", () => {
	test("offline edits survive a restart and are sent on reconnection", async () => {
		const { device, task } = await createDeviceWithTask();
		device.setOnline(false);
		await updateTask(device.client, task, { progress: 60 });
		await relaunchApp(device);
		expect(listTasks(device.client)).toMatchObject([{ title: "Tax return", progress: 60 }]);
		device.setOnline(true);
		await waitForServerTasks(device, [{ progress: 60 }]);
	});

	test("a task created and completed offline reaches another device", async () => {
		const device = await createSignedInDevice(server);
		const secondDevice = await createSecondDevice(server, device);
		device.setOnline(false);
		const taskId = await createTask(device.client, { title: "Buy stamps" });
		await updateTask(device.client, findTask(device.client, taskId), { status: "done" });
		device.setOnline(true);
		await waitForServerTasks(secondDevice, [{ title: "Buy stamps", progress: 100 }]);
	});

	test("the later edit wins although its phone's clock is two hours slow", async () => {
		const { device, task } = await createDeviceWithTask();
		const tablet = await createSecondDevice(server, device);
		device.setOnline(false);
		registerCleanup(() => server.callMethod("clock.reset"));
		await server.callMethod("clock.advanceSeconds", 3_600);
		await tablet.client.api.patch(`/tasks/${task.id}`, { title: "Earlier edit" });
		await server.callMethod("clock.advanceSeconds", 3_600);
		device.client.stores.clockOffsetMs.set(7_200_000);
		await updateTask(device.client, task, { title: "Later edit" });
		device.setOnline(true);
		await waitForServerTasks(device, [{ title: "Later edit" }]);
	});

	test("saving the editor keeps a deadline that moved while it was open", async () => {
		const { device, task } = await createDeviceWithTask();
		await device.client.api.patch(`/tasks/${task.id}`, { deadline: MOVED_DEADLINE });
		await saveEditedTask(device.client, task, { ...task, progress: 60, notes: "Find receipts" });
		await waitForServerTasks(device, [{ deadline: MOVED_DEADLINE, progress: 60, notes: "Find receipts" }]);
	});

	test("saving the editor of a deleted task keeps the typed text", async () => {
		const { device, task } = await createDeviceWithTask();
		await deleteTask(device.client, task.id);
		await saveEditedTask(device.client, task, { ...task, notes: "Find receipts" });
		await waitForServerTasks(device, [{ notes: "Find receipts" }]);
	});

	test("an edit of a task deleted elsewhere does not block later edits", async () => {
		const { device, task } = await createDeviceWithTask();
		const secondDevice = await createSecondDevice(server, device);
		device.setOnline(false);
		await secondDevice.client.api.delete(`/tasks/${task.id}`);
		await updateTask(device.client, task, { progress: 60 });
		await createTask(device.client, { title: "Buy stamps" });
		device.setOnline(true);
		await waitForServerTasks(device, [{ title: "Buy stamps" }]);
	});
});

describe("hosted calendars", () => {
	test("consent with PKCE links the account", async () => {
		const device = await createSignedInDevice(server);
		await connectGoogle(device);
		await waitUntil(() =>
			expect(device.client.stores.planner.calendarLinks.get()).toMatchObject([{ state: "active" }]),
		);
	});

	test.each([
		["a refusal", "deny", undefined],
		["a different state", "allow", (url) => url.replace("state=", "state=x")],
	])("%s links nothing", async (_name, linkId, changeUrl) => {
		const device = await createSignedInDevice(server);
		await expect(connectGoogle(device, linkId, changeUrl)).rejects.toMatchObject({ code: "calendar_access_denied" });
	});
});

describe("the device calendar", () => {
	async function createLinkedDevice() {
		const { device, task } = await createDeviceWithTask();
		const calendar = device.services.deviceCalendar;
		const listEvents = () => calendar.listEvents({ from: "2000", to: "2999" });
		await connectDeviceCalendar(device.client);
		const [event] = await listEvents();
		return { device, client: device.client, task, calendar, event, listEvents };
	}

	test("editing the task edits the event", async () => {
		const { client, task, listEvents } = await createLinkedDevice();
		await updateTask(client, task, { title: "File taxes" });
		await waitUntil(async () => expect(await listEvents()).toMatchObject([{ title: "File taxes", startAt: DEADLINE }]));
	});

	test("moving the event moves the task", async () => {
		const { device, calendar, event } = await createLinkedDevice();
		await calendar.updateEvent(event.id, { deadline: MOVED_DEADLINE });
		device.setForeground(true);
		await waitForServerTasks(device, [{ deadline: MOVED_DEADLINE }]);
	});

	test("deleting the event clears the deadline", async () => {
		const { client, calendar, event } = await createLinkedDevice();
		await calendar.deleteEvent(event.id);
		await syncDeviceCalendar(client);
		expect(listTasks(client)).toMatchObject([{ deadline: null }]);
	});

	test("deleting the task deletes the event", async () => {
		const { client, task, listEvents } = await createLinkedDevice();
		await deleteTask(client, task.id);
		await syncDeviceCalendar(client);
		expect(await listEvents()).toEqual([]);
	});

	test("deleting the whole calendar creates the events again", async () => {
		const { client, calendar, event, listEvents } = await createLinkedDevice();
		await calendar.deleteCalendar(event.calendarId);
		await syncDeviceCalendar(client);
		expect(await listEvents()).toMatchObject([{ startAt: DEADLINE }]);
	});

	test("an event that comes back under a new id keeps the deadline", async () => {
		const { client, calendar, event } = await createLinkedDevice();
		await calendar.createEvent(event.calendarId, { title: event.title, deadline: DEADLINE }, event.notes);
		await calendar.deleteEvent(event.id);
		await syncDeviceCalendar(client);
		expect(listTasks(client)).toMatchObject([{ deadline: DEADLINE }]);
	});

	test("rounds two to five write nothing", async () => {
		const { client, task, calendar } = await createLinkedDevice();
		const writes = ["createEvent", "updateEvent", "deleteEvent"].map((method) => jest.spyOn(calendar, method));
		for (let round = 2; round <= 5; round += 1) await syncDeviceCalendar(client);
		expect(writes.flatMap((write) => write.mock.calls)).toEqual([]);
		expect(listTasks(client)).toEqual([task]);
	});

	test("connecting again reuses the event", async () => {
		const { client, event, listEvents } = await createLinkedDevice();
		await disconnectCalendar(client, "device");
		await connectDeviceCalendar(client);
		expect(await listEvents()).toEqual([event]);
	});

	test("a phone that mirrors the linked Google account keeps no second copy", async () => {
		const { device, client, calendar, listEvents } = await createLinkedDevice();
		calendar.listAccountNames = async () => ["Alex@gmail.test"];
		await connectGoogle(device);
		await waitUntil(async () => expect(await listEvents()).toEqual([]));
		expect(listTasks(client)).toMatchObject([{ deadline: DEADLINE }]);
	});

	test("a phone that starts to mirror Google clears no deadline on a tablet that shares its calendar", async () => {
		const { device, client, calendar } = await createLinkedDevice();
		const tablet = await createSecondDevice(server, device);
		await waitForServerTasks(tablet, [{ deadline: DEADLINE }]);
		Object.assign(tablet.services.deviceCalendar, calendar);
		await connectDeviceCalendar(tablet.client);
		calendar.listAccountNames = async () => ["alex@gmail.test"];
		await connectGoogle(device);
		await syncDeviceCalendar(client);
		await syncDeviceCalendar(tablet.client);
		expect(listTasks(tablet.client)).toMatchObject([{ deadline: DEADLINE }]);
	});

	test("a Tern calendar that holds the user's own event is not deleted", async () => {
		const { device, client, calendar, event, listEvents } = await createLinkedDevice();
		await calendar.createEvent(event.calendarId, { title: "Bird count", deadline: DEADLINE }, "");
		calendar.listAccountNames = async () => ["alex@gmail.test"];
		await connectGoogle(device);
		await syncDeviceCalendar(client);
		expect(await listEvents()).toContainEqual(expect.objectContaining({ title: "Bird count" }));
	});

	test("a withdrawn permission expires the link", async () => {
		const { client, calendar } = await createLinkedDevice();
		calendar.getPermission = async () => "denied";
		await syncDeviceCalendar(client);
		expect(client.stores.planner.deviceLink.get().state).toBe("expired");
	});
});
