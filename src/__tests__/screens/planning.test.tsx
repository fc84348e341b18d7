import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { updateAccount } from "@/src/actions/account";
import { deleteMessageForEveryone } from "@/src/actions/message-changes";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** Ana's open chat, with Ben's message "Bom dia". */
async function renderChat({ disappearSeconds = null } = {}) {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await updateAccount(ana.client, { assistantConsent: true });
	await ana.client.api.patch(`/conversations/${conversationId}`, { disappearSeconds });
	const [message] = await sendTexts(ben, conversationId, ["Bom dia"]);
	await waitUntil(() => expect(ana.client.stores.conversations.get(conversationId).unreadCount).toBe(1));
	await renderApp(ana, `/chat/${conversationId}`);
	await screen.findByText("Bom dia");
	return { ana, ben, message };
}

function openMessageMenu() {
	fireEvent(screen.getByText("Bom dia"), "accessibilityAction", { nativeEvent: { actionName: "longpress" } });
}

async function typeScheduledMessage(text) {
	await pressButton(/^Attach/);
	await pressButton("Send later");
	await fillField("Your message", text);
}

describe("a disappearing message", () => {
	it("cannot become a task or a reminder", async () => {
		await renderChat({ disappearSeconds: 86_400 });
		openMessageMenu();
		await screen.findByText("Translate");
		expect(screen.queryByText(/Add task|Remind me/)).toBeNull();
	});

	it("cannot become a proposal", async () => {
		await renderChat({ disappearSeconds: 86_400 });
		await pressButton("Catch me up");
		await screen.findByText("Insert in chat");
		expect((await server.callMethod("fakes.modelHost.listRequests")).at(-1).tools).toBeUndefined();
	});
});

describe("Catch me up", () => {
	it("says when the model read only some of the unread messages", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await updateAccount(ana.client, { assistantConsent: true });
		await sendTexts(ben, conversationId, Array(3).fill("語".repeat(2_000)));
		await waitUntil(() => expect(ana.client.stores.conversations.get(conversationId).unreadCount).toBe(3));
		await renderApp(ana, `/chat/${conversationId}`);
		await pressButton("Catch me up");
		expect(await screen.findByText(/^Juno read only the last 2 messages/)).toBeOnTheScreen();
	});
});

describe("a translation", () => {
	it("goes when its message is deleted", async () => {
		const { ben, message } = await renderChat();
		openMessageMenu();
		await pressButton("Translate");
		await screen.findByText(/good morning/);
		await deleteMessageForEveryone(ben.client, message.id);
		await waitFor(() => expect(screen.queryByText(/good morning/)).toBeNull());
	});
});

describe("the send later sheet", () => {
	it("keeps its text when the phone is offline", async () => {
		const { ana } = await renderChat();
		await typeScheduledMessage("Train at 6");
		ana.setOnline(false);
		await pressButton("Schedule");
		await screen.findByText(/Can't reach Tern/);
		expect(screen.getByLabelText("Your message")).toHaveDisplayValue("Train at 6");
	});

	it("asks before Android Back discards its text", async () => {
		await renderChat();
		await typeScheduledMessage("Train at 6");
		act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
		await screen.findByText("Discard your changes?");
	});
});
