import { getButton } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("with contacts denied, a new chat offers username search", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex", { grantsPermissions: false });
	await getButton(page, "Find contacts").click();
	await getButton(page, "Allow contacts").click();
	await expect(getButton(page, "Open Settings")).toBeVisible();

	await page.getByRole("searchbox", { name: "Search by username" }).fill("@May");

	await expect(page.getByRole("button", { name: "Maya Okafor" })).toBeVisible();
});
