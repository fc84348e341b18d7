import { test as base, expect, type Page } from "@playwright/test";
import { SEED_ACCOUNTS, SEED_PASSWORD, seedAccounts } from "../../dev/server/seed/accounts";
import { seedDatabase } from "../../dev/server/seed/seed-database";
import { startTestServer, type TestServer } from "../../dev/server/test-server";

interface DeviceOptions {
	/** The answer to every stand-in system prompt. */
	grantsPermissions?: boolean;
	apiUrl?: string;
}

interface Fixtures {
	/** `accounts` seeds only the test logins; `everything` also seeds their content. */
	seed: "accounts" | "everything";
	serverEnvironment: NodeJS.ProcessEnv;
	server: TestServer;
	/** Opens the app on a new, signed-out device. */
	openDevice(options?: DeviceOptions): Promise<Page>;
	openSignedInDevice(username: keyof typeof SEED_ACCOUNTS, options?: DeviceOptions): Promise<Page>;
}

export async function submitSignIn(page: Page, email: string, password = SEED_PASSWORD) {
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByLabel("Password", { exact: true }).fill(password);
	await page.getByLabel("Password", { exact: true }).press("Enter");
}

export const test = base.extend<Fixtures & { createDevice(path: string, options?: DeviceOptions): Promise<Page> }>({
	seed: ["accounts", { option: true }],
	serverEnvironment: [{}, { option: true }],

	async server({ seed, serverEnvironment }, use) {
		const server = await startTestServer(serverEnvironment);
		await (seed === "everything" ? seedDatabase(server) : seedAccounts(server.context));
		await use(server);
		await server.stop();
	},

	async createDevice({ browser, server }, use) {
		const pages: Page[] = [];
		const uncaughtErrors: Error[] = [];
		await use(async (path, { grantsPermissions = true, apiUrl = server.url } = {}) => {
			const context = await browser.newContext({ baseURL: process.env.E2E_APP_URL });
			await context.addInitScript(`globalThis.testApiUrl = ${JSON.stringify(apiUrl)}`);
			const page = await context.newPage();
			pages.push(page);
			page.on("pageerror", (error) => uncaughtErrors.push(error));
			page.on("dialog", (dialog) => (grantsPermissions ? dialog.accept() : dialog.dismiss()));
			await page.goto(path);
			return page;
		});
		for (const page of pages) await page.context().close();
		expect(uncaughtErrors).toEqual([]);
	},

	async openDevice({ createDevice }, use) {
		await use((options) => createDevice("/", options));
	},

	async openSignedInDevice({ createDevice }, use) {
		await use(async (username, options) => {
			const page = await createDevice("/sign-in", options);
			await submitSignIn(page, SEED_ACCOUNTS[username].email);
			await expect(page.getByRole("heading", { name: "Chats", exact: true })).toBeVisible();
			return page;
		});
	},
});

export { expect };
