import { findAnimatedEmoji } from "@tern/protocol/emoji";
import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";

interface ReactionEmojiProps {
	/** One Unicode emoji or a `:code:`. */
	emojiCode: string;
	/** The side of the square that the emoji fills. */
	size: number;
}

/** Draws every reaction emoji: in chips, the reaction bar and message info. */
export function ReactionEmoji({ emojiCode, size }: ReactionEmojiProps): ReactNode {
	return (
		<Text allowFontScaling={false} isCentered style={{ minWidth: size, fontSize: size * 0.8, lineHeight: size }}>
			{findAnimatedEmoji(emojiCode)?.unicode ?? emojiCode}
		</Text>
	);
}
