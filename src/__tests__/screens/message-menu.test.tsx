import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { sendTextMessage } from "@/src/actions/messages";
import { setUserBlocked } from "@/src/actions/safety";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSecondDevice, sendTexts, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const server = setUpServer();

/** Ana's open chat, with her own message "Train at 6". */
async function renderChat() {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await sendTextMessage(ana.client, conversationId, "Train at 6");
	await waitForCachedBodies(ana, conversationId, ["Train at 6"]);
	await renderApp(ana, `/chat/${conversationId}`);
	await screen.findByText("Train at 6");
	await waitUntil(() => expect(ana.client.socket.connected).toBe(true));
	return { ana, ben };
}

async function chooseMenuAction(label) {
	fireEvent(screen.getByText("Train at 6"), "accessibilityAction", { nativeEvent: { actionName: "longpress" } });
	await pressButton(label);
}

async function editOffline({ ana }, body) {
	ana.setOnline(false);
	await chooseMenuAction("Edit");
	await fillField("Message", body);
	await pressButton("Save");
	await waitFor(() => expect(screen.queryByLabelText("Cancel editing")).toBeNull());
	await screen.findByText(body);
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

	it("shows an offline edit at once, with a clock", async () => {
		await editOffline(await renderChat(), "Train at 7");
		expect(screen.getByLabelText("Waiting to send")).toBeOnTheScreen();
	});

	it("rolls back an offline edit that the server refuses into the composer, and says so", async () => {
		const { ana, ben } = await renderChat();
		await editOffline({ ana }, "Train at 7");
		await setUserBlocked(ben.client, ana.client.userId, true);
		ana.setOnline(true);
		await screen.findByText("Your edit wasn't saved, so it's now a draft. You can't contact this person.");
		expect(await screen.findByText("Train at 6")).toBeOnTheScreen();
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
