import { createRef } from "react";
import { Platform } from "react-native";
import { mediaDevices } from "react-native-webrtc";
import { extractTrack } from "../webrtc/native";
import { BroadcastPicker, type BroadcastPickerHandle } from "./broadcast-picker";
import type { ScreenCaptureService } from "./types";

/** A phone's full resolution is more than its encoder and the viewers' screens need. */
const DISPLAY_CONSTRAINTS = { android: { resolutionScale: 0.6 } };
/** Android's errors for a refused prompt, and for a prompt that is already open. */
const REFUSAL_MESSAGES = ["NotAllowedError", "Another operation is pending."];

const pickerRef = createRef<BroadcastPickerHandle>();

function ignoreRefusal(error: { message?: string }): null {
	if (!REFUSAL_MESSAGES.includes(error.message ?? "")) throw error;
	return null;
}

export const nativeScreenCaptureService: ScreenCaptureService = {
	async openScreen(onEnded) {
		// On iOS this opens the socket that the extension connects to, so it precedes the picker.
		const stream = await mediaDevices.getDisplayMedia(DISPLAY_CONSTRAINTS).catch(ignoreRefusal);
		if (!stream) return null;
		if (Platform.OS === "ios" && !(await pickerRef.current?.requestBroadcast(stream))) {
			stream.release();
			return null;
		}
		const track = extractTrack(stream);
		track.onended = onEnded;
		return track;
	},
	PromptHost: () => Platform.OS === "ios" && <BroadcastPicker ref={pickerRef} />,
};
