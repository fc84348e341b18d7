import type { Page } from "@playwright/test";
import { createSeedPhoto } from "../../dev/server/seed/attachments";
import { getButton } from "./chat";

export async function createPhotoFile(name: Parameters<typeof createSeedPhoto>[0]) {
	return {
		name: `${name}.jpg`,
		mimeType: "image/jpeg",
		buffer: Buffer.from(await createSeedPhoto(name).createContent()),
	};
}

/** Presses the button that opens a picker, and answers the picker with `files`. */
export async function chooseFiles(page: Page, buttonName: string, files) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), getButton(page, buttonName).click()]);
	await chooser.setFiles(files);
}

export async function attachFiles(page: Page, source: "Photos and videos" | "File", files) {
	await getButton(page, "Attach").click();
	await chooseFiles(page, source, files);
}

/** Grants the microphone, then holds its button for one second of recording. Resolves to the pointer's position. */
export async function holdMicrophone(page: Page) {
	const button = getButton(page, "Record voice message");
	await button.click();
	await page.getByText("Hold to record").waitFor();
	const { x, y, width, height } = await button.boundingBox();
	await button.hover();
	await page.mouse.down();
	await page.getByRole("timer").filter({ hasNotText: "0:00" }).waitFor();
	return { x: x + width / 2, y: y + height / 2 };
}
