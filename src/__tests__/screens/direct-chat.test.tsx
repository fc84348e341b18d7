import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { deleteAccount } from "@/src/actions/account-security";
import { markConversationRead } from "@/src/actions/conversations";
import { sendTextMessage } from "@/src/actions/messages";
import { addToOutbox } from "@/src/sync/outbox";
import { createId } from "@/src/utils/ids";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSecondDevice, PASSWORD, sendTexts, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();
const RIGHT_TO_LEFT = { writingDirection: "rtl" };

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

	it("offers to delete, not retry, a message whose content was refused", async () => {
		const { ana, conversationId } = await openChatAsAna();
		const { client } = ana;
		addToOutbox(client, { conversationId, clientId: createId(), kind: "text", body: " " });
		await pressButton(/Tap to delete/);
		expect(client.stores.outbox.getAll()).toEqual([]);
	});

	it("opens at the first unread message when more are unread than the device caches", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendTexts(ana, conversationId, ["Gate code", ...Array(299).fill("Filler")]);
		await renderApp(await createSecondDevice(server, ben));
		await pressButton(/^Ana, 300 unread messages/);
		await screen.findByText("300 unread messages");
		expect(screen.getByText("Gate code")).toBeOnTheScreen();
	});

	it("relabels the day when the app returns on the next one", async () => {
		const { ana, ben, conversationId } = await openChatAsAna();
		await sendTexts(ben, conversationId, ["Lunch?"]);
		await screen.findByText("Today");
		const nowSpy = jest.spyOn(Date, "now").mockReturnValue(new Date().setHours(36));
		ana.setForeground(true);
		expect(await screen.findByText("Yesterday").finally(() => nowSpy.mockRestore())).toBeOnTheScreen();
	});

	it("lays out Arabic right to left in the preview, bubble, quote and composer", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const [message] = await sendTexts(ben, conversationId, ["مرحبا Ana!"]);
		await renderApp(ana);
		expect(await screen.findByText("مرحبا Ana!")).toHaveStyle(RIGHT_TO_LEFT);
		await pressButton(/^Ben/);
		await fillField("Message", "أهلا");
		await sendTextMessage(ben.client, conversationId, "See you at 5!", message.id);
		await screen.findByText("See you at 5!");
		const elements = [...screen.getAllByText("مرحبا Ana!"), screen.getByLabelText("Message")];
		expect(elements.map(({ props }) => StyleSheet.flatten(props.style))).toMatchObject(Array(3).fill(RIGHT_TO_LEFT));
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

describe("a chat with more unread messages than fit on screen", () => {
	const MESSAGE_COUNT = 150;
	/** Rows are 10 points high, so 124 end within the offset and the list's height. Two of them are dividers. */
	const VIEWED_COUNT = 122;
	const SCROLL_EVENT = {
		nativeEvent: {
			contentOffset: { x: 0, y: 400 },
			contentSize: { width: 390, height: 1_520 },
			layoutMeasurement: { width: 390, height: 844 },
		},
	};

	function waitForConversation({ client }, conversationId, expectedFields) {
		return waitUntil(() => expect(client.stores.conversations.get(conversationId)).toMatchObject(expectedFields));
	}

	async function openUnreadChat({ isOnline = true } = {}) {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const bodies = Array(MESSAGE_COUNT).fill("Filler");
		await sendTexts(ana, conversationId, bodies);
		await waitForCachedBodies(ben, conversationId, bodies);
		await waitForConversation(ben, conversationId, { unreadCount: MESSAGE_COUNT });
		ben.setOnline(isOnline);
		await renderApp(ben, `/chat/${conversationId}`);
		// Until the first row has rendered, its height is an estimate.
		await screen.findByText("Today");
		// FlashList ignores scroll events for 100 ms after it corrects its offset.
		await waitFor(
			() => {
				fireEvent.scroll(screen.getAllByText("Filler")[0], SCROLL_EVENT);
				screen.getByLabelText(`Go to latest message, ${MESSAGE_COUNT - VIEWED_COUNT} unread messages`);
			},
			{ interval: 500 },
		);
		return { ana, ben, conversationId };
	}

	it("sends a receipt only for the messages on screen", async () => {
		const { ana, conversationId } = await openUnreadChat();
		await waitForConversation(ana, conversationId, { receipts: [{ readSequence: VIEWED_COUNT }] });
	});

	it("counts the rest as unread, also offline", async () => {
		const { ben, conversationId } = await openUnreadChat({ isOnline: false });
		expect(ben.client.stores.conversations.get(conversationId).unreadCount).toBe(MESSAGE_COUNT - VIEWED_COUNT);
	});

	it("is read after going to the latest message", async () => {
		const { ana, conversationId } = await openUnreadChat();
		await pressButton(/^Go to latest message/);
		await waitForConversation(ana, conversationId, { receipts: [{ readSequence: MESSAGE_COUNT }] });
	});

	it("is read after sending", async () => {
		const { ben, conversationId } = await openUnreadChat({ isOnline: false });
		await fillField("Message", "Catching up");
		await pressButton("Send");
		await waitForConversation(ben, conversationId, { unreadCount: 0 });
	});
});

describe("a chat whose unread message is from a deleted account", () => {
	async function renderChatList() {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendTexts(ana, conversationId, ["Lunch?"]);
		await waitForCachedBodies(ben, conversationId, ["Lunch?"]);
		await deleteAccount(ana.client, PASSWORD);
		await renderApp(ben);
		await screen.findByText("Deleted account");
	}

	it("adds nothing to the tab badge", async () => {
		await renderChatList();
		expect(await screen.findByRole("tab", { name: "Chats" })).toHaveAccessibleName("Chats");
	});

	it("opens without a composer", async () => {
		await renderChatList();
		await pressButton(/^Deleted account/);
		await screen.findByText("This account was deleted, so you can't reply.");
		expect(screen.queryByLabelText("Message")).toBeNull();
	});
});
