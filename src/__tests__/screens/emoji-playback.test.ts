import { Skia } from "@shopify/react-native-skia";
import { act, render, renderHook, waitFor } from "@testing-library/react-native";
import { createElement } from "react";
import { AccessibilityInfo } from "react-native";
import { EmojiAnimation } from "@/components/emoji/emoji-animation";
import { useEmojiPlayback } from "@/hooks/useEmojiPlayback";

async function renderPlayback({ top = 100 } = {}) {
	const viewRef = { current: { measureInWindow: (callback) => callback(0, top, 20, 20) } };
	const hook = renderHook(() => useEmojiPlayback(viewRef, "playKey"));
	await act(() => jest.runOnlyPendingTimersAsync());
	return hook;
}

async function renderPlaybacks(count) {
	const hooks = [];
	while (hooks.length < count) hooks.push(await renderPlayback());
	return hooks;
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValue(false);
});

afterEach(() => jest.useRealTimers());

describe("3D emoji playback", () => {
	it("starts on screen", async () => {
		const { result } = await renderPlayback();
		expect(result.current.isPlaying).toBe(true);
	});

	it.each([-20, 5_000])("does not start off screen at top=%d", async (top) => {
		const { result } = await renderPlayback({ top });
		expect(result.current.isPlaying).toBe(false);
	});

	it("does not start with Reduce Motion", async () => {
		AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
		const { result } = await renderPlayback();
		expect(result.current.isPlaying).toBe(false);
	});

	it("keeps the still when a frame is reported after the end", async () => {
		const { result } = await renderPlayback();
		act(() => result.current.stopPlayback());
		act(() => result.current.hideStill());
		expect(result.current.isStillVisible).toBe(true);
	});

	it("ends when the animation file cannot be read", async () => {
		jest.spyOn(Skia.Data, "fromURI").mockRejectedValue(new TypeError("Failed to fetch"));
		const onEnd = jest.fn();
		render(createElement(EmojiAnimation, { code: ":fire:", size: 20, onEnd }));
		await waitFor(() => expect(onEnd).toHaveBeenCalled());
	});

	it("runs at most 6 at once", async () => {
		const hooks = await renderPlaybacks(10);
		expect(hooks.filter(({ result }) => result.current.isPlaying)).toHaveLength(6);
	});

	it("starts another after one ends", async () => {
		const [first] = await renderPlaybacks(6);
		act(() => first.result.current.stopPlayback());
		const { result } = await renderPlayback();
		expect(result.current.isPlaying).toBe(true);
	});

	it("starts another after one unmounts", async () => {
		const [first] = await renderPlaybacks(6);
		first.unmount();
		const { result } = await renderPlayback();
		expect(result.current.isPlaying).toBe(true);
	});
});
