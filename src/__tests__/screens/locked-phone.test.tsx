import { screen } from "@testing-library/react-native";
import { setAppLockEnabled } from "@/src/actions/app-lock";
import { createInstantMeeting } from "@/src/actions/meetings";
import { listOpenTracks } from "../support/calls";
import { pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice, sendTexts, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

it("a chat behind app lock stays unread until it is unlocked", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const getUnreadCount = () => ben.client.stores.conversations.get(conversationId).unreadCount;
	await sendTexts(ana, conversationId, ["Gate code 4471"]);
	await waitForCachedBodies(ben, conversationId, ["Gate code 4471"]);
	await setAppLockEnabled(ben.client, true);
	jest.spyOn(ben.services.appLock, "authenticateUser").mockResolvedValueOnce("cancelled");
	await renderApp(ben, `/chat/${conversationId}`);
	await screen.findByText("1 unread message", { includeHiddenElements: true });
	expect(getUnreadCount()).toBe(1);
	await pressButton("Unlock");
	await waitUntil(() => expect(getUnreadCount()).toBe(0));
});

it("a meeting link opens no camera behind app lock", async () => {
	const device = await createSignedInDevice(server);
	const { linkCode, title } = await createInstantMeeting(device.client);
	await setAppLockEnabled(device.client, true);
	jest.spyOn(device.services.appLock, "authenticateUser").mockResolvedValue("cancelled");
	await renderApp(device, `/meet/${linkCode}`);
	await screen.findByRole("button", { name: "Unlock" });
	await screen.findByText(title, { includeHiddenElements: true });
	expect(screen.queryByText("Camera", { includeHiddenElements: true })).toBeNull();
	expect(listOpenTracks(device)).toEqual([]);
});

it("a launch with a locked keychain recovers when the user opens the app", async () => {
	const device = await createSignedInDevice(server);
	jest.spyOn(console, "error").mockImplementation(() => {});
	const lockedGetItem = jest.spyOn(device.services.secureStorage, "getItem").mockRejectedValue(new Error("locked"));
	await renderApp(device);
	await screen.findByRole("button", { name: "Try again" });
	lockedGetItem.mockRestore();
	device.setForeground(true);
	expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
});
