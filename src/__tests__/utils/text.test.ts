import { normalizeSearchText } from "@tern/protocol/text";
import { getModuleLogger } from "@/src/logger/logger";
import { getInitials } from "@/src/utils/initials";
import { splitLinks } from "@/src/utils/links";
import { getTextDirection } from "@/src/utils/text-direction";

describe("splitLinks", () => {
	it.each([
		["See example.com/ferry.", ["https://example.com/ferry"]],
		["(https://example.com/a_(b))", ["https://example.com/a_(b)"]],
		["Write to ana@example.com", ["mailto:ana@example.com"]],
		["javascript:alert(1) file:///etc/hosts", []],
	])("finds the links in %s", (text, expectedUrls) => {
		expect(splitLinks(text).flatMap((segment) => segment.url ?? [])).toEqual(expectedUrls);
	});

	it("keeps every character", () => {
		const text = "👩🏽‍🚀  İstanbul EXAMPLE.com\r\n\nمرحبا";
		expect(
			splitLinks(text)
				.map((segment) => segment.text)
				.join(""),
		).toBe(text);
	});
});

describe("getTextDirection", () => {
	it.each([
		["مرحبا Ana!", "rtl"],
		["5 🙂 שלום", "rtl"],
		["See you at 5!", "ltr"],
		["你好 مرحبا", "ltr"],
	])("gives %s the direction %s", (text, expectedDirection) => {
		expect(getTextDirection(text)).toBe(expectedDirection);
	});
});

describe("getInitials", () => {
	it.each([
		["maya de okafor", "MO"],
		["🌸 Mum", "M"],
		["🌸", "🌸"],
	])("gives %s the initials %s", (name, expectedInitials) => {
		expect(getInitials(name)).toBe(expectedInitials);
	});
});

describe("normalizeSearchText", () => {
	it.each([
		[" INE\u0302S ", "ines"],
		["Straße", "strasse"],
		["Ｍａｙａ’s", "maya's"],
		["한글", "한글"],
	])("folds %s to %s", (text, expectedText) => {
		expect(normalizeSearchText(text)).toBe(expectedText);
	});
});

describe("logger", () => {
	it("redacts text and error messages", () => {
		getModuleLogger("outbox").info("send failed", {
			body: "Gate code",
			error: new TypeError("Gate code"),
			attemptCount: 2,
		});
		expect(jest.mocked(console).info).toHaveBeenLastCalledWith("[outbox] send failed", {
			body: "[redacted]",
			error: "TypeError",
			attemptCount: 2,
		});
	});
});
