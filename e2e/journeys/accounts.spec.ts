import { getButton } from "../support/chat";
import { expect, submitSignIn, test } from "../support/fixtures";

async function submitLatestCode(page, server, recipient) {
	const codeField = page.getByRole("textbox", { name: "Code" });
	await codeField.waitFor();
	await codeField.fill(server.fakes.codeDelivery.codesByRecipient.get(recipient));
	await getButton(page, "Confirm").click();
}

test("signing up by phone asks for the code that was texted", async ({ openDevice, server }) => {
	const page = await openDevice();
	await getButton(page, "Create account").click();
	await page.getByRole("radio", { name: "Phone" }).click();
	await page.getByLabel("Phone number").fill("(415) 555-0188");
	await page.getByLabel("Password", { exact: true }).fill("correct horse battery");
	await getButton(page, "Continue").click();
	await submitLatestCode(page, server, "+14155550188");
	await expect(page.getByText("Set up your profile")).toBeVisible();
});

test("resetting the password signs in here and signs out the other device", async ({
	openDevice,
	openSignedInDevice,
	server,
}) => {
	const oldDevice = await openSignedInDevice("alex");
	const page = await openDevice();
	await getButton(page, "Sign in").click();
	await getButton(page, "Forgot password?").click();
	await page.getByLabel("New password").fill("a brand new password");
	await page.getByRole("textbox", { name: "Email" }).fill("Alex@tern.test");
	await getButton(page, "Send code").click();
	await submitLatestCode(page, server, "alex@tern.test");
	await expect(page.getByText("No chats yet")).toBeVisible();
	await expect(getButton(oldDevice, "Create account")).toBeVisible();
});

test("a phone number changed in Settings is confirmed by a code", async ({ openSignedInDevice, server }) => {
	const page = await openSignedInDevice("alex");
	await page.goto("/settings/phone");
	await page.getByRole("textbox", { name: "Phone number" }).fill("415 555 0177");
	await page.getByLabel("Password", { exact: true }).fill("tern-dev-password");
	await getButton(page, "Send code").click();
	await submitLatestCode(page, server, "+14155550177");
	await expect(page.getByText("Phone number confirmed")).toBeVisible();
});

test("another person can sign in after a sign-out", async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await page.getByRole("tab", { name: "Settings" }).click();
	await getButton(page, "Sign out").click();
	await getButton(page.getByRole("alertdialog"), "Sign out").click();
	await getButton(page, "Sign in").click();
	await submitSignIn(page, "maya@tern.test");
	await expect(page.getByText("Hi Maya, ask me anything.")).toBeVisible();
});
