import { buildChatRows } from "@/src/utils/chat-rows";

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
		unreadRange: { lastReadSequence: 0, lastSequence: 0 },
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

	it("counts in the divider only what was unread when the chat opened", () => {
		const rows = buildRows(Array(4).fill(["ben", "2027-01-08T09:00"]), {
			unreadRange: { lastReadSequence: 1, lastSequence: 3 },
		});
		expect(rows[2]).toMatchObject({ type: "unread", unreadCount: 2 });
	});

	it("derives the user's ticks from receipts", () => {
		const rows = buildRows(Array(3).fill(["ana", "2027-01-08T09:00"]), {
			receipts: [{ userId: "ben", joinedSequence: 0, readSequence: 1, deliveredSequence: 2 }],
		});
		expect(rows.slice(1).map((row) => row.status)).toEqual(["read", "delivered", "sent"]);
	});
});
