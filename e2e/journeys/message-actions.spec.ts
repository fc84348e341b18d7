import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { SEED_ACCOUNTS } from "../../dev/server/seed/accounts";
import type { TestServer } from "../../dev/server/test-server";
import { upsertDirectConversation } from "../../server/src/conversations/queries";
import { insertMessages } from "../../server/src/messages/insert-messages";
import { getButton, getChatRow, getComposer, getMessage, longPress, sendText } from "../support/chat";
import { expect, test } from "../support/fixtures";

const { alex, maya, daniel } = SEED_ACCOUNTS;

/** Stores texts from `sender` to Alex. */
async function storeTexts({ context }: TestServer, sender, bodies: string[], replyToId?: string) {
	const conversationId = await upsertDirectConversation(context.database, sender.id, alex.id, new Date());
	const messages = bodies.map((body) => ({
		conversationId,
		senderId: sender.id,
		clientId: randomUUID(),
		kind: "text" as const,
		body,
		replyToId,
	}));
	return insertMessages(context.database, messages, new Date());
}

async function chooseMenuAction(page: Page, text: string, label: string) {
	await longPress(getMessage(page, text).getByText(text).first());
	await getButton(page, label).click();
}

test("a reply's quote follows an edit and a deletion of the original", async ({ server, openSignedInDevice }) => {
	await storeTexts(server, maya, ["Gate code 4471"]);
	const [alexPage, mayaPage] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await getChatRow(alexPage, "Maya").click();
	await getChatRow(mayaPage, "Alex").click();

	await getMessage(alexPage, "Gate code 4471").hover({ position: { x: 300, y: 25 } });
	const { y } = await getMessage(alexPage, "Gate code 4471").boundingBox();
	await alexPage.mouse.down();
	await alexPage.mouse.move(180, y + 25, { steps: 8 });
	await alexPage.mouse.up();
	await expect(getButton(alexPage, "Cancel reply")).toBeVisible();
	await sendText(alexPage, "Thanks");
	await expect(getMessage(mayaPage, "Thanks")).toContainText("Gate code 4471");

	await chooseMenuAction(mayaPage, "Gate code 4471", "Edit");
	await getComposer(mayaPage).fill("Gate code 9902");
	await getButton(mayaPage, "Save").click();
	await expect(getMessage(alexPage, "Thanks")).toContainText("Gate code 9902");

	await chooseMenuAction(mayaPage, "Gate code 9902", "Delete for everyone");
	await getButton(mayaPage.getByRole("alertdialog"), "Delete for everyone").click();
	await expect(getMessage(alexPage, "Thanks")).toContainText("This message was deleted");
	await expect(alexPage.getByText("Gate code")).toHaveCount(0);
});

test("a message can be reacted to, pinned and forwarded", async ({ server, openSignedInDevice }) => {
	await storeTexts(server, daniel, ["When is the ferry?"]);
	await storeTexts(server, maya, ["Ferry at 8:15"]);
	const page = await openSignedInDevice("alex");
	await getChatRow(page, "Maya").click();

	await longPress(getMessage(page, "Ferry at 8:15").getByText("Ferry at 8:15"));
	await getButton(page, /^React with/)
		.first()
		.click();
	await expect(page.getByRole("checkbox", { name: "1 reaction" })).toBeChecked();

	await chooseMenuAction(page, "Ferry at 8:15", "Pin");
	await getButton(page, "All pinned messages").click();
	await expect(getButton(page, "Unpin")).toBeVisible();
	await getButton(page, /Ferry at 8:15/).click();

	await chooseMenuAction(page, "Ferry at 8:15", "Forward");
	await page.getByRole("checkbox", { name: "Daniel" }).click();
	await getButton(page, "Send to 1 chat").click();
	await getButton(page, "Back").click();
	await getChatRow(page, "Daniel").click();
	await expect(getMessage(page, "Ferry at 8:15")).toContainText("Forwarded");
});

test("a quote jumps to a message far outside the cache, and sending returns to the newest", async ({
	server,
	openSignedInDevice,
}) => {
	const messages = await storeTexts(
		server,
		maya,
		Array.from({ length: 1_000 }, (_, index) => `Note ${index + 1}.`),
	);
	await storeTexts(server, maya, ["Remember this?"], messages[99].id);
	await server.context.database.query("UPDATE memberships SET read_sequence = 1001");
	const page = await openSignedInDevice("alex");
	await getChatRow(page, "Maya").click();

	await getButton(page, /Note 100\./).click();
	await expect(getMessage(page, "Note 101.")).toBeInViewport();
	await expect(getMessage(page, "Note 100.")).toBeInViewport();

	await sendText(page, "I do");
	await expect(getMessage(page, "I do")).toBeInViewport();
});

test("a poll takes a vote, a retraction and closes", async ({ server, openSignedInDevice }) => {
	await storeTexts(server, maya, ["Where to?"]);
	const page = await openSignedInDevice("alex");
	await getChatRow(page, "Maya").click();
	await getButton(page, "Attach").click();
	await getButton(page, "Poll").click();
	await page.getByRole("textbox", { name: "Question" }).fill("Which trail?");
	await page.getByRole("textbox", { name: "Option 1" }).fill("Cliff path");
	await getButton(page, "Send poll").click();
	await expect(page.getByText("A poll needs at least two options.")).toBeVisible();
	await page.getByRole("textbox", { name: "Option 2" }).fill("Pine ridge");
	await getButton(page, "Send poll").click();

	const option = page.getByRole("radio", { name: "Cliff path" });
	await option.click();
	await expect(option).toContainText("100%");
	await getButton(page, "Retract vote").click();
	await expect(getMessage(page, "Which trail?")).toContainText("No votes");

	await chooseMenuAction(page, "Pine ridge", "Close poll");
	await getButton(page.getByRole("alertdialog"), "Close poll").click();
	await expect(option).toBeDisabled();
	// The long press on an option opened the menu without voting.
	await expect(getMessage(page, "Which trail?")).toContainText("No votes");
});
