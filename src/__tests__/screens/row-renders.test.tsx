import { screen } from "@testing-library/react-native";
import { openDirectConversation } from "@/src/actions/conversations";
import { fillField, renderApp } from "../support/render-app";
import { chatRowSpy, listRenderedBodies, listRenderedTitles, messageRowSpy } from "../support/row-renders";
import { createDirectChat, createSignedInDevice, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

function waitUntilRead({ ana, conversationId }, sequence) {
	return waitUntil(() => expect(ana.client.stores.conversations.get(conversationId).lastReadSequence).toBe(sequence));
}

async function openChatWithHistory() {
	const chat = await createDirectChat(server);
	await sendTexts(chat.ben, chat.conversationId, ["one", "two", "three", "four", "five"]);
	await renderApp(chat.ana, `/chat/${chat.conversationId}`);
	await screen.findByText(/^five/);
	await waitUntilRead(chat, 5);
	messageRowSpy.mockClear();
	return chat;
}

describe("row renders", () => {
	it("renders only the new message row for an incoming message", async () => {
		const chat = await openChatWithHistory();
		await sendTexts(chat.ben, chat.conversationId, ["six"]);
		await waitUntilRead(chat, 6);
		await screen.findByText(/^six/);
		expect(listRenderedBodies()).toEqual(["six"]);
	});

	it("renders no message row for a keystroke", async () => {
		await openChatWithHistory();
		await fillField("Message", "a");
		await screen.findByDisplayValue("a");
		expect(listRenderedBodies()).toEqual([]);
	});

	it("renders no other conversation's row for an incoming message", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const cleo = await createSignedInDevice(server, "Cleo");
		await openDirectConversation(ana.client, cleo.client.userId);
		await renderApp(ana);
		await screen.findByText("Cleo");
		await sendTexts(ben, conversationId, ["one"]);
		await screen.findByText("one");
		chatRowSpy.mockClear();
		await sendTexts(ben, conversationId, ["two"]);
		await screen.findByText("two");
		expect(listRenderedTitles()).toContain("Ben");
		expect(listRenderedTitles()).not.toContain("Cleo");
	});
});
