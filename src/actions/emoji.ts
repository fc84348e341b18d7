import { uniq } from "es-toolkit/array/uniq";
import type { AppClient } from "@/src/client";
import type { SkinTone } from "@/src/utils/skin-tones";

const MAX_RECENT_EMOJI_COUNT = 32;

export function addRecentEmoji({ stores }: AppClient, emojiCode: string): void {
	stores.recentEmojiCodes.set(uniq([emojiCode, ...stores.recentEmojiCodes.get()]).slice(0, MAX_RECENT_EMOJI_COUNT));
}

export function setSkinTone({ stores }: AppClient, skinTone: SkinTone): void {
	stores.skinTone.set(skinTone);
}
