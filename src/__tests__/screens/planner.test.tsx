import { screen } from "@testing-library/react-native";
import { createTask, listTasks } from "@/src/actions/tasks";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

async function renderPlanner() {
	const device = await createSignedInDevice(server);
	await createTask(device.client, { title: "Renew passport", deadline: "2020-01-01T09:00:00Z", progress: 80 });
	await createTask(device.client, { title: "Buy a gift", notes: "For Inês" });
	await renderApp(device, "/planner");
	return device;
}

function waitForTaskTitles(expectedTitles) {
	return waitUntil(() =>
		expect(screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel)).toEqual(expectedTitles),
	);
}

test("the overdue filter shows only overdue tasks", async () => {
	await renderPlanner();
	await pressButton(/Overdue/, "radio");
	await waitForTaskTitles(["Renew passport"]);
});

test("search matches notes, whatever the case and accents", async () => {
	await renderPlanner();
	await pressButton("Search tasks");
	await fillField("Search tasks", " INES ");
	await waitForTaskTitles(["Buy a gift"]);
});

test("marking a task done in the editor sets its progress to 100", async () => {
	const device = await renderPlanner();
	await pressButton(/Renew passport/);
	await pressButton("Done", "switch");
	await pressButton("Save");
	await waitUntil(() =>
		expect(listTasks(device.client)).toContainEqual(expect.objectContaining({ status: "done", progress: 100 })),
	);
});

test("a task without a title is not saved", async () => {
	await renderApp(await createSignedInDevice(server), "/task/new");
	await pressButton("Save");
	expect(await screen.findByText("Enter a title of up to 200 characters.")).toBeOnTheScreen();
});

test("a denied calendar permission offers Open Settings", async () => {
	const device = await createSignedInDevice(server);
	device.services.deviceCalendar.requestPermission = async () => "denied";
	await renderApp(device, "/settings/calendars");
	await pressButton("Connect Phone calendar");
	expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});
