import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { sendTextMessage } from "@/src/actions/messages";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSecondDevice, sendTexts, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const server = setUpServer();

/** Ana's open chat, with her own message "Train at 6". */
async function renderChat() {
	const { ana, conversationId } = await createDirectChat(server);
	await sendTextMessage(ana.client, conversationId, "Train at 6");
	await waitForCachedBodies(ana, conversationId, ["Train at 6"]);
	await renderApp(ana, `/chat/${conversationId}`);
	await screen.findByText("Train at 6");
	await waitUntil(() => expect(ana.client.socket.connected).toBe(true));
	return ana;
}

async function chooseMenuAction(label) {
	fireEvent(screen.getByText("Train at 6"), "accessibilityAction", { nativeEvent: { actionName: "longpress" } });
	await pressButton(label);
}

describe("message menu", () => {
	it("copies the text", async () => {
		await renderChat();
		await chooseMenuAction("Copy");
		expect(Clipboard.setStringAsync).toHaveBeenCalledWith("Train at 6");
	});

	it("restores the draft after an edit", async () => {
		await renderChat();
		await fillField("Message", "Half a thought");
		await chooseMenuAction("Edit");
		await fillField("Message", "Train at 7");
		await pressButton("Save");
		await waitFor(() => expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought"));
	});

	it("keeps an edit that fails offline", async () => {
		const ana = await renderChat();
		await chooseMenuAction("Edit");
		await fillField("Message", "Train at 7");
		ana.setOnline(false);
		await pressButton("Save");
		await screen.findByText(/Can't reach Tern/);
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("Train at 7");
	});
});

describe("a link to an uncached message", () => {
	it("opens the chat at that message", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const [oldMessage] = await sendTexts(ana, conversationId, ["Gate code", ...Array(199).fill("Filler")]);
		const tablet = await createSecondDevice(server, ana);
		await waitForCachedBodies(tablet, conversationId, Array(50).fill("Filler"));
		await renderApp(tablet, `/chat/${conversationId}?messageId=${oldMessage.id}`);
		expect(await screen.findByText("Gate code")).toBeOnTheScreen();
	});
});
