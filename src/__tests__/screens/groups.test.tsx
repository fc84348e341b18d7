import { act, screen } from "@testing-library/react-native";
import { Mutex } from "async-mutex";
import { updateConversation } from "@/src/actions/conversations";
import { removeMember } from "@/src/actions/groups";
import { sendTextMessage } from "@/src/actions/messages";
import { createGroupChat } from "../support/groups";
import { pressButton, renderApp } from "../support/render-app";
import { createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

it("gives a channel's subscriber a notice and no composer", async () => {
	const { ben, conversationId } = await createGroupChat(server, "channel");
	await renderApp(ben, `/chat/${conversationId}`);
	expect(await screen.findByText("Only admins can post in this channel.")).toBeOnTheScreen();
	expect(screen.queryByLabelText("Message")).toBeNull();
});

it("shows a title with markup as text in a system message", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await updateConversation(ana.client, conversationId, { title: "<b>{{actor}}</b> $t(common.back) $&" });
	await renderApp(ben, `/chat/${conversationId}`);
	expect(await screen.findByText("Ana changed the name to <b>{{actor}}</b> $t(common.back) $&")).toBeOnTheScreen();
});

it("lets a removed member delete a message that they queued offline", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	ben.setOnline(false);
	await sendTextMessage(ben.client, conversationId, "Rehearsal at 7");
	await removeMember(ana.client, conversationId, ben.client.userId);
	await renderApp(ben);
	ben.setOnline(true);
	await pressButton(/1 message wasn't sent/);
	await pressButton("Delete");
	expect(ben.client.stores.outbox.getAll()).toEqual([]);
});

it("stays on the chat list when the user goes back while a chat is being created", async () => {
	const [ana, ben] = [await createSignedInDevice(server, "Ana"), await createSignedInDevice(server, "Ben")];
	await renderApp(ana, `/invite/${ben.client.stores.currentUser.get().username}`);
	await screen.findByText("Start chatting");
	const requestGate = new Mutex();
	const releaseRequest = await requestGate.acquire();
	ana.client.syncQueue.enqueueTask(() => requestGate.waitForUnlock());
	await pressButton("Start chatting");
	await pressButton("Back");
	await act(async () => {
		releaseRequest();
		await ana.client.syncQueue.runTask(() => {});
	});
	expect(ana.route).toBe("(main)/(tabs)");
});
