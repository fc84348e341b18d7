import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import { nativeAppLockService } from "@/src/services/app-lock/native";

jest.mock("expo-local-authentication");
jest.mock("expo-screen-capture");

describe("the native app lock adapter", () => {
	it.each([
		[{ success: true }, "success"],
		[{ success: false, error: "user_cancel" }, "cancelled"],
		[{ success: false, error: "lockout" }, "failed"],
		[{ success: false, error: "not_available" }, "failed"],
	])("maps %o to %s", async (result, expectedResult) => {
		getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
		authenticateAsync.mockResolvedValue(result);
		expect(await nativeAppLockService.authenticateUser("Unlock Tern")).toBe(expectedResult);
	});

	it("is unavailable on a phone without a passcode", async () => {
		getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
		expect(await nativeAppLockService.authenticateUser("Unlock Tern")).toBe("unavailable");
	});

	it("ends unprotected when protection is disabled while it is being enabled", async () => {
		let isProtected = false;
		for (const enable of [enableAppSwitcherProtectionAsync, preventScreenCaptureAsync])
			enable.mockImplementation(async () => {
				isProtected = true;
			});
		for (const disable of [disableAppSwitcherProtectionAsync, allowScreenCaptureAsync])
			disable.mockImplementation(async () => {
				isProtected = false;
			});
		await Promise.all([
			nativeAppLockService.setScreenProtection(true),
			nativeAppLockService.setScreenProtection(false),
		]);
		expect(isProtected).toBe(false);
	});

	it("protects the app switcher with the platform's own mechanism", async () => {
		await nativeAppLockService.setScreenProtection(true);
		expect(Platform.OS === "ios" ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
	});
});
