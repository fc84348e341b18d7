import { screen } from "@testing-library/react-native";
import { readAloud } from "@/src/actions/assistant-speech";
import { createActiveCall, startTestCall } from "../support/calls";
import { pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();
const REPLY = { id: "reply", role: "assistant", content: "Lisbon." };

function mockEndlessMethod(service, methodName) {
	return jest.spyOn(service, methodName).mockReturnValue(new Promise(() => {}));
}

describe("dictation", () => {
	it("is refused during a call", async () => {
		const device = await createSignedInDevice(server);
		await renderApp(device, "/juno");
		await screen.findByRole("button", { name: "Speak to Juno" });
		device.client.stores.mediaRoom.isAudioReserved.set(true);
		await pressButton("Speak to Juno");
		expect(await screen.findByText("You can play and record again after your call.")).toBeOnTheScreen();
	});

	it("stops when a call rings", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const recognizeSpeech = mockEndlessMethod(ben.services.speechRecognition, "recognizeSpeech");
		await renderApp(ben, "/juno");
		await pressButton("Speak to Juno");
		await startTestCall(ana, conversationId);
		await waitUntil(() => expect(recognizeSpeech.mock.lastCall.at(-1).aborted).toBe(true));
	});
});

describe("reading aloud", () => {
	it("is refused during a call", async () => {
		const { ben } = await createActiveCall(server);
		const speakText = mockEndlessMethod(ben.services.speechSynthesis, "speakText");
		void readAloud(ben.client, REPLY);
		expect(speakText).not.toHaveBeenCalled();
	});

	it("stops when a call rings", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		mockEndlessMethod(ben.services.speechSynthesis, "speakText");
		const stopSpeaking = jest.spyOn(ben.services.speechSynthesis, "stopSpeaking").mockReturnValue();
		void readAloud(ben.client, REPLY);
		await startTestCall(ana, conversationId);
		await waitUntil(() => expect(stopSpeaking).toHaveBeenCalled());
	});
});
