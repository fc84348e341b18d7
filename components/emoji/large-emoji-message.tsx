import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { type FooterContent, MessageFooter } from "@/components/chat/message-footer";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Emoji } from "./emoji";

const SINGLE_EMOJI_SIZE = 96;
const GROUPED_EMOJI_SIZE = 60;

interface LargeEmojiMessageProps {
	emojiCodes: string[];
	header: ReactNode;
	footer: FooterContent;
}

/** An emoji-only message, without a bubble. A tap replays it. */
export function LargeEmojiMessage({ emojiCodes, header, footer }: LargeEmojiMessageProps): ReactNode {
	const styles = useStyles();
	const [playCount, setPlayCount] = useState(1);
	const isOwn = footer.status !== undefined;
	const size = emojiCodes.length === 1 ? SINGLE_EMOJI_SIZE : GROUPED_EMOJI_SIZE;

	return (
		<View style={[styles.message, isOwn && styles.ownMessage]}>
			{header}
			<Pressable accessible={false} onPress={() => setPlayCount(playCount + 1)} style={styles.row}>
				{emojiCodes.map((emojiCode, index) => (
					// biome-ignore lint/suspicious/noArrayIndexKey: an emojiCode can repeat.
					<Emoji key={index} emojiCode={emojiCode} size={size} playKey={playCount} />
				))}
			</Pressable>
			<View style={[styles.footer, isOwn && styles.ownFooter]}>
				<MessageFooter {...footer} isOverlaid={false} />
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	message: { alignItems: "flex-start", gap: SPACING.xs, paddingVertical: SPACING.xs },
	ownMessage: { alignItems: "flex-end" },
	row: { flexDirection: "row", gap: SPACING.xxs },
	footer: {
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xxs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surface,
	},
	ownFooter: { backgroundColor: colors.primary },
}));
