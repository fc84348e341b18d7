import { answerCall, getSystemCallScreen } from "../support/calls";
import { getButton, startChat } from "../support/chat";
import { expect } from "../support/fixtures";
import { expectAudioAndVideo, expectFlowingStreams, listOpenDevices, test } from "../support/webrtc";

test("a locked phone answers a video call, switches camera and goes to picture-in-picture @webrtc", async ({
	openSignedInDevice,
}) => {
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await getButton(alex, "Lock phone").click();

	await startChat(maya, "alex");
	await getButton(maya, "Video call").click();
	await expect(getSystemCallScreen(alex)).toContainText("Maya Okafor");
	await answerCall(alex);
	await expectAudioAndVideo([alex, maya]);

	await getButton(alex, "Flip").click();
	await expect.poll(() => listOpenDevices(alex)).toEqual(["environment", "microphone"]);
	await expectFlowingStreams(maya, "video", 1);

	await getButton(alex, "Go home").click();
	await expect(alex.getByRole("region", { name: "Picture-in-picture" })).toBeVisible();
	await expect(alex.getByRole("img", { name: /^Maya/ }).last().locator("video")).toBeVisible();
	await expectAudioAndVideo([alex, maya]);
});
