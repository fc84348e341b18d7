import { describe, expect, it } from "vitest";
import { parseConfig } from "../../src/config";
import { createLogger } from "../../src/core/logger";

const REQUIRED_VARIABLES = { DATABASE_URL: "postgres://localhost/tern", SERVER_SECRET: "s".repeat(32) };

describe("parseConfig", () => {
	it("refuses a short secret", () => {
		expect(() => parseConfig({ ...REQUIRED_VARIABLES, SERVER_SECRET: "short" })).toThrow("SERVER_SECRET");
	});

	it("treats an empty variable as unset", () => {
		expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: "" }).PORT).toBe(4000);
	});

	it("names the missing part of a half-configured group", () => {
		expect(() => parseConfig({ ...REQUIRED_VARIABLES, SMTP_URL: "smtp://localhost" })).toThrow("SMTP_FROM missing");
	});
});

describe("createLogger", () => {
	it("logs an error's name and frames but not its message or properties", () => {
		const lines = [];
		const error = Object.assign(new TypeError("Gate code 4471\n    at Gate code 4471"), { detail: "Gate code 4471" });
		createLogger("info", { write: (line) => lines.push(line) }).error({ error }, "request failed");
		expect(JSON.parse(lines[0]).error.name).toBe("TypeError");
		expect(lines[0]).not.toContain("Gate code");
	});
});
