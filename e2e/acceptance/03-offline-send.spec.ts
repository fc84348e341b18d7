import { getChatRow, getMessage, sendText, startChat } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("a message written in airplane mode is sent once when the network returns", async ({ openSignedInDevice }) => {
	const alex = await openSignedInDevice("alex");
	const maya = await openSignedInDevice("maya");
	await startChat(alex, "maya");
	await alex.context().setOffline(true);
	await sendText(alex, "hello");
	await expect(getMessage(alex, "hello").getByLabel("Waiting to send")).toBeVisible();
	await expect(alex.getByRole("alert")).toContainText("You're offline.");

	await alex.context().setOffline(false);

	await expect(getMessage(alex, "hello").getByLabel("Delivered")).toBeVisible({ timeout: 10_000 });
	await getChatRow(maya, "Alex Lindqvist").click();
	await expect(getMessage(maya, "hello")).toHaveCount(1);
});
