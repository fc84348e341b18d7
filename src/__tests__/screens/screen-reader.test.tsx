import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { sendTextMessage } from "@/src/actions/messages";
import { pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

describe("with a screen reader", () => {
	it("opens a message's link through an action of the bubble", async () => {
		const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
		const { ana, conversationId } = await createDirectChat(server);
		await sendTextMessage(ana.client, conversationId, "Tickets at example.com/ferry");
		await renderApp(ana, `/chat/${conversationId}`);
		fireEvent(await screen.findByText("example.com/ferry"), "accessibilityAction", {
			nativeEvent: { actionName: "https://example.com/ferry" },
		});
		expect(openUrl).toHaveBeenCalledWith("https://example.com/ferry");
	});

	it("opens a mentioned user's chat through an action of the bubble", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const cleo = await createSignedInDevice(server, "Cleo");
		const mention = `@${cleo.client.stores.currentUser.get().username}`;
		await sendTextMessage(ana.client, conversationId, `Ask ${mention}`);
		await renderApp(ana, `/chat/${conversationId}`);
		fireEvent(await screen.findByText(mention), "accessibilityAction", { nativeEvent: { actionName: mention } });
		expect(await screen.findByRole("heading", { name: "Cleo" })).toBeOnTheScreen();
	});

	it("announces a field's error", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await renderApp(ana, `/chat/${conversationId}/new-poll`);
		await pressButton("Send poll");
		await screen.findByText("Enter a question.");
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a question.");
	});
});
