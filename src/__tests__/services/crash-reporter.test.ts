import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, log, recordError } from "@react-native-firebase/crashlytics";
import { getModuleLogger, listRecentLogLines, setCrashReporter } from "@/src/logger/logger";
import { createNativeCrashReporter } from "@/src/services/crash-reporter/native";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock("@react-native-firebase/crashlytics", () => ({
	getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
	log: jest.fn(),
	recordError: jest.fn(),
}));
jest.spyOn(console, "error").mockImplementation(() => {});

const logger = getModuleLogger("chat");
const error = new TypeError("Cannot parse: meet me\n  at the harbour");

beforeEach(() => jest.clearAllMocks());

describe("crash reports", () => {
	it("name the logged event and the error's type", () => {
		setCrashReporter(createNativeCrashReporter());
		logger.error("render failed", { error });
		expect(recordError.mock.calls[0][1].message).toBe("[chat] render failed: TypeError");
	});

	it("keep the stack frames without the error's message", () => {
		setCrashReporter(createNativeCrashReporter());
		logger.error("render failed", { error });
		const { stack } = recordError.mock.calls[0][1];
		expect(stack).toContain("crash-reporter.test.ts");
		expect(stack).not.toMatch(/meet me|harbour/);
	});

	it("carry earlier events without their data", () => {
		setCrashReporter(createNativeCrashReporter());
		logger.info("send postponed", { attemptCount: 2 });
		expect(log.mock.calls[0][1]).toBe("[chat] send postponed");
	});

	it("omit the message of an uncaught error in a release build", () => {
		const crashlyticsHandler = jest.fn();
		ErrorUtils.setGlobalHandler(crashlyticsHandler);
		const developmentFlag = jest.replaceProperty(globalThis, "__DEV__", false);
		createNativeCrashReporter();
		developmentFlag.restore();
		ErrorUtils.getGlobalHandler()(error, true);
		expect(crashlyticsHandler).toHaveBeenCalledWith(new Error("uncaught error: TypeError"), true);
	});

	it("do not start Crashlytics in a build without Firebase configuration", () => {
		getApps.mockReturnValueOnce([]);
		expect(createNativeCrashReporter().getStatus()).toBe("unavailable");
		expect(getCrashlytics).not.toHaveBeenCalled();
	});
});

describe("the diagnostics log", () => {
	it("holds no text that a caller passed", () => {
		logger.info("send postponed", { body: "Gate code 4471", error });
		expect(listRecentLogLines().at(-1)).toContain('[chat] send postponed {"body":"[redacted]","error":"TypeError"}');
	});
});
