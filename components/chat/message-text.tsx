import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EmojiText } from "@/components/emoji/emoji-text";
import { MentionText } from "@/components/groups/mention-text";
import { Span } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useOpenLink } from "@/hooks/useOpenLink";
import { splitLinks } from "@/src/utils/links";

interface MessageTextProps {
	text: string;
	isOwn: boolean;
	/** Inline content after the last word. */
	trailing?: ReactNode;
}

/** A message's text with tappable links. Nothing else in it is interpreted. */
export function MessageText({ text, isOwn, trailing }: MessageTextProps): ReactNode {
	const openLink = useOpenLink();

	function renderText(plainText: string): ReactNode {
		return splitLinks(plainText).map(({ text: segmentText, url, startIndex }) =>
			url ? (
				<Span
					key={startIndex}
					role="link"
					color={isOwn ? "accentOnPrimary" : "accent"}
					style={styles.link}
					onPress={() => openLink(url)}
				>
					{segmentText}
				</Span>
			) : (
				<MentionText key={startIndex} text={segmentText} color={isOwn ? "accentOnPrimary" : "accent"} />
			),
		);
	}

	return (
		<UserText text={text} color={isOwn ? "onPrimary" : "textPrimary"}>
			<EmojiText text={text} renderText={renderText} />
			{trailing}
		</UserText>
	);
}

const styles = StyleSheet.create({
	link: { textDecorationLine: "underline" },
});
