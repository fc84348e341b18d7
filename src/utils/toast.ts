import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorText } from "./error-text";
import { playHaptic } from "./haptics";

export function showToast(text: string, type: "info" | "error" = "info"): void {
	Toast.show({ type, text1: text });
	AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
	playHaptic("error");
	showToast(getErrorText(error), "error");
}
