import { SEED_PASSWORD } from "../../dev/server/seed/accounts";
import { getButton } from "../support/chat";
import { expect, submitSignIn, test } from "../support/fixtures";
import { openSettingsRow, submitDeletion } from "../support/settings";

test("a wrong password keeps the account, and the correct one deletes it", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await openSettingsRow(page, "Delete account");

	await submitDeletion(page, "wrong password");
	await expect(page.getByText("That password isn't right.")).toBeVisible();

	await submitDeletion(page, SEED_PASSWORD);
	await getButton(page, "Sign in").click();
	await submitSignIn(page, "alex@tern.test");
	await expect(page.getByText("Those details don't match an account.")).toBeVisible();
});
