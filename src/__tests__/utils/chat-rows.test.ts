import { formatUnreadCount } from "@/src/utils/chat-list";
import { buildChatRows } from "@/src/utils/chat-rows";
import { applyPendingChanges } from "@/src/utils/pending-changes";

function buildRows(entries, options = {}) {
	const messages = entries.map(([senderId, createdAt], index) => ({
		clientId: `c${index}`,
		senderId,
		createdAt,
		kind: "text",
		sequence: index + 1,
		status: "sent",
	}));
	return buildChatRows({
		messages,
		userId: "ana",
		receipts: [],
		unreadRange: { lastReadSequence: 0, lastSequence: 0, unreadCount: 0 },
		pendingChanges: [],
		...options,
	});
}

describe("buildChatRows", () => {
	it("starts each local day with a separator", () => {
		const rows = buildRows([
			["ben", "2027-01-07T23:58"],
			["ben", "2027-01-07T23:59"],
			["ben", "2027-01-08T00:01"],
		]);
		expect(rows.map((row) => row.type)).toEqual(["day", "message", "message", "day", "message"]);
	});

	it("starts a run at a new sender or after five minutes", () => {
		const rows = buildRows([
			["ben", "2027-01-08T09:00"],
			["ben", "2027-01-08T09:05"],
			["ben", "2027-01-08T09:11"],
			["ana", "2027-01-08T09:11"],
		]);
		expect(rows.slice(1).map((row) => row.isRunStart)).toEqual([true, false, true, true]);
	});

	it("counts in the divider the unread messages that are not loaded", () => {
		const rows = buildRows(Array(4).fill(["ben", "2027-01-08T09:00"]), {
			unreadRange: { lastReadSequence: 1, lastSequence: 301, unreadCount: 300 },
		});
		expect(rows[2]).toMatchObject({ type: "unread", unreadCount: 300 });
	});

	it("has no divider for messages that arrive after the chat opened", () => {
		const rows = buildRows([["ben", "2027-01-08T09:00"]]);
		expect(rows.map((row) => row.type)).toEqual(["day", "message"]);
	});

	it("derives the user's ticks from receipts", () => {
		const rows = buildRows(Array(3).fill(["ana", "2027-01-08T09:00"]), {
			receipts: [{ userId: "ben", joinedSequence: 0, readSequence: 1, deliveredSequence: 2 }],
		});
		expect(rows.slice(1).map((row) => row.status)).toEqual(["read", "delivered", "sent"]);
	});
});

describe("formatUnreadCount", () => {
	it.each([
		[999, "999 unread messages"],
		[1_000, "999+ unread messages"],
		[1_003, "999+ unread messages"],
	])("shows %i as %s", (unreadCount, expectedText) => {
		expect(formatUnreadCount(unreadCount)).toBe(expectedText);
	});
});

describe("applyPendingChanges", () => {
	const MESSAGE = {
		id: "m1",
		body: "Which trail?",
		editedAt: null,
		reactions: [
			{ emojiCode: "🔥", reactionCount: 2 },
			{ emojiCode: "👍", reactionCount: 1 },
		],
		ownReaction: "👍",
		poll: { voteCounts: [2, 0], voterCount: 2 },
		ownOptionIndexes: [0],
	};

	function applyChange(event, payload, message = MESSAGE) {
		return applyPendingChanges([message], [{ event, payload: { messageId: "m1", ...payload }, queueIndex: 1 }])[0];
	}

	it("moves the user's reaction to the new emoji", () => {
		const { reactions } = applyChange("reaction:set", { emojiCode: "🔥" });
		expect(reactions).toEqual([{ emojiCode: "🔥", reactionCount: 3 }]);
	});

	it.each([
		[[1], { voteCounts: [1, 1], voterCount: 2 }],
		[[], { voteCounts: [1, 0], voterCount: 1 }],
	])("replaces the user's vote with %j", (optionIndexes, expectedPoll) => {
		expect(applyChange("poll:vote", { optionIndexes }).poll).toEqual(expectedPoll);
	});

	it.each([
		["reaction:set", { emojiCode: "👍" }],
		["poll:vote", { optionIndexes: [0] }],
		["message:edit", { body: "Which trail?" }],
	])("does not repeat a %s that the stored message already has", (event, payload) => {
		expect(applyChange(event, payload)).toEqual(MESSAGE);
	});

	it("erases the content of a message that is deleted for everyone", () => {
		const message = applyChange("message:delete", { deleteScope: "everyone" });
		expect(message).toMatchObject({ deleted: true, body: null, poll: null, reactions: [] });
	});

	it("hides a message that is deleted for the user", () => {
		expect(applyChange("message:delete", { deleteScope: "me" })).toBeUndefined();
	});

	it("shows no edit on a message that was deleted meanwhile", () => {
		expect(applyChange("message:edit", { body: "Edit" }, { id: "m1", deleted: true, body: null }).body).toBeNull();
	});
});
