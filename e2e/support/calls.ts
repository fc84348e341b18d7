import type { Page } from "@playwright/test";
import { getButton, startChat } from "./chat";

export function getSystemCallScreen(page: Page) {
	return page.getByRole("region", { name: "System call screen" });
}

export function answerCall(page: Page) {
	return getButton(getSystemCallScreen(page), "Answer").click();
}

export function toggleControl(page: Page, name: string) {
	return page.getByRole("switch", { name }).click();
}

/** Alex calls Maya, who answers. */
export async function connectCall(openSignedInDevice, buttonName: "Voice call" | "Video call") {
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await startChat(alex, "maya");
	await getButton(alex, buttonName).click();
	await answerCall(maya);
	return { alex, maya };
}
