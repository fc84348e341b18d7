import type { Page } from "@playwright/test";
import { getButton } from "./chat";

export async function openSettingsRow(page: Page, title: string) {
	await page.getByRole("tab", { name: "Settings" }).click();
	await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

export async function submitDeletion(page: Page, password: string) {
	await page.getByLabel("Password", { exact: true }).fill(password);
	await getButton(page, "Continue").click();
	await getButton(page, "Delete forever").click();
}
