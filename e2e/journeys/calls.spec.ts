import { answerCall, connectCall, toggleControl } from "../support/calls";
import { getButton, getMessage } from "../support/chat";
import { expect } from "../support/fixtures";
import {
	expectAudioAndVideo,
	expectFlowingStreams,
	listOpenDevices,
	listReceivedStreams,
	test,
} from "../support/webrtc";

test("a third person joins a video call, and the call outlasts the caller @webrtc", async ({ openSignedInDevice }) => {
	const kenji = await openSignedInDevice("kenji");
	const { alex, maya } = await connectCall(openSignedInDevice, "Video call");

	await getButton(alex, "Add participant").click();
	await alex.getByRole("searchbox").fill("kenji");
	await alex.getByRole("button", { name: "@kenji" }).click();
	await answerCall(kenji);
	await expectAudioAndVideo([alex, maya, kenji]);
	await expect(kenji.getByRole("img", { name: "Maya, speaking" })).toBeVisible();

	await toggleControl(maya, "Mute");
	await expect(kenji.getByRole("img", { name: "Maya, muted" })).toBeVisible();
	await toggleControl(maya, "Mute");

	await getButton(alex, "End").click();
	await expect(kenji.getByRole("img", { name: /^Alex/ })).toBeHidden();
	await expectAudioAndVideo([maya, kenji]);
});

test("a voice call gains video, continues while minimized and releases every device at hang-up @webrtc", async ({
	openSignedInDevice,
}) => {
	const { alex, maya } = await connectCall(openSignedInDevice, "Voice call");
	await expectFlowingStreams(alex, "audio", 1);

	await toggleControl(maya, "Camera");
	await expectFlowingStreams(alex, "video", 1);
	await getButton(alex, "Minimize call").click();
	// The small window gets the lowest simulcast layer.
	await expect.poll(async () => (await listReceivedStreams(alex, "video"))[0].frameWidth).toBeLessThanOrEqual(240);

	await getButton(alex, "Return to call").click();
	await getButton(alex, "End").click();
	await expect(getMessage(alex, /You made a voice call · \d+/)).toBeVisible();
	await expect.poll(() => Promise.all([alex, maya].map(listOpenDevices))).toEqual([[], []]);
});

test.describe("behind a TURN relay", () => {
	test.use({ usesTurn: true });

	test("a call recovers after the server drops every connection @webrtc", async ({ openSignedInDevice, server }) => {
		const { alex, maya } = await connectCall(openSignedInDevice, "Video call");
		await expectAudioAndVideo([alex, maya]);

		server.context.io.disconnectSockets(true);

		await expect.poll(() => alex.evaluate(() => globalThis.peerConnections.length)).toBeGreaterThan(2);
		await expectAudioAndVideo([alex, maya]);
	});
});
