import { describe, expect, it } from "vitest";
import { sweepCalls } from "../../src/calls/sweep-calls";
import { createActiveCall, createRingingCall, getStates, listLiveCalls, startCall } from "../support/calls";
import { createConnectedUser, sendText } from "../support/chats";
import { createGroupChat, removeMember } from "../support/groups";
import { listMessagePushes, moveToBackground } from "../support/push";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

describe("a block during a direct call", () => {
	it.each([
		["ringing", createRingingCall],
		["active", createActiveCall],
	])("ends a call that is %s", async (_state, createCall) => {
		const { ana, ben } = await createCall(server);
		await ben.api.put(`/blocks/${ana.id}`);
		await sweepCalls(server.context);
		expect(await listLiveCalls(ana)).toEqual([]);
	});

	it("refuses the answer", async () => {
		const { ana, ben, callId } = await createRingingCall(server);
		await ana.api.put(`/blocks/${ben.id}`);
		expect((await ben.api.post(`/calls/${callId}/join`)).body.error.code).toBe("blocked");
	});

	it("suppresses the missed call notification", async () => {
		const { ana, ben } = await createRingingCall(server);
		const token = await moveToBackground(ben);
		await ben.api.put(`/blocks/${ana.id}`);
		await sweepCalls(server.context);
		// A later notification shows that the earlier one would have arrived.
		const cleo = await createConnectedUser(server, { displayName: "Cleo" });
		const { body: chat } = await cleo.api.post("/conversations", { type: "direct", memberIds: [ben.id] });
		await sendText(cleo, chat.id, "Hi");
		expect(await listMessagePushes(server, token)).toMatchObject([{ alert: { title: "Cleo" } }]);
	});
});

it("a ringing member who is removed from the group is told that the ring is over", async () => {
	const { ana, cleo, conversationId } = await createGroupChat(server);
	await startCall(ana, conversationId);
	await removeMember(ana, conversationId, cleo);
	await sweepCalls(server.context);
	const call = await cleo.waitForEvent("call:update", (update) => getStates(update).Cleo !== "ringing");
	expect(getStates(call).Cleo).toBe("missed");
});
