import { markConversationRead } from "@/src/actions/conversations";
import { listenForDismissals, promptForNotifications, updateNotificationSettings } from "@/src/actions/notifications";
import { signOut } from "@/src/actions/session";
import { registerCleanup } from "../support/cleanup";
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
