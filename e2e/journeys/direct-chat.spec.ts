import { randomUUID } from "node:crypto";
import { upsertDirectConversation } from "@tern/server/conversations/queries";
import { insertMessages } from "@tern/server/messages/insert-messages";
import { SEED_ACCOUNTS } from "../../dev/server/seed/accounts";
import { getButton, getChatRow, getComposer, getMessage, longPress } from "../support/chat";
import { expect, test } from "../support/fixtures";

test.use({ seed: "everything" });

/** Priya has sent Alex "Note 1." to "Note 130.", and he has read up to `readSequence`. */
async function seedLongChat({ context: { database } }, readSequence) {
	const { alex, priya } = SEED_ACCOUNTS;
	const conversationId = await upsertDirectConversation(database, priya.id, alex.id, new Date());
	const messages = Array.from({ length: 130 }, (_, index) => ({
		conversationId,
		senderId: priya.id,
		clientId: randomUUID(),
		kind: "text",
		body: `Note ${index + 1}.`,
	}));
	await insertMessages(database, messages, new Date());
	await database.query("UPDATE memberships SET read_sequence = $2 WHERE conversation_id = $1", [
		conversationId,
		readSequence,
	]);
}

test("typing and presence show on the other device", async ({ openSignedInDevice }) => {
	const alex = await openSignedInDevice("alex");
	const maya = await openSignedInDevice("maya");
	await getChatRow(alex, "Maya Okafor").click();
	await expect(alex.getByText("online", { exact: true })).toBeVisible();
	await getComposer(alex).fill("On my");
	await expect(getChatRow(maya, "Alex Lindqvist")).toContainText("typing");
});

test("a draft shows in the list and survives a restart", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await getChatRow(page, "Kenji Sato").click();
	await getComposer(page).fill("Could we move it");
	await getButton(page, "Back").click();
	await page.waitForFunction(() => sessionStorage.getItem("tern/store/outbox"));
	await page.reload();
	await expect(getChatRow(page, "Kenji Sato")).toContainText("Draft: Could we move it");
});

test("search finds a chat without its accents", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await getButton(page, "Search").click();
	await page.getByRole("searchbox").fill("INES COS");
	await expect(getChatRow(page, "Kenji Sato")).toBeHidden();
	await expect(getChatRow(page, "Inês Costa")).toBeVisible();
});

test("a chat is pinned from its long-press menu", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await longPress(getChatRow(page, "Kenji Sato"));
	await getButton(page, "Pin").click();
	await expect(getChatRow(page, "Kenji Sato, Pinned")).toBeVisible();
});

test("a long history pages back to its start and returns to the latest", async ({ openSignedInDevice, server }) => {
	await seedLongChat(server, 130);
	const page = await openSignedInDevice("alex");
	await getChatRow(page, "Priya Nair").click();
	await getMessage(page, "Note 130.").hover();
	await expect(async () => {
		await page.mouse.wheel(0, -1200);
		await expect(getMessage(page, "Note 1.")).toBeInViewport({ timeout: 300 });
	}).toPass({ intervals: [50], timeout: 60_000 });
	await getButton(page, "Go to latest message").click();
	await expect(getMessage(page, "Note 130.")).toBeInViewport();
});

for (const unreadCount of [30, 110]) {
	test(`a chat with ${unreadCount} unread messages opens at the first of them`, async ({
		openSignedInDevice,
		server,
	}) => {
		await seedLongChat(server, 130 - unreadCount);
		const page = await openSignedInDevice("alex");
		await getChatRow(page, "Priya Nair").click();
		await expect(page.getByRole("heading", { name: `${unreadCount} unread messages` })).toBeInViewport();
		await expect(getButton(page, /^Go to latest message, \d+ unread messages/)).toBeVisible();
	});
}
