import { ANIMATED_EMOJI } from "@tern/protocol/emoji-catalog";
import { getButton, getChatRow, getComposer, getMessage, sendText, startChat } from "../support/chat";
import { countLoadedImages } from "../support/emoji";
import { expect, test } from "../support/fixtures";

test("a 3D emoji is inserted at the cursor, drawn inline and previewed as Unicode", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await startChat(page, "maya");
	await getComposer(page).pressSequentially("Hot !");
	await getComposer(page).press("ArrowLeft");

	await getButton(page, "Emoji").click();
	await page.getByRole("tab", { name: "Nature" }).click();
	await getButton(page, "Fire").click();
	await getButton(page, "Send").click();

	await expect(getMessage(page, "Hot").getByRole("img", { name: "Fire" })).toBeVisible();
	await getButton(page, "Back").click();
	await expect(getChatRow(page, "Maya")).toContainText("Hot 🔥!");
});

test("an emoji-only message plays once on a canvas, then releases it", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await startChat(page, "maya");
	// Holding the download keeps the canvas mounted until the test has seen it.
	const animationRoute = new Promise((resolve) => void page.route(/emoji\/rocket\./, resolve));

	await sendText(page, "🚀\ufe0d");

	const canvas = page.getByRole("img", { name: "Rocket" }).locator("canvas");
	await expect(canvas).toHaveCSS("width", "96px");
	await (await animationRoute).continue();
	await expect(canvas).toHaveCount(0);
});

test("a chat with 100 reactions renders them all", async ({ openSignedInDevice, server }) => {
	const page = await openSignedInDevice("alex");
	await startChat(page, "maya");
	for (const text of ["One", "Two", "Three", "Four"]) await sendText(page, text);
	await getMessage(page, "Four").getByLabel("Sent").waitFor();
	await server.context.database.query(
		`WITH reactor AS (SELECT gen_random_uuid() AS id, code, index FROM unnest($1::text[]) WITH ORDINALITY AS emoji (code, index)),
		inserted_users AS (
			INSERT INTO users (id, username, display_name, email, password_hash, time_zone, created_at)
			SELECT id, 'user' || index, 'User', index || '@tern.test', '', 'UTC', now() FROM reactor
		)
		INSERT INTO reactions (user_id, message_id, emoji_code, created_at)
		SELECT reactor.id, messages.id, code, now() FROM reactor, messages`,
		[ANIMATED_EMOJI.slice(0, 25).map((emoji) => emoji.code)],
	);

	const maya = await openSignedInDevice("maya");
	await maya.setViewportSize({ width: 430, height: 932 });
	await getChatRow(maya, "Alex").click();

	await expect.poll(() => countLoadedImages(maya.getByRole("checkbox"))).toBe(100);
});
