import { type RefObject, useEffect, useState } from "react";
import { AccessibilityInfo, Dimensions, type View } from "react-native";

/** Each animation holds a Skia canvas and a decoder. */
const MAX_PLAYING_COUNT = 6;
/** A list positions a row after mounting it. */
const LAYOUT_DELAY_MS = 120;

const playingViews = new Set<RefObject<View | null>>();

interface EmojiPlayback {
	isPlaying: boolean;
	/** The still stays until the canvas has drawn a frame. */
	isStillVisible: boolean;
	hideStill(): void;
	stopPlayback(): void;
}

function isOnScreen(view: View): Promise<boolean> {
	const windowHeight = Dimensions.get("window").height;
	return new Promise((resolve) =>
		view.measureInWindow((_x, y, _width, height) => resolve(height > 0 && y + height > 0 && y < windowHeight)),
	);
}

/**
 * Starts a playback for each new `playKey`. It is skipped if the view is off screen, Reduce Motion is on, or
 * `MAX_PLAYING_COUNT` emoji are playing already.
 */
export function useEmojiPlayback(viewRef: RefObject<View | null>, playKey: string | number | undefined): EmojiPlayback {
	const [status, setStatus] = useState<"idle" | "loading" | "drawing">("idle");

	useEffect(() => {
		if (playKey === undefined) return;
		let isCancelled = false;
		const timeout = setTimeout(async () => {
			if (await AccessibilityInfo.isReduceMotionEnabled()) return;
			if (!viewRef.current || !(await isOnScreen(viewRef.current))) return;
			if (isCancelled || playingViews.size >= MAX_PLAYING_COUNT) return;
			playingViews.add(viewRef);
			setStatus("loading");
		}, LAYOUT_DELAY_MS);

		return () => {
			isCancelled = true;
			clearTimeout(timeout);
			playingViews.delete(viewRef);
			setStatus("idle");
		};
	}, [viewRef, playKey]);

	return {
		isPlaying: status !== "idle",
		isStillVisible: status !== "drawing",
		hideStill() {
			// The UI thread can report a frame after the playback was cancelled.
			setStatus((currentStatus) => (currentStatus === "loading" ? "drawing" : currentStatus));
		},
		stopPlayback() {
			playingViews.delete(viewRef);
			setStatus("idle");
		},
	};
}
