import { completeMention, findMentionQuery, splitMentions } from "@/src/utils/mentions";
import { countReaders, getMessageStatus } from "@/src/utils/messages";

describe("mentions", () => {
	it.each([
		["Ask @Maya, or (@ben_2).", ["maya", "ben_2"]],
		["ana@example.com", []],
		["Meet @ 5", []],
	])("in %j are %j", (text, expectedUsernames) => {
		expect(splitMentions(text).flatMap(({ username }) => username ?? [])).toEqual(expectedUsernames);
	});

	it.each([
		["Hi @", ""],
		["Hi @Inê", "Inê"],
		["Hi @ines ", undefined],
		["ana@exa", undefined],
	])("typed as %j search for %j", (text, expectedQuery) => {
		expect(findMentionQuery(text, text.length)).toBe(expectedQuery);
	});

	it("are completed at the cursor", () => {
		expect(completeMention("Can @In come?", 7, "ines")).toBe("Can @ines come?");
	});
});

describe("a receipt from someone who joined after the message", () => {
	const message = { sequence: 4, status: "sent" };
	const laterReceipt = { joinedSequence: 5, deliveredSequence: 9, readSequence: 9 };

	it("is not counted as a reader", () => {
		expect(countReaders(message, [laterReceipt, { ...laterReceipt, joinedSequence: 1 }])).toBe(1);
	});

	it("does not advance the tick", () => {
		expect(getMessageStatus(message, [laterReceipt])).toBe("sent");
	});
});
