import { toggleControl } from "../support/calls";
import { getButton, getChatRow, sendText, startChat } from "../support/chat";
import { expect } from "../support/fixtures";
import { openMeetingsTab } from "../support/meetings";
import { expectFlowingStreams, listOpenDevices, test } from "../support/webrtc";

test("a guest follows a link, is admitted, shares a screen, and is muted and removed @webrtc", async ({
	openSignedInDevice,
	server,
}) => {
	test.slow();
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await openMeetingsTab(alex);
	await getButton(alex, "Meet now").click();
	await toggleControl(alex, "Camera");
	await getButton(alex, "Start meeting").click();
	await getButton(alex, "Minimise meeting").click();
	await alex.getByRole("tab", { name: "Chats" }).click();
	await startChat(alex, "maya");
	const { rows } = await server.context.database.query("SELECT link_code FROM meetings");
	await sendText(alex, `${server.url}/meet/${rows[0].link_code}`);
	await getButton(alex, "Return to meeting").click();

	await getChatRow(maya, "Alex").click();
	await maya.getByRole("link", { name: "/meet/" }).click();
	await getButton(maya, "Ask to join").click();
	await getButton(alex, "Admit").click();
	await expectFlowingStreams(alex, "video", 1);

	await toggleControl(maya, "Share");
	await expect(alex.getByText("Maya is sharing")).toBeVisible();
	await expectFlowingStreams(alex, "video", 2);

	await getButton(alex, "2 participants").click();
	await getButton(alex, "Maya Okafor").click();
	await getButton(alex, "Mute").click();
	await expect(maya.getByRole("switch", { name: "Mute" })).toBeChecked();

	await getButton(alex, "Maya Okafor, muted").click();
	await getButton(alex, "Remove from meeting").click();
	await expect(getButton(maya, "Leave")).toBeHidden();
	await expect.poll(() => listOpenDevices(maya)).toEqual([]);
});
