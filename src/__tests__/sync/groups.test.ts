import { updateAccount } from "@/src/actions/account";
import { loadContactList, requestContactsAccess } from "@/src/actions/contacts";
import { leaveConversation, markConversationRead } from "@/src/actions/conversations";
import { addMembers, createGroup, removeMember } from "@/src/actions/groups";
import { sendTextMessage } from "@/src/actions/messages";
import { sendRequest } from "@/src/api/socket";
import { createGroupChat } from "../support/groups";
import {
	createSecondDevice,
	createSignedInDevice,
	relaunchApp,
	sendTexts,
	waitForCachedBodies,
} from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

function getUser({ client }) {
	return client.stores.currentUser.get();
}

function waitForProfileName({ client }, userId, displayName) {
	return waitUntil(() => expect(client.stores.profiles.get(userId)).toMatchObject({ displayName }));
}

describe("profiles", () => {
	it("of someone who left are available offline after a relaunch", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await leaveConversation(ben.client, conversationId);
		const tablet = await createSecondDevice(server, ana);
		await waitForProfileName(tablet, ben.client.userId, "Ben");
		await tablet.client.stores.persister.saveAllStores();
		tablet.setOnline(false);
		await relaunchApp(tablet);
		expect(tablet.client.stores.profiles.get(ben.client.userId).displayName).toBe("Ben");
	});

	it.each([true, false])("follow a new name that is set while isOnline=%s", async (isOnline) => {
		const { ana, ben } = await createGroupChat(server);
		await waitForProfileName(ben, ana.client.userId, "Ana");
		if (!isOnline) ben.setOnline(false);
		await updateAccount(ana.client, { displayName: "Ana Ruiz" });
		if (!isOnline) ben.setOnline(true);
		await waitForProfileName(ben, ana.client.userId, "Ana Ruiz");
	});
});

describe("the mention mark", () => {
	async function createChatWithMention() {
		const { ana, ben, conversationId } = await createGroupChat(server);
		const [message] = await sendTexts(ana, conversationId, [`Ready, @${getUser(ben).username}?`]);
		const hasMark = () => ben.client.stores.conversations.get(conversationId).hasUnreadMention;
		await waitUntil(() => expect(hasMark()).toBe(true));
		return { ana, ben, conversationId, message, hasMark };
	}

	it("is cleared by reading the chat", async () => {
		const { ben, conversationId, hasMark } = await createChatWithMention();
		markConversationRead(ben.client, conversationId);
		expect(hasMark()).toBe(false);
	});

	it("is cleared when an edit removes the mention", async () => {
		const { ana, message, hasMark } = await createChatWithMention();
		await sendRequest(ana.client.socket, "message:edit", { messageId: message.id, body: "Ready?" });
		await waitUntil(() => expect(hasMark()).toBe(false));
	});
});

it("a member who is removed and added again while offline loses the earlier messages", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await sendTexts(ana, conversationId, ["Before"]);
	await waitForCachedBodies(ben, conversationId, [null, "Before"]);
	ben.setOnline(false);
	await removeMember(ana.client, conversationId, ben.client.userId);
	await addMembers(ana.client, conversationId, [getUser(ben)]);
	await sendTexts(ana, conversationId, ["After"]);
	ben.setOnline(true);
	await waitForCachedBodies(ben, conversationId, [null, "After"]);
});

it("createGroup leaves out, and returns, the users who cannot be added", async () => {
	const { ana, ben } = await createGroupChat(server);
	const cleo = await createSignedInDevice(server, "Cleo");
	await updateAccount(ben.client, { groupAddPolicy: "nobody" });
	const { result, refusedUsers } = await createGroup(ana.client, { type: "group", title: "Choir" }, [
		getUser(ben),
		getUser(cleo),
	]);
	expect(refusedUsers).toMatchObject([{ displayName: "Ben" }]);
	expect(ana.client.stores.conversations.get(result).memberCount).toBe(2);
});

it("a member's first post gets its read receipts", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await sendTextMessage(ben.client, conversationId, "Chapter 3?");
	await waitUntil(() => expect(ana.client.stores.conversations.get(conversationId).unreadCount).toBe(1));
	markConversationRead(ana.client, conversationId);
	await waitUntil(() =>
		expect(ben.client.stores.conversations.get(conversationId).receipts).toMatchObject([{ readSequence: 2 }]),
	);
});

it("leaving a group erases the unsent question to Juno about it", async () => {
	const { ben, conversationId } = await createGroupChat(server);
	ben.client.stores.assistant.drafts.set(conversationId, "Is the gate code 4471?");
	await leaveConversation(ben.client, conversationId);
	await waitUntil(() => expect(ben.client.stores.assistant.drafts.getAll()).toEqual([]));
});

it("the user's own contact card is not offered an invitation", async () => {
	const { client, services } = await createSignedInDevice(server);
	const user = { ...client.stores.currentUser.get(), phoneE164: "+442079460958" };
	jest.spyOn(client.stores.currentUser, "get").mockReturnValue(user);
	services.contacts.listContacts = async () => [
		{ id: "1", name: "Me", phoneNumbers: ["020 7946 0958"] },
		{ id: "2", name: "Sam", phoneNumbers: ["020 7946 0188"] },
	];
	await requestContactsAccess(client);
	expect((await loadContactList(client)).unregisteredContacts).toMatchObject([{ name: "Sam" }]);
});
