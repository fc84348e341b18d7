import { text } from "node:stream/consumers";
import { SEED_PASSWORD } from "../../dev/server/seed/accounts";
import { getButton, getChatRow, getComposer } from "../support/chat";
import { expect, submitSignIn, test } from "../support/fixtures";
import { openSettingsRow, submitDeletion } from "../support/settings";

async function readSharedFile(page, rowTitle) {
	const download = page.waitForEvent("download");
	await page.getByRole("button", { name: rowTitle }).click();
	return text(await (await download).createReadStream());
}

async function submitSignUp(page) {
	await getButton(page, "Create account").click();
	await submitSignIn(page, "sam@example.com");
}

test("a device that is signed out remotely returns to the welcome screen", async ({ openSignedInDevice }) => {
	const tablet = await openSignedInDevice("alex");
	const phone = await openSignedInDevice("alex");
	await openSettingsRow(phone, "Account");
	await getButton(phone, "Signed-in devices").click();
	await getButton(phone, "Sign out all other devices").click();
	await getButton(phone.getByRole("alertdialog"), "Sign out").click();
	await expect(getButton(tablet, "Create account")).toBeVisible();
});

test("choosing Spanish translates the open screen", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await openSettingsRow(page, "Language");
	await page.getByText("Español").click();
	await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
});

test("a link opened while signed out opens after sign-in", async ({ createDevice }) => {
	const page = await createDevice("/invite/maya");
	await getButton(page, "Sign in").click();
	await submitSignIn(page, "alex@tern.test");
	await expect(page.getByText("@maya")).toBeVisible();
});

test("a link opened while signed out opens after sign-up", async ({ createDevice }) => {
	const page = await createDevice("/invite/maya");
	await submitSignUp(page);
	await page.getByLabel("Name", { exact: true }).fill("Sam Field");
	await page.getByLabel("Username").fill("sam_field");
	await getButton(page, "Continue").click();
	await getButton(page, "Not now").click();
	await expect(page.getByText("@maya")).toBeVisible();
});

test("profile setup offers a way to sign out", async ({ openDevice }) => {
	const page = await openDevice();
	await submitSignUp(page);
	await page.getByRole("link", { name: "Sign out" }).click();
	await expect(getButton(page, "Create account")).toBeVisible();
});

test.describe("with chat history", () => {
	test.use({ seed: "everything" });

	test("the exports hold the chats and the decrypted Juno topics", async ({ openSignedInDevice }) => {
		const page = await openSignedInDevice("alex");
		await openSettingsRow(page, "Account");
		const { messages } = JSON.parse(await readSharedFile(page, "Account and chats"));
		expect(messages).toContainEqual(expect.objectContaining({ senderUsername: "maya" }));
		expect(await readSharedFile(page, "Juno topics")).toContain("**Juno**");
	});

	test("an open chat closes for replies when the other account is deleted", async ({ openSignedInDevice }) => {
		const alex = await openSignedInDevice("alex");
		await getChatRow(alex, "Maya").click();
		const maya = await openSignedInDevice("maya");
		await openSettingsRow(maya, "Delete account");
		await submitDeletion(maya, SEED_PASSWORD);
		await expect(alex.getByText("This account was deleted, so you can't reply.")).toBeVisible();
		await expect(getComposer(alex)).toBeHidden();
		await expect(getButton(alex, "Voice call")).toBeHidden();
	});
});
