import { getButton, getChatRow, getMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";

test.use({ seed: "everything" });

test("a message is found across chats without its accents, also offline", async ({ openSignedInDevice }) => {
	const alex = await openSignedInDevice("alex");
	await getButton(alex, "Search").click();
	await alex.getByRole("searchbox").fill("ATE JA");
	await getChatRow(alex, "Inês Costa, Até já").click();
	await expect(getMessage(alex, "Até já")).toBeInViewport();

	await getButton(alex, "Back").click();
	await alex.context().setOffline(true);
	await alex.getByRole("searchbox").fill("portuguese");
	await expect(alex.getByText("only recent messages were searched")).toBeVisible();
	await expect(getChatRow(alex, "Inês Costa, You: .*Portuguese")).toBeVisible();
});

test("a search in one chat returns to the message", async ({ openSignedInDevice }) => {
	const alex = await openSignedInDevice("alex");
	await getChatRow(alex, "Maya Okafor").click();
	await alex.getByRole("heading", { name: "Maya Okafor" }).click();
	await getButton(alex, "Search").click();
	await alex.getByRole("searchbox").fill("weekend");
	await getChatRow(alex, "Maya Okafor, .*weekend").click();
	await expect(getMessage(alex, "Are you around this weekend?")).toBeInViewport();
});
