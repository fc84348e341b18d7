import { act, screen } from "@testing-library/react-native";
import { openDirectConversation, updateConversation } from "@/src/actions/conversations";
import { updateNotificationSettings } from "@/src/actions/notifications";
import { pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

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

describe("the banner for a message in another chat", () => {
	/** Ana writes to Ben while he is in Settings. */
	async function showBanner(changeSettings = async (_chat) => {}) {
		const chat = await createDirectChat(server);
		const { ana, ben, conversationId } = chat;
		await changeSettings(chat);
		await renderApp(ben, "/settings/notifications");
		await screen.findByText("Notify me about");
		await waitUntil(() => expect(ben.client.socket.connected).toBe(true));
		await sendTexts(ana, conversationId, ["Room 412"]);
		return { ...chat, banner: await screen.findByLabelText(/^New message/) };
	}

	test("opens that chat", async () => {
		await showBanner();
		await pressButton("New message, Ana, Room 412");
		expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
	});

	test("has no text for a disappearing message", async () => {
		const { banner } = await showBanner(({ ana, conversationId }) =>
			updateConversation(ana.client, conversationId, { disappearSeconds: 86_400 }),
		);
		expect(banner).toHaveAccessibleName("New message, Ana, Disappearing message");
	});

	test("has no name or text with previews off", async () => {
		const { banner } = await showBanner(({ ben }) =>
			updateNotificationSettings(ben.client, () => ({ showPreviews: false })),
		);
		expect(banner).toHaveTextContent("TernNew message");
	});

	test.each([
		["the app locks", ({ ben }) => ben.client.stores.appLock.status.set("locked")],
		["a call starts", ({ ben }) => ben.client.stores.mediaRoom.isAudioReserved.set(true)],
	])("goes when %s", async (_name, changeState) => {
		const chat = await showBanner();
		act(() => changeState(chat));
		expect(screen.queryByText("Room 412")).toBeNull();
	});
});
