import { markConversationRead, openDirectConversation, updateMembership } from "@/src/actions/conversations";
import { subscribeToMessageAlerts } from "@/src/actions/message-alerts";
import { listenForDismissals, promptForNotifications, updateNotificationSettings } from "@/src/actions/notifications";
import { setUserBlocked } from "@/src/actions/safety";
import { signOut } from "@/src/actions/session";
import { sendRequest } from "@/src/api/socket";
import { registerCleanup } from "../support/cleanup";
import { createGroupChat } from "../support/groups";
import { createDirectChat, createSecondDevice, createSignedInDevice, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** Ben has one unread message, and its notification. */
async function createNotifiedDevice() {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const { push } = ben.services;
	await promptForNotifications(ben.client);
	const [message] = await sendTexts(ana, conversationId, ["Hello"]);
	await push.receivePush({
		alert: { title: "Ana", body: "Hello" },
		data: { route: `/chat/${conversationId}`, tag: message.id, conversationId, sequence: message.sequence },
	});
	await waitUntil(() => expect(push.badgeCount).toBe(1));
	expect(push.notifications).toHaveLength(1);
	return { ben, push, conversationId, message };
}

test("reading on another device clears the notification and the badge", async () => {
	const { ben, push, conversationId } = await createNotifiedDevice();
	markConversationRead((await createSecondDevice(server, ben)).client, conversationId);
	await waitUntil(() => expect(push).toMatchObject({ notifications: [], badgeCount: 0 }));
});

test("a dismissal from the server removes its notification", async () => {
	const { push, message } = await createNotifiedDevice();
	registerCleanup(listenForDismissals(push));
	await push.receivePush({ data: { type: "dismiss", tag: message.id } });
	expect(push.notifications).toEqual([]);
});

test("signing out offline unregisters the device and clears its notifications", async () => {
	const { ben, push } = await createNotifiedDevice();
	const unregisterDevice = jest.spyOn(push, "unregisterDevice");
	ben.setOnline(false);
	await signOut(ben.client);
	expect(unregisterDevice).toHaveBeenCalled();
	expect(push).toMatchObject({ notifications: [], badgeCount: 0 });
});

test("turning the badge off clears it", async () => {
	const { ben, push } = await createNotifiedDevice();
	await updateNotificationSettings(ben.client, () => ({ showBadge: false }));
	await waitUntil(() => expect(push.badgeCount).toBe(0));
});

test("a setting that the server did not receive stays unchanged", async () => {
	const device = await createSignedInDevice(server);
	device.setOnline(false);
	await expect(updateNotificationSettings(device.client, () => ({ showPreviews: false }))).rejects.toThrow();
	expect(device.client.stores.notificationSettings.get().showPreviews).toBe(true);
});

describe("an alert inside the app", () => {
	/** Resolves to the bodies that Ben is alerted to in "Book club" while `sendMessages` runs. */
	async function listAlerts(sendMessages) {
		const chat = await createGroupChat(server);
		const bodies = [];
		registerCleanup(subscribeToMessageAlerts(chat.ben.client, ({ body }) => bodies.push(body)));
		await sendMessages(chat);
		// Alerts keep their order, so none is outstanding after that of a later message.
		const cleo = await createSignedInDevice(server, "Cleo");
		await sendTexts(cleo, await openDirectConversation(cleo.client, chat.ben.client.userId), ["last"]);
		await waitUntil(() => expect(bodies).toContain("last"));
		return bodies.slice(0, -1);
	}

	test("comes once for a message that its sender retried", async () => {
		const bodies = await listAlerts(async ({ ana, conversationId }) => {
			const [{ clientId }] = await sendTexts(ana, conversationId, ["Hello"]);
			await sendRequest(ana.client.socket, "message:send", { conversationId, clientId, kind: "text", body: "Hello" });
		});
		expect(bodies).toEqual(["Hello"]);
	});

	test("comes only for a mention in a muted group", async () => {
		const bodies = await listAlerts(async ({ ana, ben, conversationId }) => {
			await updateMembership(ben.client, conversationId, { muted: true });
			await sendTexts(ana, conversationId, ["Hello", `Ready, @${ben.client.stores.currentUser.get().username}?`]);
		});
		expect(bodies).toEqual([expect.stringContaining("Ready")]);
	});

	test.each([
		[
			"groups are turned off",
			({ ben }) => updateNotificationSettings(ben.client, () => ({ mutedCategories: ["group"] })),
		],
		["the sender is blocked", ({ ana, ben }) => setUserBlocked(ben.client, ana.client.userId, true)],
	])("does not come when %s", async (_name, changeSetting) => {
		const bodies = await listAlerts(async (chat) => {
			await changeSetting(chat);
			await sendTexts(chat.ana, chat.conversationId, ["Hello"]);
		});
		expect(bodies).toEqual([]);
	});
});
