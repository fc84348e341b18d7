import { SEED_ACCOUNTS } from "../../dev/server/seed/accounts";
import { seedBilling } from "../../dev/server/seed/billing";
import { askJuno, grantAssistantConsent } from "../support/assistant";
import { getButton, getChatRow } from "../support/chat";
import { expect, test } from "../support/fixtures";

async function buyPlan(page, buttonName) {
	await getButton(page, "See plans").click();
	await getButton(page, buttonName).click();
	await getButton(page, "Continue").click();
}

async function openTeam(page) {
	await page.getByRole("tab", { name: "Settings" }).click();
	await getButton(page, /^Team/).click();
}

test("buying Pro lets Juno answer the question that the quota stopped", async ({ server, openSignedInDevice }) => {
	await grantAssistantConsent(server);
	await server.context.database.query(
		"INSERT INTO assistant_usage (user_id, used_count, reset_at) VALUES ($1, 20, date_trunc('hour', now()) + interval '2 hours')",
		[SEED_ACCOUNTS.maya.id],
	);
	const page = await openSignedInDevice("maya");
	await getChatRow(page, "Juno").click();
	await askJuno(page, "Question twenty-one");

	await buyPlan(page, "Get Pro for $7.99 a month");
	await getButton(page, "Send").click();

	await expect(getButton(page, "Answer again")).toBeVisible();
});

test("a new Business subscriber gives an invitee a seat", async ({ openSignedInDevice }) => {
	const [maya, omar] = [await openSignedInDevice("maya"), await openSignedInDevice("omar")];
	await openTeam(omar);
	await openTeam(maya);
	await buyPlan(maya, "Get Business for $74.99 a month");
	await getButton(maya, "Create team").click();
	await maya.getByLabel("Team name").fill("Lighthouse");
	await maya.getByLabel("Team name").press("Enter");
	await getButton(maya, "Invite people").click();
	await maya.getByPlaceholder(/username/).fill("omar");
	await maya.getByRole("checkbox", { name: /Omar/ }).click();
	await getButton(maya, "Send invitation").click();

	await getButton(omar, "Join team").click();

	await expect(maya.getByText("2 of 5 in use")).toBeVisible();
	await getButton(omar, "Back").click();
	await expect(omar.getByText("Tern Business")).toBeVisible();
});

test("one switch invites the whole team to a meeting", async ({ server, openSignedInDevice }) => {
	await seedBilling(server);
	const page = await openSignedInDevice("daniel");
	await page.getByRole("tab", { name: "Meetings" }).click();
	await getButton(page, "Schedule").click();

	await page.getByRole("switch", { name: /Invite the whole team/ }).click();

	await expect(page.getByText("Kenji, Inês, Priya, Omar")).toBeVisible();
});
