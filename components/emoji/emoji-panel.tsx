import Delete from "lucide-react-native/icons/delete";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { addRecentEmoji, setSkinTone } from "@/src/actions/emoji";
import { type EmojiSet, getEmojiSections, searchEmoji } from "@/src/utils/emoji-sections";
import { playHaptic } from "@/src/utils/haptics";
import { addSkinTone } from "@/src/utils/skin-tones";
import { SIZE, SPACING } from "@/theme/metrics";
import { EmojiGrid } from "./emoji-grid";
import { SkinToneBar } from "./skin-tone-bar";

const EMOJI_SETS: EmojiSet[] = ["animated", "unicode"];
const MIN_CELL_SIZES = { animated: 58, unicode: SIZE.touchTarget, search: SIZE.touchTarget };
/** Low enough to fit above the keyboard on a small phone. */
const SEARCH_HEIGHT = 168;

interface EmojiPanelProps {
	height: number;
	onSelect(emojiCode: string): void;
	onBackspace?(): void;
}

/** The picker for 3D and Unicode emoji, with categories, recents, search and skin tones. */
export function EmojiPanel({ height, onSelect, onBackspace }: EmojiPanelProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const skinTone = useStoreValue(client.stores.skinTone);
	// Fixed while the panel is open, so that a selection does not move the grid under the finger.
	const [recentCodes] = useState(client.stores.recentEmojiCodes.get);
	const [emojiSet, setEmojiSet] = useState<EmojiSet>("animated");
	const [query, setQuery] = useState<string>();
	const [skinToneEmojiCode, setSkinToneEmojiCode] = useState<string>();
	const mode = query === undefined ? emojiSet : "search";

	function handleSelect(emojiCode: string): void {
		playHaptic("selection");
		setSkinToneEmojiCode(undefined);
		addRecentEmoji(client, emojiCode);
		onSelect(emojiCode);
	}

	function handleShowSkinTones(emojiCode: string): void {
		playHaptic("medium");
		setSkinToneEmojiCode(emojiCode);
	}

	function renderToolbar(): ReactNode {
		if (skinToneEmojiCode) {
			return (
				<SkinToneBar
					emojiCode={skinToneEmojiCode}
					onSelect={(selectedSkinTone) => {
						setSkinTone(client, selectedSkinTone);
						handleSelect(addSkinTone(skinToneEmojiCode, selectedSkinTone));
					}}
					onCancel={() => setSkinToneEmojiCode(undefined)}
				/>
			);
		}
		if (query !== undefined) {
			return (
				<>
					<SearchField label={t("emoji.search")} value={query} autoFocus onChangeText={setQuery} />
					<IconButton icon={X} label={t("common.cancel")} variant="plain" onPress={() => setQuery(undefined)} />
				</>
			);
		}
		return (
			<>
				<IconButton icon={Search} label={t("emoji.search")} variant="plain" onPress={() => setQuery("")} />
				<View style={styles.sets}>
					<SegmentedControl
						options={EMOJI_SETS.map((value) => ({ value, label: t(`emoji.sets.${value}`) }))}
						value={emojiSet}
						onChange={setEmojiSet}
					/>
				</View>
				{onBackspace && <IconButton icon={Delete} label={t("emoji.backspace")} variant="plain" onPress={onBackspace} />}
			</>
		);
	}

	return (
		<View
			role="group"
			aria-label={t("emoji.panel")}
			style={[styles.panel, { height: mode === "search" ? SEARCH_HEIGHT : height }]}
		>
			<View style={styles.toolbar}>{renderToolbar()}</View>
			<EmojiGrid
				// A new set or query starts at the top.
				key={`${emojiSet}:${query}`}
				sections={query === undefined ? getEmojiSections(emojiSet, recentCodes) : [{ options: searchEmoji(query) }]}
				minCellSize={MIN_CELL_SIZES[mode]}
				skinTone={skinTone}
				onSelect={handleSelect}
				onShowSkinTones={handleShowSkinTones}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { flexShrink: 1, gap: SPACING.xs },
	toolbar: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingHorizontal: SPACING.lg },
	sets: { flex: 1 },
});
