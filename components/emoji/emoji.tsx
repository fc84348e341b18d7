import { findAnimatedEmoji } from "@tern/protocol/emoji";
import type { AnimatedEmojiCode } from "@tern/protocol/emoji-catalog";
import { Image } from "expo-image";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useEmojiPlayback } from "@/hooks/useEmojiPlayback";
import { getEmojiName } from "@/src/utils/emoji-sections";
import { EmojiAnimation } from "./emoji-animation";
import { EMOJI_STILLS } from "./emoji-assets";

interface EmojiProps {
	/** A 3D emoji's code, or one Unicode emoji. */
	emojiCode: string;
	/** The side of the square that the emoji fills. */
	size: number;
	/** A 3D emoji plays once for each new value, and is a still without one. */
	playKey?: string | number;
}

export function Emoji({ emojiCode, size, playKey }: EmojiProps): ReactNode {
	const code = findAnimatedEmoji(emojiCode)?.code;
	if (code) return <AnimatedEmojiView key={code} emojiCode={code} size={size} playKey={playKey} />;
	return (
		<Text allowFontScaling={false} isCentered style={{ minWidth: size, fontSize: size * 0.8, lineHeight: size }}>
			{emojiCode}
		</Text>
	);
}

/** A cached still image. The Skia canvas exists only during playback, so a screen can show hundreds. */
function AnimatedEmojiView({ emojiCode, size, playKey }: EmojiProps & { emojiCode: AnimatedEmojiCode }): ReactNode {
	const viewRef = useRef<View>(null);
	const { isPlaying, isStillVisible, hideStill, stopPlayback } = useEmojiPlayback(viewRef, playKey);
	const square = { width: size, height: size };

	return (
		<View
			ref={viewRef}
			accessible
			role="img"
			aria-label={getEmojiName(emojiCode)}
			style={[square, { pointerEvents: "none" }]}
		>
			<View aria-hidden collapsable={false} style={{ opacity: isStillVisible ? 1 : 0 }}>
				<Image source={EMOJI_STILLS[emojiCode]} cachePolicy="memory" style={square} />
			</View>
			{isPlaying && <EmojiAnimation code={emojiCode} size={size} onFirstFrameDrawn={hideStill} onEnd={stopPlayback} />}
		</View>
	);
}
