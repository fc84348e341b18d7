import { splitAnimatedEmoji } from "@tern/protocol/emoji";
import { Fragment, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { limitAnimatedEmoji } from "@/src/utils/emoji-text";
import { Emoji } from "./emoji";

const EMOJI_SIZE = 21;
/** An inline view rests on the baseline. The rest of the emoji hangs below it, so the line keeps its height. */
const EMOJI_ASCENT = 16;

interface EmojiTextProps {
	text: string;
	/** Renders each run of text between 3D emoji. */
	renderText(text: string): ReactNode;
}

/** Body text with its 3D emoji drawn inline. It goes inside a `Text`. */
export function EmojiText({ text, renderText }: EmojiTextProps): ReactNode {
	return splitAnimatedEmoji(limitAnimatedEmoji(text)).map((segment) =>
		segment.emoji ? (
			<InlineEmoji key={segment.startIndex} emojiCode={segment.emoji.code} />
		) : (
			<Fragment key={segment.startIndex}>{renderText(segment.text)}</Fragment>
		),
	);
}

function InlineEmoji({ emojiCode }: { emojiCode: string }): ReactNode {
	const { fontScale } = useWindowDimensions();
	return (
		<View style={{ width: EMOJI_SIZE * fontScale, height: EMOJI_ASCENT * fontScale }}>
			<View style={{ position: "absolute" }}>
				<Emoji emojiCode={emojiCode} size={EMOJI_SIZE * fontScale} playKey={emojiCode} />
			</View>
		</View>
	);
}
