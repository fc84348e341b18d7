import { type ComponentRef, createRef, type ReactNode } from "react";
import { findNodeHandle, NativeModules, Platform } from "react-native";
import { mediaDevices, ScreenCapturePickerView } from "react-native-webrtc";
import { extractTrack } from "../webrtc/native";
import type { ScreenCaptureService } from "./types";

/** A phone's full resolution is more than its encoder and the viewers' screens need. */
const DISPLAY_CONSTRAINTS = { android: { resolutionScale: 0.6 } };

const pickerRef = createRef<ComponentRef<typeof ScreenCapturePickerView>>();

/** iOS starts the broadcast extension only from its own picker view. */
function PromptHost(): ReactNode {
	return Platform.OS === "ios" && <ScreenCapturePickerView ref={pickerRef} />;
}

function ignoreRefusal(error: { message?: string }): null {
	if (error.message !== "NotAllowedError") throw error;
	return null;
}

export const nativeScreenCaptureService: ScreenCaptureService = {
	async openScreen(onEnded) {
		// On iOS this opens the socket that the extension connects to, so it precedes the picker.
		const stream = await mediaDevices.getDisplayMedia(DISPLAY_CONSTRAINTS).catch(ignoreRefusal);
		if (!stream) return null;
		if (Platform.OS === "ios") NativeModules.ScreenCapturePickerViewManager.show(findNodeHandle(pickerRef.current));
		const track = extractTrack(stream);
		track.onended = onEnded;
		return track;
	},
	PromptHost,
};
