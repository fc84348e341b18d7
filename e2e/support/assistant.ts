import type { Page } from "@playwright/test";
import { getButton } from "./chat";

export async function grantAssistantConsent(server) {
	await server.context.database.query("UPDATE users SET assistant_consent = true");
}

export async function askJuno(page: Page, question: string) {
	await page.getByRole("textbox", { name: "Juno" }).fill(question);
	await getButton(page, "Send").click();
}
