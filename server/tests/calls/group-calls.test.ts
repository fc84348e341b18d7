import { describe, expect, it } from "vitest";
import { sweepCalls } from "../../src/calls/sweep-calls";
import { createActiveCall, createRingingCall, getStates, publishFeed, startCall } from "../support/calls";
import { createConnectedUser } from "../support/chats";
import { createGroupChat, removeMember } from "../support/groups";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

async function createGroupCall() {
	const group = await createGroupChat(server);
	const { id: callId } = await startCall(group.ana, group.conversationId);
	await group.ben.api.post(`/calls/${callId}/join`);
	return { ...group, callId };
}

async function insertUsers(count) {
	const { rows } = await server.context.database.query(
		`INSERT INTO users (username, time_zone, password_hash, created_at)
		SELECT gen_random_uuid(), 'UTC', '', now() FROM generate_series(1, $1) RETURNING id`,
		[count],
	);
	return rows.map(({ id }) => id);
}

function addParticipant(inviter, callId, userId) {
	return inviter.api.post(`/calls/${callId}/participants`, { userId });
}

describe("a group call", () => {
	it("rings every member who has not muted the group", async () => {
		const { ana, cleo, conversationId } = await createGroupChat(server);
		await cleo.api.patch(`/conversations/${conversationId}/membership`, { muted: true });
		expect(getStates(await startCall(ana, conversationId))).toEqual({ Ana: "joined", Ben: "ringing" });
	});

	it("does not ring a member who blocked the caller", async () => {
		const { ana, cleo, conversationId } = await createGroupChat(server);
		await cleo.api.put(`/blocks/${ana.id}`);
		expect(getStates(await startCall(ana, conversationId))).toEqual({ Ana: "joined", Ben: "ringing" });
	});

	it("rings nobody, and waits, in a group of more than 32", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		await ana.api.post(`/conversations/${conversationId}/members`, { memberIds: await insertUsers(30) });
		const call = await startCall(ana, conversationId);
		expect([call.state, getStates(call)]).toEqual(["ringing", { Ana: "joined" }]);
	});

	it("lets a member who declined join later", async () => {
		const { cleo, conversationId, callId } = await createGroupCall();
		await cleo.api.post(`/calls/${callId}/decline`);
		const call = await startCall(cleo, conversationId);
		expect([call.id, getStates(call)]).toEqual([callId, { Ana: "joined", Ben: "joined", Cleo: "joined" }]);
	});

	it("continues when the caller leaves", async () => {
		const { ana, cleo, callId } = await createGroupCall();
		await cleo.api.post(`/calls/${callId}/join`);
		expect((await ana.api.post(`/calls/${callId}/leave`)).body.state).toBe("active");
	});

	it("drops a participant who is removed from the group", async () => {
		const { ana, ben, conversationId, callId } = await createGroupCall();
		await publishFeed(ben, callId);
		await removeMember(ana, conversationId, ben);
		await sweepCalls(server.context);
		await expect.poll(() => server.fakes.janus.listFeedIds(callId)).toEqual([]);
		expect((await ben.api.post(`/calls/${callId}/join`)).status).toBe(404);
	});

	it("is refused in a channel", async () => {
		const { ana, conversationId } = await createGroupChat(server, { type: "channel" });
		expect((await startCall(ana, conversationId)).error.code).toBe("forbidden");
	});
});

describe("adding a participant", () => {
	it("lets a third user into a one-to-one call", async () => {
		const { ben, callId } = await createActiveCall(server);
		const cleo = await createConnectedUser(server, { displayName: "Cleo" });
		await addParticipant(ben, callId, cleo.id);
		const { body: call } = await cleo.api.post(`/calls/${callId}/join`);
		expect(getStates(call)).toEqual({ Ana: "joined", Ben: "joined", Cleo: "joined" });
	});

	it("lets in a user who blocked the caller but not the inviter", async () => {
		const { ana, ben, callId } = await createActiveCall(server);
		const cleo = await createConnectedUser(server);
		await cleo.api.put(`/blocks/${ana.id}`);
		await addParticipant(ben, callId, cleo.id);
		expect((await cleo.api.post(`/calls/${callId}/join`)).status).toBe(200);
	});

	it("is required before an outsider can join", async () => {
		const { callId } = await createActiveCall(server);
		const outsider = await createConnectedUser(server);
		expect((await outsider.api.post(`/calls/${callId}/join`)).status).toBe(404);
	});

	it("is refused for a user outside the call's group", async () => {
		const { ana, callId } = await createGroupCall();
		const [userId] = await insertUsers(1);
		expect((await addParticipant(ana, callId, userId)).body.error.code).toBe("forbidden");
	});

	it("is refused to a participant who has not answered", async () => {
		const { ben, callId } = await createRingingCall(server);
		const [userId] = await insertUsers(1);
		expect((await addParticipant(ben, callId, userId)).body.error.code).toBe("forbidden");
	});

	it("is refused for a user who blocked the inviter", async () => {
		const { ana, callId } = await createActiveCall(server);
		const cleo = await createConnectedUser(server);
		await cleo.api.put(`/blocks/${ana.id}`);
		expect((await addParticipant(ana, callId, cleo.id)).body.error.code).toBe("blocked");
	});

	it("is refused past 32 participants", async () => {
		const { ana, callId } = await createActiveCall(server);
		const responses = await Promise.all((await insertUsers(31)).map((userId) => addParticipant(ana, callId, userId)));
		expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(["call_full"]);
	});
});
