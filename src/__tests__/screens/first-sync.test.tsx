import { ApiError } from "@tern/protocol/errors";
import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../support/render-app";
import { createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** Launches a device that lost its connection straight after signing in. */
async function launchUnsynced(location) {
	const device = await createSignedInDevice(server);
	const { hasLoadedChatList, planner } = device.client.stores;
	await waitUntil(() => expect(planner.lastSeenId.get()).not.toBeNull());
	device.setOnline(false);
	hasLoadedChatList.set(false);
	planner.lastSeenId.set(null);
	await renderApp(device, location);
	return device;
}

describe.each([
	["the chat list", "/", "No chats yet"],
	["the task list", "/planner", "Add a task"],
])("%s before its first sync", (_name, location, expectedText) => {
	it("says that the server is unreachable", async () => {
		await launchUnsynced(location);
		expect(await screen.findByText(/^Can't reach Tern/)).toBeOnTheScreen();
	});

	it("loads on a retry after a server error", async () => {
		const device = await launchUnsynced(location);
		await waitUntil(() => expect(device.client?.stores.connectionStatus.get()).toBe("offline"));
		const failingGet = jest.spyOn(device.client.api, "get").mockRejectedValue(new ApiError("internal_error", "test"));
		device.setOnline(true);
		await screen.findByText(/^Something went wrong on our side/);
		await pressButton("Try again");
		failingGet.mockRestore();
		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});
});
