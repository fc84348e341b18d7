import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page | Locator, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true });
}

export function getChatRow(page: Page, title: string) {
	return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

export function getComposer(page: Page) {
	return page.getByRole("textbox", { name: "Message", exact: true });
}

export function getMessage(page: Page, text: string | RegExp) {
	return page.getByRole("listitem").filter({ hasText: text });
}

export async function startChat(page: Page, username: string) {
	await getButton(page, "New chat").click();
	await page.getByRole("searchbox").fill(username);
	await page.getByRole("button", { name: `@${username}` }).click();
	await getComposer(page).waitFor();
}

export async function sendText(page: Page, text: string) {
	await getComposer(page).fill(text);
	await getButton(page, "Send").click();
}

export function longPress(locator: Locator) {
	return locator.click({ delay: 800 });
}
