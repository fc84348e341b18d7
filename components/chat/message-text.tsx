import * as Linking from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Span } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { splitLinks } from "@/src/utils/links";
import { showErrorToast } from "@/src/utils/toast";

interface MessageTextProps {
	text: string;
	isOwn: boolean;
	/** Inline content after the last word. */
	trailing?: ReactNode;
}

/** A message's text with tappable links. Nothing else in it is interpreted. */
export function MessageText({ text, isOwn, trailing }: MessageTextProps): ReactNode {
	return (
		<UserText text={text} color={isOwn ? "onPrimary" : "textPrimary"}>
			{splitLinks(text).map(({ text: segmentText, url, startIndex }) =>
				url ? (
					<Span
						key={startIndex}
						role="link"
						color={isOwn ? "accentOnPrimary" : "accent"}
						style={styles.link}
						onPress={() => Linking.openURL(url).catch(showErrorToast)}
					>
						{segmentText}
					</Span>
				) : (
					segmentText
				),
			)}
			{trailing}
		</UserText>
	);
}

const styles = StyleSheet.create({
	link: { textDecorationLine: "underline" },
});
