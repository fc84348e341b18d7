import {
	Canvas,
	Image,
	loadData,
	type SkAnimatedImage,
	type SkData,
	type SkImage,
	Skia,
} from "@shopify/react-native-skia";
import type { AnimatedEmojiCode } from "@tern/protocol/emoji-catalog";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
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

/** Skia's own hooks leave the rejection unhandled when the file cannot be read. */
function useAnimation(code: AnimatedEmojiCode, onFailure: () => void): SkAnimatedImage | null {
	const [animation, setAnimation] = useState<SkAnimatedImage | null>(null);
	const handleFailure = useEffectEvent(onFailure);

	useEffect(() => {
		let isCancelled = false;
		void loadData(EMOJI_ANIMATIONS[code], decodeAnimation)
			.catch(() => null)
			.then((loadedAnimation) => {
				if (isCancelled) return;
				if (loadedAnimation) setAnimation(loadedAnimation);
				else handleFailure();
			});
		return () => {
			isCancelled = true;
		};
	}, [code]);

	return animation;
}

/** Plays one loop, decoding a frame at a time on the UI thread. */
export function EmojiAnimation({ code, size, onFirstFrameDrawn, onEnd }: EmojiAnimationProps): ReactNode {
	const animation = useAnimation(code, onEnd);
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
