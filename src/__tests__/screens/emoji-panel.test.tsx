import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

async function openEmojiPanel() {
	const { ana, conversationId } = await createDirectChat(server);
	await renderApp(ana, `/chat/${conversationId}`);
	await pressButton("Emoji");
}

async function searchEmoji(query) {
	await pressButton("Search emoji");
	await fillField("Search emoji", query);
}

describe("emoji panel", () => {
	it("removes a whole 3D emoji with one backspace", async () => {
		await openEmojiPanel();
		await pressButton("Smile");
		await pressButton("Laugh");
		await pressButton("Backspace");
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("😃\ufe0d");
	});

	it("lists a used emoji under Recent when reopened", async () => {
		await openEmojiPanel();
		await pressButton("Laugh");
		await pressButton("Show keyboard");
		await pressButton("Emoji");
		expect(screen.getByRole("tab", { name: "Recent" })).toBeSelected();
		expect(screen.getAllByRole("button", { name: "Laugh" })).toHaveLength(2);
	});

	it("applies a chosen skin tone to later emoji", async () => {
		await openEmojiPanel();
		await searchEmoji("thumbs");
		fireEvent(screen.getByRole("button", { name: "thumbs up" }), "longPress");
		await pressButton("Medium skin tone");
		await pressButton("thumbs down");
		expect(screen.getByLabelText("Message")).toHaveDisplayValue("👍🏽👎🏽");
	});

	it("says when a search finds nothing", async () => {
		await openEmojiPanel();
		await searchEmoji("qqq");
		expect(screen.getByText("No emoji found. Try another word.")).toBeOnTheScreen();
	});
});
