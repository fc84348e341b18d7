import {
	Canvas,
	Image,
	type SkAnimatedImage,
	type SkData,
	type SkImage,
	Skia,
	useRawData,
} from "@shopify/react-native-skia";
import type { AnimatedEmojiCode } from "@tern/protocol/emoji-catalog";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { EMOJI_ANIMATIONS } from "./emoji-assets";

interface EmojiAnimationProps {
	code: AnimatedEmojiCode;
	size: number;
	onFirstFrameDrawn(): void;
	onEnd(): void;
}

function decodeAnimation(data: SkData): SkAnimatedImage | null {
	return Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
}

/** Plays one loop, decoding a frame at a time on the UI thread. */
export function EmojiAnimation({ code, size, onFirstFrameDrawn, onEnd }: EmojiAnimationProps): ReactNode {
	const animation = useRawData(EMOJI_ANIMATIONS[code], decodeAnimation, onEnd);
	const frame = useSharedValue<SkImage | null>(null);
	const nextFrame = useSharedValue({ index: 0, dueAtMs: 0 });

	useFrameCallback(({ timestamp }) => {
		"worklet";
		const { index, dueAtMs } = nextFrame.get();
		if (!animation || timestamp < dueAtMs || index === animation.getFrameCount()) return;
		const previousFrame = frame.get();
		frame.set(animation.getCurrentFrame());
		previousFrame?.dispose();
		nextFrame.set({ index: index + 1, dueAtMs: timestamp + animation.currentFrameDuration() });
		animation.decodeNextFrame();

		if (index === 1) scheduleOnRN(onFirstFrameDrawn);
		if (index === animation.getFrameCount() - 1) scheduleOnRN(onEnd);
	});

	return (
		<Canvas style={StyleSheet.absoluteFill}>
			<Image image={frame} width={size} height={size} />
		</Canvas>
	);
}
