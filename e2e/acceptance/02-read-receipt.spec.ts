import { getButton, getChatRow, getMessage, sendText } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("a message to a contact arrives, and shows as read once they open it", async ({ openSignedInDevice }) => {
	const alex = await openSignedInDevice("alex");
	const maya = await openSignedInDevice("maya");
	await getButton(alex, "Find contacts").click();
	await getButton(alex, "Allow contacts").click();
	await alex.getByRole("button", { name: "Maya Okafor" }).click();
	await sendText(alex, "Lighthouse on Saturday?");
	await expect(getMessage(alex, "Lighthouse on Saturday?").getByLabel("Delivered")).toBeVisible();

	await getChatRow(maya, "Alex Lindqvist, 1 unread message").click();

	await expect(getMessage(maya, "Lighthouse on Saturday?")).toBeVisible();
	await expect(getMessage(alex, "Lighthouse on Saturday?").getByLabel("Read", { exact: true })).toBeVisible();
});
