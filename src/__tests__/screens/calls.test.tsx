import { screen } from "@testing-library/react-native";
import { endCall } from "@/src/actions/calls";
import { getPeer, startTestCall, waitForPhase } from "../support/calls";
import { pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

async function leaveMissedCall(caller, conversationId) {
	await caller.client.api.post(`/calls/${await startTestCall(caller, conversationId)}/leave`);
	await waitForPhase(caller, undefined);
}

/** Resolves to the group's id. */
async function createGroup({ client }, members) {
	const memberIds = members.map((member) => member.client.userId);
	return (await client.api.post("/conversations", { type: "group", title: "Choir", memberIds })).data.id;
}

/** Includes the screens under the current one, whose native modals would still be on top. */
function querySheet() {
	return screen.queryByText("Take photo", { includeHiddenElements: true });
}

/** Resolves to the call's id once it rings on `callee`, who had the attachment sheet open. */
async function ringOverSheet(caller, callee, conversationId) {
	await sendTexts(caller, conversationId, ["Hi"]);
	await renderApp(callee, `/chat/${conversationId}`);
	await pressButton("Attach");
	await waitUntil(() => expect(querySheet()).not.toBeNull());
	const callId = await startTestCall(caller, conversationId);
	await screen.findByText("Incoming voice call");
	return callId;
}

describe("the Calls tab", () => {
	it("counts missed calls, lists them in one row and calls back", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await leaveMissedCall(ana, conversationId);
		await leaveMissedCall(ana, conversationId);
		await renderApp(ben);

		await pressButton("Calls, 2 new", "tab");
		await screen.findByText("2 missed calls");
		await screen.findByRole("tab", { name: "Calls" });
		await pressButton("Voice call Ana");

		await waitForPhase(ana, "ringingInApp");
	});
});

describe("the call screen", () => {
	it("rings in the app when the system screen is unavailable", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await startTestCall(ana, conversationId, "video");
		await renderApp(ben);

		await screen.findByText("Incoming video call");
		await pressButton("Answer");

		await screen.findByRole("switch", { name: "Camera", checked: true });
	});

	it("names the caller of a group call", async () => {
		const { ana, ben } = await createDirectChat(server);
		await startTestCall(ana, await createGroup(ana, [ben]));
		await renderApp(ben);

		await screen.findByText("Voice call from Ana");
	});

	it("hides an open sheet until the call has ended", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const callId = await ringOverSheet(ana, ben, conversationId);
		expect(querySheet()).toBeNull();

		await endCall(ana.client, callId);

		await waitUntil(() => expect(querySheet()).not.toBeNull());
	});

	it("keeps that sheet hidden while the user adds a participant", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await ringOverSheet(ana, ben, conversationId);

		await pressButton("Answer");
		await pressButton("Add participant");

		await screen.findByRole("heading", { name: "Add participant" });
		expect(querySheet()).toBeNull();
	});

	it("says that the other person's media is not connected", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await startTestCall(ana, conversationId);
		await renderApp(ben);
		await pressButton("Answer");
		await waitUntil(() => expect(getPeer(ben)?.feedId).toEqual(expect.any(String)));

		ana.setOnline(false);

		await screen.findByText("Connecting to Ana…");
	});

	it("closes when the other person hangs up", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await renderApp(ben);
		const callId = await startTestCall(ana, conversationId);
		await screen.findByText("Incoming voice call");

		await endCall(ana.client, callId);

		await screen.findByRole("heading", { name: "Chats" });
	});

	it("downloads only the video on the visible page of a large call", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await renderApp(ana, `/chat/${conversationId}`);
		await pressButton("Video call");
		await screen.findByText("Ringing…");
		const { participants, videoRequests } = ana.client.stores.mediaRoom;
		participants.set([..."ABCDEFG"].map((id) => ({ user: { id, displayName: id }, feedId: id, isCameraOn: true })));

		await pressButton("Next page");

		await waitUntil(() => expect(videoRequests.get().map(({ feedId }) => feedId)).toEqual(["F", "G"]));
	});

	it("links to Settings when the microphone is denied", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		ana.services.webRtc.permissions.microphone.requestPermission = async () => "denied";
		await renderApp(ana, `/chat/${conversationId}`);

		await pressButton("Voice call");

		await screen.findByText("To be heard on calls, allow the microphone in Settings.");
	});

	it("opens from a group's banner on the call that is already running", async () => {
		const { ana, ben } = await createDirectChat(server);
		const cleo = await createSignedInDevice(server, "Cleo");
		const groupId = await createGroup(ana, [ben, cleo]);
		await cleo.client.api.post(`/calls/${await startTestCall(ana, groupId)}/decline`);
		await startTestCall(ben, groupId);
		await renderApp(cleo, `/chat/${groupId}`);

		await screen.findByText("Call in progress · 2 people");
		await pressButton("Join");

		for (const name of ["Ana", "Ben", "You"]) await screen.findByRole("img", { name });
	});
});
