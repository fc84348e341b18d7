import { askJuno } from "../support/assistant";
import { getButton, getChatRow, getComposer, getMessage, longPress } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("a first question asks for consent, and its topic can be renamed and deleted", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("maya");
	await getChatRow(page, "Juno").click();
	await askJuno(page, "Brainstorm gifts");
	await getButton(page, "Agree and continue").click();
	await getButton(page, "Answer again").waitFor();

	await getButton(page, "Brainstorm gifts, options").click();
	await getButton(page, "Rename").click();
	await page.getByLabel("Topic name").fill("Birthday");
	await getButton(page, "Save").click();
	await getButton(page, "Birthday, options").click();
	await getButton(page, "Delete").click();
	await getButton(page.getByRole("alertdialog"), "Delete").click();

	await expect(page.getByText("Each new question starts a topic")).toBeVisible();
});

test.describe("in a chat", () => {
	test.use({ seed: "everything" });

	test("a reply suggested for one message is added to the draft", async ({ server, openSignedInDevice }) => {
		server.fakes.modelHost.enqueueResponse({ text: "Booking **tonight**!" });
		const page = await openSignedInDevice("alex");
		await getChatRow(page, "Maya").click();
		await getComposer(page).fill("Yes.");
		await longPress(getMessage(page, "Can you book by tomorrow?").getByText("Can you book by tomorrow?"));
		await page.getByRole("dialog").getByText("Ask Juno").click();
		await expect(page.getByText("Uses only this message.")).toBeVisible();

		await page.getByRole("radio", { name: "Suggest a reply" }).click();
		await getButton(page, "Insert in chat").click();

		await expect(getComposer(page)).toHaveValue("Yes. Booking tonight!");
	});
});
