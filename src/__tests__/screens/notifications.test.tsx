import { screen } from "@testing-library/react-native";
import { openDirectConversation } from "@/src/actions/conversations";
import { pressButton, renderApp } from "../support/render-app";
import { createSignedInDevice, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

test("the tap that launches the app opens a chat that is new to the device", async () => {
	const ana = await createSignedInDevice(server, "Ana");
	const ben = await createSignedInDevice(server, "Ben");
	await ben.client.stores.persister.saveAllStores();
	await ben.client.stop();
	const conversationId = await openDirectConversation(ana.client, ben.client.userId);
	await sendTexts(ana, conversationId, ["Train at 6"]);

	ben.services.push.tapNotification({ data: { route: `/chat/${conversationId}`, tag: "1", conversationId } });
	await renderApp(ben);

	expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("a denied permission offers the phone's settings", async () => {
	const device = await createSignedInDevice(server);
	jest.spyOn(device.services.push, "getPermission").mockResolvedValue("denied");
	const openSettings = jest.spyOn(device.services.system, "openSettings");
	await renderApp(device, "/settings/notifications");
	await pressButton("Open Settings");
	expect(openSettings).toHaveBeenCalled();
});
