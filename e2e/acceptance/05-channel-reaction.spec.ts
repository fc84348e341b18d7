import { getButton, getChatRow, getComposer, getMessage, longPress, sendText } from "../support/chat";
import { countLoadedImages } from "../support/emoji";
import { expect, test } from "../support/fixtures";
import { createGroup } from "../support/groups";

test("a channel subscriber cannot send, and can react with a 3D emoji", async ({ openSignedInDevice }) => {
	const alex = await openSignedInDevice("alex");
	const maya = await openSignedInDevice("maya");
	await createGroup(alex, "channel", "Launch News", ["maya"]);
	await sendText(alex, "We ship on Friday");

	await getChatRow(maya, "Launch News").click();
	await expect(maya.getByText("Only admins can post in this channel.")).toBeVisible();
	await expect(getComposer(maya)).toHaveCount(0);

	await longPress(getMessage(maya, "We ship on Friday").getByText("We ship on Friday"));
	await getButton(maya, "More reactions").click();
	await maya.getByRole("tab", { name: "Objects" }).click();
	await getButton(maya, "Rocket").click();

	await expect(maya.getByRole("checkbox", { name: "Rocket, 1 reaction" })).toBeChecked();
	await expect.poll(() => countLoadedImages(alex.getByRole("checkbox", { name: "Rocket, 1 reaction" }))).toBe(1);
});
