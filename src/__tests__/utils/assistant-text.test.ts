import { deriveTopic } from "@/src/utils/assistant-context";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import { recoveryCodeSchema } from "@/src/utils/recovery-code";
import { selectSharedMessages, selectUnreadMessages } from "@/src/utils/shared-messages";

function createMessages(bodies) {
	return bodies.map((body, index) => ({ sequence: index + 1, kind: "text", body, deleted: body === null }));
}

function selectSequences(bodies) {
	return selectSharedMessages(createMessages(bodies)).map(({ sequence }) => sequence);
}

describe("recoveryCodeSchema", () => {
	it.each(["01AB ", "01ab-", "OlAB\n", "０１ＡＢ"])("reads the group %j", (group) => {
		expect(recoveryCodeSchema.parse(group.repeat(16))).toBe("AasBqwGrAasBqwGrAasBqwGrAasBqwGrAasBqwGrAas=");
	});

	it("refuses a code with a group missing", () => {
		expect(recoveryCodeSchema.safeParse("01AB ".repeat(15)).success).toBe(false);
	});
});

describe("convertMarkdownToText", () => {
	it.each([
		["It's **Tom & Jo's** `a < b`", "It's Tom & Jo's a < b"],
		["## Plan\n\n1. One\n2. *Two*\n\nDone", "Plan\n\n1. One\n2. Two\n\nDone"],
		["- Tea\n- Coffee", "• Tea\n• Coffee"],
		["2 * 3 * 4", "2 * 3 * 4"],
		["[Times](https://example.test) or https://example.test", "Times (https://example.test) or https://example.test"],
	])("converts %j", (markdown, expected) => {
		expect(convertMarkdownToText(markdown)).toBe(expected);
	});
});

describe("deriveTopic", () => {
	it("cuts a long question after a word", () => {
		expect(deriveTopic("Plan Saturday at the lighthouse.\nFerries leave at 8:15.")).toBe(
			"Plan Saturday at the lighthouse.…",
		);
	});
});

describe("selectUnreadMessages", () => {
	it.each([
		["200 unread messages after a read one", 201, 2, false, false],
		["201 unread messages", 202, 2, true, true],
		["a whole chat of unread messages", 50, 1, true, false],
		["unread messages that continue before the loaded ones", 50, 1, false, true],
	])("reports whether it omits any of %s", (_name, loadedCount, firstUnreadSequence, hasWholeHistory, expected) => {
		const messages = createMessages(Array(loadedCount).fill("Hi"));
		expect(selectUnreadMessages(messages, firstUnreadSequence, hasWholeHistory).isPartial).toBe(expected);
	});
});

describe("selectSharedMessages", () => {
	it("takes at most 30", () => {
		expect(selectSequences(Array(35).fill("Hi"))[0]).toBe(6);
	});

	it("skips a deleted message", () => {
		expect(selectSequences(["Hi", null, "Bye"])).toEqual([1, 3]);
	});

	it("takes only the newest when it fills the length limit", () => {
		expect(selectSequences(["Hi", "x".repeat(7_000)])).toEqual([2]);
	});
});
