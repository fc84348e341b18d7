import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { updateAccount } from "@/src/actions/account";
import { askQuestion } from "@/src/actions/assistant-replies";
import { createThread } from "@/src/actions/assistant-threads";
import { createId } from "@/src/utils/ids";
import { askWithLostResponse, createConsentingDevice, enqueueModelResponse, findPrompt } from "../support/assistant";
import { fillField, pressButton, renderApp } from "../support/render-app";
import {
	createDirectChat,
	createSignedInDevice,
	relaunchApp,
	sendTexts,
	waitForCachedBodies,
} from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer({ MODEL_STALL_TIMEOUT_MS: "3000" });

async function askInNewTopic(device, question) {
	await renderApp(device, `/juno/${createId()}`);
	await fillField("Ask Juno anything", question);
	await pressButton("Send");
}

describe("a Juno topic", () => {
	it.each(["stall", "error_frame", "empty"])("shows retry, the question and the full quota after %s", async (fault) => {
		await enqueueModelResponse(server, { fault });
		await askInNewTopic(await createConsentingDevice(server), "Is it going to rain?\nI have no coat.");
		expect(await screen.findByText(/Juno couldn't answer/)).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
		expect(screen.getByText("Is it going to rain?\nI have no coat.", { normalizer: (text) => text })).toBeOnTheScreen();
		expect(await screen.findByText("20 of 20 left today")).toBeOnTheScreen();
	});

	it("announces a finished reply to screen readers, without its Markdown", async () => {
		await enqueueModelResponse(server, { text: "Bring a **coat**" });
		await askInNewTopic(await createConsentingDevice(server), "Is it going to rain?");
		await waitUntil(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Bring a coat"));
	});

	it("shows the reply to a first question that failed in another new topic", async () => {
		const device = await createConsentingDevice(server);
		await askWithLostResponse(device, createId(), "Will it snow?");
		await enqueueModelResponse(server, { text: "Bring boots" });
		await askInNewTopic(device, "Will it snow?");
		expect(await screen.findByText("Bring boots")).toBeOnTheScreen();
	});

	it("keeps the question unsent when consent is declined", async () => {
		const device = await createSignedInDevice(server);
		await askInNewTopic(device, "Hello");
		await pressButton("Not now");
		expect(await screen.findByDisplayValue("Hello")).toBeOnTheScreen();
		expect((await device.client.api.get("/assistant/threads")).data).toEqual({ threads: [] });
	});

	it("can be read after an offline launch", async () => {
		const device = await createConsentingDevice(server);
		const threadId = createId();
		await enqueueModelResponse(server, { text: "Bring a coat" });
		await askQuestion(device.client, threadId, "Is it going to rain?");
		await waitUntil(() => expect(device.client.stores.assistant.history.messages.get(threadId)).toHaveLength(2));
		await device.client.stores.persister.saveAllStores();
		device.setOnline(false);
		await relaunchApp(device);
		await renderApp(device, `/juno/${threadId}`);
		expect(await screen.findByText("Bring a coat")).toBeOnTheScreen();
	});

	it("offers Open Settings when the microphone is denied", async () => {
		const device = await createConsentingDevice(server);
		device.services.speechRecognition.requestPermission = async () => "denied";
		await renderApp(device, "/juno");
		await pressButton("Speak to Juno");
		expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
	});
});

describe("the recovery code prompt", () => {
	const PROMPT = /Save your recovery code/;

	async function renderHomeWithTopic() {
		const device = await createConsentingDevice(server);
		await createThread(device.client, createId(), { id: createId(), role: "user", content: "I keep bees" });
		await renderApp(device, "/juno");
		return device;
	}

	it("is absent without a topic", async () => {
		await renderApp(await createConsentingDevice(server), "/juno");
		await screen.findByLabelText("Ask Juno anything");
		expect(screen.queryByText(PROMPT)).toBeNull();
	});

	it("is replaced by the code", async () => {
		await renderHomeWithTopic();
		await pressButton("Show recovery code");
		expect(await screen.findByText(/^(\w{4}\s){15}\w{4}$/)).toBeOnTheScreen();
		await waitUntil(() => expect(screen.queryByText(PROMPT, { includeHiddenElements: true })).toBeNull());
	});

	it("stays dismissed after a launch", async () => {
		const device = await renderHomeWithTopic();
		await pressButton("Dismiss");
		await renderApp(device, "/juno");
		await screen.findAllByText("I keep bees");
		expect(screen.queryByText(PROMPT)).toBeNull();
	});
});

describe("Ask Juno in a chat with a disappearing timer", () => {
	async function askAboutChat() {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await updateAccount(ana.client, { assistantConsent: true });
		await ana.client.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
		await sendTexts(ben, conversationId, ["Gate code 4471"]);
		await renderApp(ana, `/chat/${conversationId}`);
		await pressButton("Ask Juno");
		await waitForCachedBodies(ana, conversationId, [null, "Gate code 4471"]);
		await pressButton("Summarise", "radio");
		await screen.findByRole("button", { name: "Insert in chat" });
		return ana;
	}

	it("shares the messages that it names", async () => {
		await askAboutChat();
		expect(screen.getByText("Uses the latest message. Only you see this.")).toBeOnTheScreen();
		expect(await findPrompt(server, "in a few short points.")).toContain(
			'"isFromUser":false,"text":"Gate code 4471"}]',
		);
	});

	it("saves no thread or summary", async () => {
		const ana = await askAboutChat();
		expect((await ana.client.api.get("/assistant/threads")).data).toEqual({ threads: [] });
	});
});
