// Captures the README's picture from the seeded app. It runs in Playwright to reuse the end-to-end fixtures.
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { getButton, getChatRow, getMessage } from "../e2e/support/chat";
import { expect, test } from "../e2e/support/fixtures";
import { getTaskRow, openTab } from "../e2e/support/planner";

const OUTPUT_PATH = "docs/images/screens.webp";
const VIEWPORT = { width: 390, height: 844 };
const SCALE = 2;
const CORNER_RADIUS = 40;
const GAP = 24;
/** Added above and below each screen, because the browser has no safe area. */
const INSET = 16;
/** Fades and image decoding have no event to wait for. */
const SETTLE_DELAY_MS = 2000;

function createFrameSvg(attributes: string): Buffer {
	return Buffer.from(
		`<svg width="${VIEWPORT.width * SCALE}" height="${(VIEWPORT.height + 2 * INSET) * SCALE}">
			<rect width="100%" height="100%" rx="${CORNER_RADIUS * SCALE}" ${attributes} />
		</svg>`,
	);
}

/** Returns a PNG of `page` with rounded corners and an outline. */
async function captureScreen(page: Page, colorScheme: "light" | "dark"): Promise<Buffer> {
	await page.emulateMedia({ colorScheme });
	await page.waitForTimeout(SETTLE_DELAY_MS);
	return sharp(await page.screenshot())
		.extend({ top: INSET * SCALE, bottom: INSET * SCALE, extendWith: "copy" })
		.composite([
			{ input: createFrameSvg('fill="none" stroke="#838A95" stroke-opacity="0.5" stroke-width="6"') },
			{ input: createFrameSvg('fill="black"'), blend: "dest-in" },
		])
		.png()
		.toBuffer();
}

test.use({ seed: "everything", viewport: VIEWPORT, deviceScaleFactor: SCALE });

test(`writes ${OUTPUT_PATH}`, async ({ openSignedInDevice }) => {
	const page = await openSignedInDevice("alex");
	await expect(getChatRow(page, "Maya")).toBeVisible();
	const chats = await captureScreen(page, "light");

	await getChatRow(page, "Maya").click();
	await expect(getMessage(page, "See you at the pier")).toBeVisible();
	const chat = await captureScreen(page, "dark");
	await getButton(page, "Back").click();

	await getChatRow(page, "Juno").click();
	await expect(page.getByText("Plan my day")).toBeVisible();
	const assistant = await captureScreen(page, "light");
	await getButton(page, "Back").click();

	await openTab(page, "Planner");
	await expect(getTaskRow(page, "Renew passport")).toBeVisible();
	const planner = await captureScreen(page, "light");

	await openTab(page, "Meetings");
	await page.getByRole("radio", { name: "Past" }).click();
	await getButton(page, /Launch review/).click();
	await expect(page.getByText("Summary by Juno")).toBeVisible();
	const summary = await captureScreen(page, "dark");

	const screens = [chats, chat, assistant, summary, planner];
	await sharp(screens, { join: { across: screens.length, shim: GAP * SCALE, background: "transparent" } })
		.webp({ quality: 85 })
		.toFile(OUTPUT_PATH);
});
