import type { Page } from "@playwright/test";
import { getButton, getMessage, longPress, sendText, startChat } from "../support/chat";
import { expect, test } from "../support/fixtures";

function setVisibility(page: Page, visibilityState: "hidden" | "visible") {
	return page.evaluate(`
		Object.defineProperty(document, "visibilityState", { value: "${visibilityState}", configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));`);
}

function getNotification(page: Page) {
	return page.getByRole("region", { name: "System notification" });
}

async function allowNotifications(page: Page) {
	await page.getByRole("tab", { name: "Settings" }).click();
	await getButton(page, "Notifications").click();
	await getButton(page, "Turn on notifications").click();
	await expect(getButton(page, "Turn on notifications")).toBeHidden();
}

test("a notification opens its chat, and goes when its message is deleted", async ({ openSignedInDevice }) => {
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await allowNotifications(maya);
	await setVisibility(maya, "hidden");
	await startChat(alex, "maya");

	await sendText(alex, "Wrong chat");
	await expect(getNotification(maya)).toContainText("Wrong chat");
	await longPress(getMessage(alex, "Wrong chat").getByText("Wrong chat"));
	await getButton(alex, "Delete for everyone").click();
	await expect(alex.getByText("Delete this message?")).toBeVisible();
	await getButton(alex, /^Delete/).click();
	await expect(getNotification(maya)).toBeHidden();

	await sendText(alex, "Train at 6");
	await expect(getNotification(maya)).toContainText("Train at 6");
	await setVisibility(maya, "visible");
	await getNotification(maya).getByText("Train at 6").click();
	await expect(getMessage(maya, "Train at 6")).toBeVisible();
});

test("without previews a notification has no text, and opening the chat clears it", async ({ openSignedInDevice }) => {
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await allowNotifications(maya);
	await maya.getByRole("switch", { name: "Show previews" }).click();
	await expect(maya.getByRole("switch", { name: "Show previews" })).not.toBeChecked();
	await getButton(maya, "Back").click();
	await maya.getByRole("tab", { name: "Chats" }).click();
	await startChat(maya, "alex");
	await setVisibility(maya, "hidden");

	await startChat(alex, "maya");
	await sendText(alex, "Train at 6");
	await expect(getNotification(maya)).toContainText("New message");
	await setVisibility(maya, "visible");
	await expect(getNotification(maya)).toBeHidden();
});
