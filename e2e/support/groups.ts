import type { Page } from "@playwright/test";
import { getButton, getComposer } from "./chat";

/** Starts on the chat list and ends in the new chat. */
export async function createGroup(page: Page, type: "group" | "channel", title: string, usernames: string[]) {
	await getButton(page, "New chat").click();
	await getButton(page, `New ${type}`).click();
	await getButton(page, "Continue").waitFor();
	for (const username of usernames) {
		await page.getByRole("searchbox").fill(username);
		await page.getByRole("checkbox", { name: `@${username}` }).click();
	}
	await getButton(page, "Continue").click();
	await page.getByRole("textbox", { name: `${type} name` }).fill(title);
	await getButton(page, `Create ${type}`).click();
	await getComposer(page).waitFor();
}

export function openChatInfo(page: Page, title: string) {
	return page
		.getByRole("button", { name: new RegExp(`^${title}`) })
		.first()
		.click();
}
