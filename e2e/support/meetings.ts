import type { Page } from "@playwright/test";
import { getButton } from "./chat";

export function openMeetingsTab(page: Page) {
	return page.getByRole("tab", { name: "Meetings" }).click();
}

/** Leaves the page on the new meeting's screen. */
export async function scheduleRecordedMeeting(page: Page, title: string, inviteeUsername: string) {
	await openMeetingsTab(page);
	await getButton(page, "Schedule").click();
	await page.getByRole("textbox", { name: "Title" }).fill(title);
	await page.getByRole("button", { name: /^Invitees/ }).click();
	await page.getByRole("searchbox").fill(inviteeUsername);
	await page.getByRole("checkbox", { name: `@${inviteeUsername}` }).click();
	await getButton(page, "Done").click();
	await page.getByRole("switch", { name: "Allow recording" }).click();
	await getButton(page, "Schedule meeting").click();
}

export async function endMeeting(page: Page) {
	await getButton(page, "Leave").click();
	await getButton(page, "End for everyone").click();
}
