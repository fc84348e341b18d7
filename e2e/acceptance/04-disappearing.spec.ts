import type { Page } from "@playwright/test";
import { deleteExpiredMessages } from "@tern/server/expiry/jobs";
import { listStoredObjects } from "../../server/tests/support/media";
import { getButton, getChatRow, getMessage, sendText } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createGroup, openChatInfo } from "../support/groups";
import { attachFiles, createPhotoFile } from "../support/media";

const WEEK_SECONDS = 7 * 24 * 60 * 60;

/** Leaves both devices in a new group whose timer is 7 days. */
async function createTimedGroup(alex: Page, maya: Page) {
	await createGroup(alex, "group", "Lighthouse", ["maya"]);
	await openChatInfo(alex, "Lighthouse");
	await getButton(alex, /^Disappearing messages/).click();
	await alex.getByText("7 days", { exact: true }).click();
	await expect(getButton(alex, /^Disappearing messages.*7 days/)).toBeVisible();
	await getButton(alex, "Back").click();
	await getChatRow(maya, "Lighthouse").click();
}

test("text disappears from an offline device, in the chat and in the list", async ({ openSignedInDevice }) => {
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await maya.clock.install();
	await createTimedGroup(alex, maya);
	await sendText(alex, "PIN 8820");
	await expect(getMessage(maya, "PIN 8820")).toBeVisible();

	await maya.context().setOffline(true);
	await expect(maya.getByRole("alert")).toBeVisible();
	await maya.clock.fastForward((WEEK_SECONDS + 60) * 1000);

	await expect(getMessage(maya, "PIN 8820")).toBeHidden();
	await getButton(maya, "Back").click();
	await expect(getChatRow(maya, "Lighthouse")).toContainText("disappear after 7 days");
});

test("a photo disappears from both devices and from storage", async ({ openSignedInDevice, server }) => {
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await createTimedGroup(alex, maya);
	await attachFiles(alex, "Photos and videos", await createPhotoFile("lighthouse"));
	await getButton(alex, "Send attachments").click();
	await expect(getButton(maya, "Photo").locator("img")).toBeVisible();
	expect(await listStoredObjects(server, "media")).toHaveLength(1);

	server.clock.advanceSeconds(WEEK_SECONDS);
	await deleteExpiredMessages(server.context);

	await expect(getButton(alex, "Photo")).toBeHidden();
	await expect(getButton(maya, "Photo")).toBeHidden();
	expect(await listStoredObjects(server, "media")).toEqual([]);
});
