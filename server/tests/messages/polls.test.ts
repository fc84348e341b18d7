import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createDirectChat, listMessages } from "../support/chats";
import { createGroupChat } from "../support/groups";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

function sendPoll(sender, conversationId, settings = {}) {
	const poll = { question: "Which trail?", options: ["Cliff", "Ridge", "River"], ...settings };
	return sender.sendRequest("message:send", { conversationId, clientId: randomUUID(), kind: "poll", poll });
}

/** A group or channel in which Ana has posted a poll. */
async function createPollChat(settings = {}, type = "group") {
	const chat = await createGroupChat(server, { type });
	const { data: message } = await sendPoll(chat.ana, chat.conversationId, settings);
	const path = `/conversations/${chat.conversationId}/messages/${message.id}`;
	return {
		...chat,
		sendVote: (user, optionIndexes) => user.sendRequest("poll:vote", { messageId: message.id, optionIndexes }),
		closePoll: (user) => user.sendRequest("poll:close", { messageId: message.id }),
		getPoll: async () => (await chat.ana.api.get(path)).body.poll,
		listVotes: async () => (await chat.ana.api.get(`${path}/info`)).body.votes,
	};
}

describe("sending a poll", () => {
	it("acks the message that a page returns", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const { data: message } = await sendPoll(ana, conversationId);
		expect(await listMessages(ana, conversationId)).toEqual([message]);
	});

	it.each([[["Only"]], [[..."abcdefghijk"]], [["Yes", " Yes "]]])("refuses options %j", async (options) => {
		const { ana, conversationId } = await createDirectChat(server);
		expect(Object.keys((await sendPoll(ana, conversationId, { options })).error.fields)).toEqual(["poll.options"]);
	});
});

describe("poll:vote", () => {
	it("replaces the user's earlier vote", async () => {
		const { ben, sendVote, getPoll } = await createPollChat();
		for (const optionIndexes of [[0], [2]]) await sendVote(ben, optionIndexes);
		expect(await getPoll()).toMatchObject({ voteCounts: [0, 0, 1], voterCount: 1 });
	});

	it("counts a voter once in a multiple-choice poll", async () => {
		const { ben, cleo, sendVote, getPoll } = await createPollChat({ multi: true });
		await Promise.all([sendVote(ben, [0, 1, 1]), sendVote(cleo, [1])]);
		expect(await getPoll()).toMatchObject({ voteCounts: [1, 2, 0], voterCount: 2 });
	});

	it("retracts the vote for an empty list", async () => {
		const { ben, sendVote, getPoll } = await createPollChat();
		for (const optionIndexes of [[0], []]) await sendVote(ben, optionIndexes);
		expect(await getPoll()).toMatchObject({ voteCounts: [0, 0, 0], voterCount: 0 });
	});

	it.each([[[3]], [[0, 1]]])("refuses optionIndexes %j in a single-choice poll", async (optionIndexes) => {
		const { ben, sendVote } = await createPollChat();
		expect(Object.keys((await sendVote(ben, optionIndexes)).error.fields)).toEqual(["optionIndexes"]);
	});

	it("accepts a subscriber", async () => {
		const { ben, sendVote } = await createPollChat({}, "channel");
		expect((await sendVote(ben, [0])).ok).toBe(true);
	});

	it("names the voters of a public poll", async () => {
		const { ben, sendVote, listVotes } = await createPollChat();
		await sendVote(ben, [1]);
		expect(await listVotes()).toMatchObject([{ user: { displayName: "Ben" }, optionIndex: 1 }]);
	});

	it("names no voter of an anonymous poll, not even to its sender", async () => {
		const { ben, sendVote, listVotes } = await createPollChat({ anonymous: true });
		await sendVote(ben, [1]);
		expect(await listVotes()).toEqual([]);
	});
});

describe("poll:close", () => {
	it("refuses later votes", async () => {
		const { ana, ben, sendVote, closePoll } = await createPollChat();
		await closePoll(ana);
		expect((await sendVote(ben, [0])).error.code).toBe("poll_closed");
	});

	it("refuses a member who did not send the poll", async () => {
		const { ben, closePoll } = await createPollChat();
		expect((await closePoll(ben)).error.code).toBe("forbidden");
	});
});
