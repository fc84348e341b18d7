import { screen } from "@testing-library/react-native";
import { sendAttachment } from "@/src/actions/attachments";
import { pressButton, renderApp } from "../support/render-app";
import { createDirectChat } from "../support/test-client";
import { createMediaChat, createPickedDocument, waitForMediaMessage } from "../support/test-media";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

test("the gallery lists cached messages offline", async () => {
	const { ana, ben, conversationId } = await createMediaChat(server);
	await sendAttachment(ana.client, createPickedDocument(ana, "Pier 4"), { conversationId });
	await waitForMediaMessage(ben, conversationId);
	await waitUntil(() => expect(ben.client.stores.conversations.get(conversationId)).toBeDefined());
	ben.setOnline(false);
	await renderApp(ben, `/chat/${conversationId}/gallery`);
	await pressButton("Files", "radio");
	expect(await screen.findByText("Relatório.txt")).toBeOnTheScreen();
});

describe("a recorded video over the plan's limit", () => {
	async function recordLargeVideo() {
		const { ana, conversationId } = await createDirectChat(server);
		const video = { kind: "video", uri: "file:///trip.mov", fileName: "trip.mov", bytes: 700 * 1024 * 1024 };
		ana.services.mediaPicker.pickFiles = async () => [video];
		await renderApp(ana, `/chat/${conversationId}`);
		await pressButton("Attach");
		await pressButton("Record video");
		return ana;
	}

	test("can be saved to the photo library", async () => {
		const saveFile = jest.spyOn((await recordLargeVideo()).services.photoLibrary, "saveFile");
		await pressButton("Save to photos");
		await waitUntil(() => expect(saveFile).toHaveBeenCalledWith("file:///trip.mov"));
	});

	test("is not discarded without a question", async () => {
		await recordLargeVideo();
		await pressButton("Close");
		expect(await screen.findByText("It isn't in your photos, so it will be lost.")).toBeOnTheScreen();
	});
});
