import { getButton } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("a new user signs up by email and lands on empty Chats with only Juno", async ({ openDevice }) => {
	const page = await openDevice();
	await getButton(page, "Create account").click();
	await page.getByRole("textbox", { name: "Email" }).fill("sam@example.com");
	await page.getByLabel("Password", { exact: true }).fill("correct horse battery");
	await getButton(page, "Continue").click();
	await page.getByLabel("Name", { exact: true }).fill("Sam Field");
	await page.getByLabel("Username").fill("sam");
	await getButton(page, "Continue").click();
	await getButton(page, "Not now").click();

	await expect(page.getByText("No chats yet")).toBeVisible();
	await expect(page.getByText("Juno", { exact: true })).toBeVisible();
});
