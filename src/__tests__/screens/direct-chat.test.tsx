import { screen } from "@testing-library/react-native";
import { markConversationRead } from "@/src/actions/conversations";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

async function openChatAsAna() {
	const chat = await createDirectChat(server);
	await renderApp(chat.ana, `/chat/${chat.conversationId}`);
	await screen.findByLabelText("Message");
	return chat;
}

describe("direct chat", () => {
	it("turns the tick to read when the other person opens the message", async () => {
		const { ben, conversationId } = await openChatAsAna();
		await fillField("Message", "Lunch?");
		await pressButton("Send");
		await screen.findByLabelText("Delivered");
		markConversationRead(ben.client, conversationId);
		expect(await screen.findByLabelText("Read")).toBeOnTheScreen();
	});

	it("shows a clock offline and delivers the message once online", async () => {
		const { ana, ben, conversationId } = await openChatAsAna();
		ana.setOnline(false);
		await fillField("Message", "hello");
		await pressButton("Send");
		expect(await screen.findByLabelText("Waiting to send")).toBeOnTheScreen();
		ana.setOnline(true);
		await waitForCachedBodies(ben, conversationId, ["hello"]);
	});

	it("does not call a chat deleted when it could not be looked up", async () => {
		const { ben, conversationId } = await createDirectChat(server);
		ben.setOnline(false);
		await renderApp(ben, `/chat/${conversationId}`);
		expect(await screen.findByText(/Can't reach Tern/)).toBeOnTheScreen();
	});

	it("keeps an oversized message in the composer and names the limit", async () => {
		await openChatAsAna();
		await fillField("Message", "x".repeat(16_005));
		expect(screen.getByText("A message can have 16,000 characters. Remove 5 to send it.")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
	});
});
