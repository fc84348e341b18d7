import { grantAssistantConsent } from "../support/assistant";
import { getButton, getChatRow, getMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("a spoken question appears as text, and its reply is read aloud with the speaker on", async ({
	server,
	openSignedInDevice,
}) => {
	await grantAssistantConsent(server);
	server.fakes.modelHost.enqueueResponse({ text: "It is **Lisbon**." });
	const page = await openSignedInDevice("maya");
	await page.evaluate(() => {
		globalThis.spokenTexts = [];
		speechSynthesis.speak = (utterance) => globalThis.spokenTexts.push(utterance.text);
	});
	await getChatRow(page, "Juno").click();
	await getButton(page, "New topic").click();
	await page.getByRole("switch", { name: "Read replies aloud" }).click();

	await getButton(page, "Speak to Juno").click();

	await expect(getMessage(page, "What is the capital of Portugal?")).toBeVisible();
	await expect(page.getByText("Reading aloud")).toBeVisible();
	await expect.poll(() => page.evaluate(() => globalThis.spokenTexts)).toEqual(["It is Lisbon."]);
});
