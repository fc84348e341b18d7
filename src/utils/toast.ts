import { AccessibilityInfo } from "react-native";
import Toast, { type ToastShowParams } from "react-native-toast-message";
import { getErrorText } from "./error-text";
import { playHaptic } from "./haptics";

const RECENT_TOAST_MS = 1_000;

let latestToast: { parameters: ToastShowParams; shownAtMs: number } | undefined;

/** For an overlay that closes, whose own toast host takes a toast away before the user has read it. */
export function repeatRecentToast(): void {
	if (latestToast && performance.now() - latestToast.shownAtMs < RECENT_TOAST_MS) Toast.show(latestToast.parameters);
}

export function showToast(text: string, type: "info" | "error" = "info"): void {
	latestToast = { parameters: { type, text1: text }, shownAtMs: performance.now() };
	Toast.show(latestToast.parameters);
	AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
	playHaptic("error");
	showToast(getErrorText(error), "error");
}
