import { getEmojiText } from "@tern/protocol/emoji";
import { type RefObject, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { removeLastCharacter } from "@/src/utils/emoji-text";
import { useHardwareBack } from "./useHardwareBack";

export interface EmojiInput {
	isPanelOpen: boolean;
	cursorIndex: number;
	inputProps: Pick<TextInputProps, "selection" | "onSelectionChange" | "onFocus">;
	togglePanel(): void;
	insertEmoji(emojiCode: string): void;
	deleteBackward(): void;
}

/** Swaps a text input's keyboard with the emoji panel, which then edits `text` at the cursor. */
export function useEmojiInput(
	inputRef: RefObject<TextInput | null>,
	text: string,
	changeText: (text: string) => void,
): EmojiInput {
	const [isPanelOpen, setIsPanelOpen] = useState(false);
	const [selection, setSelection] = useState({ start: Infinity, end: Infinity });
	const start = Math.min(selection.start, text.length);
	const end = Math.min(selection.end, text.length);

	useHardwareBack(isPanelOpen ? () => setIsPanelOpen(false) : undefined);

	function replaceUpToCursor(prefix: string): void {
		changeText(prefix + text.slice(end));
		setSelection({ start: prefix.length, end: prefix.length });
	}

	return {
		isPanelOpen,
		cursorIndex: end,
		inputProps: {
			// Controlled only while the panel is open: a controlled selection interrupts the keyboard's composition.
			selection: isPanelOpen ? { start, end } : undefined,
			onSelectionChange: isPanelOpen ? undefined : (event) => setSelection(event.nativeEvent.selection),
			onFocus: () => setIsPanelOpen(false),
		},
		togglePanel() {
			if (isPanelOpen) inputRef.current?.focus();
			else inputRef.current?.blur();
			setIsPanelOpen(!isPanelOpen);
		},
		insertEmoji(emojiCode) {
			replaceUpToCursor(text.slice(0, start) + getEmojiText(emojiCode));
		},
		deleteBackward() {
			const prefix = text.slice(0, start);
			replaceUpToCursor(start === end ? removeLastCharacter(prefix) : prefix);
		},
	};
}
