import Keyboard from "lucide-react-native/icons/keyboard";
import Smile from "lucide-react-native/icons/smile";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import type { EmojiInput } from "@/hooks/useEmojiInput";
import { SPACING } from "@/theme/metrics";
import { EmojiPanel } from "./emoji-panel";

/** About the height of a keyboard. */
const PANEL_HEIGHT_RATIO = 0.4;

interface ComposerEmojiProps {
	emojiInput: EmojiInput;
}

export function ComposerEmojiButton({ emojiInput: { isPanelOpen, togglePanel } }: ComposerEmojiProps): ReactNode {
	const { t } = useTranslation();
	return (
		<IconButton
			icon={isPanelOpen ? Keyboard : Smile}
			label={t(isPanelOpen ? "emoji.showKeyboard" : "emoji.showPanel")}
			variant="plain"
			onPress={togglePanel}
		/>
	);
}

export function ComposerEmojiPanel({ emojiInput }: ComposerEmojiProps): ReactNode {
	const { height } = useWindowDimensions();
	if (!emojiInput.isPanelOpen) return null;
	return (
		<View style={styles.panel}>
			<EmojiPanel
				height={height * PANEL_HEIGHT_RATIO}
				onSelect={emojiInput.insertEmoji}
				onBackspace={emojiInput.deleteBackward}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	// Cancels the composer's padding.
	panel: { marginTop: SPACING.xs, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md },
});
