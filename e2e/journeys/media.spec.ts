import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import { getButton, getChatRow, getComposer, getMessage, startChat } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { attachFiles, chooseFiles, createPhotoFile, holdMicrophone } from "../support/media";

async function openChat(openSignedInDevice, options = {}) {
	const page = await openSignedInDevice("alex", options);
	await startChat(page, "maya");
	return page;
}

test("two photos with a caption arrive and open in the viewer", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice);
	await attachFiles(alex, "Photos and videos", [
		await createPhotoFile("lighthouse"),
		await createPhotoFile("morningRidges"),
	]);
	await alex.getByRole("textbox", { name: "Add a caption" }).fill("From Saturday");
	await getButton(alex, "Send attachments").click();

	const maya = await openSignedInDevice("maya");
	await getChatRow(maya, "Alex").click();
	await expect(getButton(maya, "Photo").locator("img")).toHaveCount(2);
	await getButton(getMessage(maya, "From Saturday"), "Photo").click();
	await getButton(maya, "Next").click();
	const [download] = await Promise.all([maya.waitForEvent("download"), getButton(maya, "Share").click()]);
	expect(download.suggestedFilename()).toBe("morningRidges.jpg");
});

test("a file arrives with its name and bytes", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice);
	await attachFiles(alex, "File", { name: "Trail notes.txt", mimeType: "text/plain", buffer: Buffer.from("Pier 4") });
	await getButton(alex, "Send attachments").click();

	const maya = await openSignedInDevice("maya");
	await getChatRow(maya, "Alex").click();
	const [download] = await Promise.all([maya.waitForEvent("download"), getButton(maya, /^Trail notes/).click()]);
	expect(download.suggestedFilename()).toBe("Trail notes.txt");
	expect(await readFile(await download.path(), "utf8")).toBe("Pier 4");
});

test("a video streams in the viewer", async ({ openSignedInDevice }) => {
	const buffer = execFileSync(
		"ffmpeg",
		"-v error -f lavfi -i testsrc=size=160x120:duration=3 -pix_fmt yuv420p -f matroska -".split(" "),
	);
	const alex = await openChat(openSignedInDevice);
	await attachFiles(alex, "Photos and videos", { name: "clip.mkv", mimeType: "video/x-matroska", buffer });
	await getButton(alex, "Send attachments").click();
	await getButton(getMessage(alex, "0:03"), "Video").click();
	await expect.poll(() => alex.locator("video[controls]").evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test("releasing the microphone sends a voice message", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice);
	await holdMicrophone(alex);
	await alex.mouse.up();
	await expect(alex.getByRole("listitem").getByRole("img", { name: "Sent" })).toBeVisible();
});

test.describe("with a received voice message", () => {
	test.use({ seed: "everything" });

	test("tapping the middle of the waveform plays on from there", async ({ openSignedInDevice }) => {
		const alex = await openSignedInDevice("alex");
		await getChatRow(alex, "Maya").click();
		const waveform = alex.getByRole("slider", { name: "Playback position" });
		await waveform.click();
		await expect(waveform).toHaveText(/^0:(1[3-9]|2\d) \/ 0:24$/);
	});
});

test("sliding left cancels a recording", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice);
	const { x, y } = await holdMicrophone(alex);
	await alex.mouse.move(x - 150, y, { steps: 10 });
	await alex.mouse.up();
	await expect(getComposer(alex)).toBeVisible();
	await expect(getButton(alex, "Play")).toHaveCount(0);
});

test("a locked recording becomes a draft that survives a restart", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice);
	const { x, y } = await holdMicrophone(alex);
	await alex.mouse.move(x, y - 120, { steps: 10 });
	await alex.mouse.up();
	await getButton(alex, "Stop recording").click();
	await getButton(alex, "Playback speed 1×").click();
	await alex.reload();
	await getButton(alex, "Send voice message").click();
	await expect(alex.getByRole("listitem").getByRole("img", { name: "Sent" })).toBeVisible();
});

test("a denied camera offers Settings and leaves the library working", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice, { grantsPermissions: false });
	await getButton(alex, "Attach").click();
	await getButton(alex, "Take photo").click();
	await expect(getButton(alex, "Open Settings")).toBeVisible();
	await getButton(alex, "Cancel").click();
	await attachFiles(alex, "Photos and videos", await createPhotoFile("lighthouse"));
	await expect(getButton(alex, "Send attachments")).toBeVisible();
});

test("a profile photo appears for other people", async ({ openSignedInDevice }) => {
	const alex = await openChat(openSignedInDevice);
	const maya = await openSignedInDevice("maya");
	await maya.goto("/settings/profile");
	await getButton(maya, "Add photo").click();
	await chooseFiles(maya, "Choose photo", await createPhotoFile("lighthouseTower"));
	await expect(alex.locator('img[src^="blob:"]').last()).toBeVisible();
});
