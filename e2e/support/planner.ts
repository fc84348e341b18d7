import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./chat";

export function getTaskRow(page: Page, title: string): Locator {
	return page.getByRole("button", { name: title });
}

export function openTab(page: Page, name: string): Promise<void> {
	return page.getByRole("tab", { name }).click();
}

/** Presses a hosted calendar's button, then answers the provider's consent page. */
export async function answerConsentPage(page: Page, buttonName: string, answer: "Allow" | "Cancel"): Promise<void> {
	const [popup] = await Promise.all([page.waitForEvent("popup"), getButton(page, buttonName).click()]);
	await popup.waitForLoadState();
	// The app closes the popup as soon as the link is pressed, possibly before Playwright sees the click finish.
	await popup
		.getByRole("link", { name: answer })
		.click()
		.catch((error) => expect(popup.isClosed(), error.message).toBe(true));
}

/** Connects a calendar in Settings and ends on the Planner tab. */
export async function connectCalendar(page: Page, name: string): Promise<void> {
	await openTab(page, "Settings");
	await page.getByRole("button", { name: "Connected calendars" }).click();
	if (name === "Phone calendar") await getButton(page, `Connect ${name}`).click();
	else await answerConsentPage(page, `Connect ${name}`, "Allow");
	await expect(getButton(page, `Disconnect ${name}`)).toBeVisible();
	await getButton(page, "Back").click();
	await openTab(page, "Planner");
}

export async function addTaskDueTomorrow(page: Page, title: string): Promise<void> {
	await getButton(page, "New task").click();
	await page.getByLabel("Title").fill(title);
	await getButton(page, "Tomorrow").click();
	await getButton(page, "Save").click();
	await expect(getTaskRow(page, title)).toContainText("Tomorrow");
}

/** Fills the `DateTimeField` with `label` through the stand-in picker. */
export async function pickDateTime(page: Page, label: string, date: string, time: string): Promise<void> {
	await page.getByRole("button", { name: `${label} date` }).click();
	await page.getByLabel("Date (YYYY-MM-DD)").fill(date);
	await page.getByRole("button", { name: `${label} time` }).click();
	await page.getByLabel("Time (HH:MM)").fill(time);
}
