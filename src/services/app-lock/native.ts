import { Mutex } from "async-mutex";
import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import type { AppLockService } from "./types";

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS = ["user_cancel", "system_cancel", "app_cancel"];

/** Turning app lock off coincides with the return from the system's prompt, which enables the protection. */
const screenProtectionLock = new Mutex();

/** Always resets first: a repeated enable is ignored on Android, even for a new activity, and adds observers on iOS. */
async function applyScreenProtection(isEnabled: boolean): Promise<void> {
	if (Platform.OS === "android") {
		await ScreenCapture.allowScreenCaptureAsync();
		if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
	} else {
		await ScreenCapture.disableAppSwitcherProtectionAsync();
		if (isEnabled) await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
	}
}

export const nativeAppLockService: AppLockService = {
	async authenticateUser(promptMessage) {
		const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
		if (securityLevel === LocalAuthentication.SecurityLevel.NONE) return "unavailable";
		const result = await LocalAuthentication.authenticateAsync({ promptMessage, requireConfirmation: false });
		if (result.success) return "success";
		return CANCELLATION_ERRORS.includes(result.error) ? "cancelled" : "failed";
	},
	setScreenProtection: (isEnabled) => screenProtectionLock.runExclusive(() => applyScreenProtection(isEnabled)),
};
