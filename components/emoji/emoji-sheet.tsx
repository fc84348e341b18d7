import type { ReactNode } from "react";
import { Sheet } from "@/components/ui/sheet";
import { EmojiPanel } from "./emoji-panel";

const PANEL_HEIGHT = 440;

interface EmojiSheetProps {
	onSelect(emojiCode: string): void;
	onClose(): void;
}

export function EmojiSheet({ onSelect, onClose }: EmojiSheetProps): ReactNode {
	return (
		<Sheet onClose={onClose}>
			<EmojiPanel height={PANEL_HEIGHT} onSelect={onSelect} />
		</Sheet>
	);
}
