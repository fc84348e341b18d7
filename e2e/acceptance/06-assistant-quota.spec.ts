import { SEED_ACCOUNTS } from "../../dev/server/seed/accounts";
import { askJuno, grantAssistantConsent } from "../support/assistant";
import { getButton, getChatRow } from "../support/chat";
import { expect, test } from "../support/fixtures";

test("after 20 replies, a Free user gets the upgrade sheet and no request is made", async ({
	server,
	openSignedInDevice,
}) => {
	await grantAssistantConsent(server);
	await server.context.database.query(
		"INSERT INTO assistant_usage (user_id, used_count, reset_at) VALUES ($1, 19, date_trunc('hour', now()) + interval '2 hours')",
		[SEED_ACCOUNTS.maya.id],
	);
	const page = await openSignedInDevice("maya");
	const requestUrls = [];
	page.on("request", (request) => requestUrls.push(request.url()));
	await getChatRow(page, "Juno").click();
	await askJuno(page, "Question twenty");
	await getButton(page, "Answer again").waitFor();
	await expect(page.getByText("0 of 20 left today").filter({ visible: true })).toBeVisible();

	await askJuno(page, "Question twenty-one");

	await expect(page.getByRole("heading", { name: "You've used today's Juno messages" })).toBeVisible();
	await getButton(page, "Close").click();
	await expect(page.getByRole("textbox", { name: "Reply to Juno" })).toHaveValue("Question twenty-one");
	expect(requestUrls.filter((url) => url.endsWith("/assistant/reply"))).toHaveLength(1);
});
