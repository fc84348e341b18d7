import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";
import { createEmojiRows, type EmojiRow } from "@/src/utils/emoji-rows";
import type { EmojiCategory, EmojiSection } from "@/src/utils/emoji-sections";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";
import { EmojiCategoryTabs } from "./emoji-category-tabs";
import { EmojiCell, type EmojiCellProps } from "./emoji-cell";

const ROW_PADDING = SPACING.md;

interface EmojiGridProps extends Omit<EmojiCellProps, "option" | "size"> {
	sections: EmojiSection[];
	minCellSize: number;
}

/** One scrolling list of every section, under tabs that follow and control the scroll position. */
export function EmojiGrid({ sections, minCellSize, ...cellProps }: EmojiGridProps): ReactNode {
	const { t } = useTranslation();
	const listRef = useRef<FlatList<EmojiRow>>(null);
	const [width, setWidth] = useState(useWindowDimensions().width);
	const categories = sections.flatMap((section) => section.category ?? []);
	const [selectedCategory, setSelectedCategory] = useState(categories[0]);
	const [listHeight, setListHeight] = useState(0);

	const rowWidth = width - 2 * ROW_PADDING;
	const columnCount = Math.max(1, Math.floor(rowWidth / minCellSize));
	const cellSize = rowWidth / columnCount;
	const rows = createEmojiRows(sections, columnCount, cellSize);

	function getCategoryOffset(category: EmojiCategory | undefined): number {
		return rows.find((row) => row.category === category)?.offset ?? 0;
	}

	function handleSelectCategory(category: EmojiCategory): void {
		playHaptic("selection");
		setSelectedCategory(category);
		listRef.current?.scrollToOffset({ offset: getCategoryOffset(category), animated: false });
	}

	function handleScroll(scrollOffset: number): void {
		const topRow = rows.find((row) => row.offset + row.height / 2 > scrollOffset);
		if (topRow) setSelectedCategory(topRow.category);
	}

	function renderRow({ category, options, height }: EmojiRow): ReactElement {
		return (
			<View style={[styles.row, { height }]}>
				{options?.map((option) => (
					<EmojiCell key={option.emojiCode} option={option} size={cellSize} {...cellProps} />
				))}
				{!options && category && (
					<Text
						role="heading"
						variant="caption"
						weight="medium"
						color="textSecondary"
						maxFontSizeMultiplier={1.5}
						style={styles.heading}
					>
						{t(`emoji.categories.${category}`)}
					</Text>
				)}
			</View>
		);
	}

	return (
		<View style={styles.container}>
			{categories.length > 0 && (
				<EmojiCategoryTabs
					categories={categories}
					selectedCategory={selectedCategory}
					onSelect={handleSelectCategory}
				/>
			)}
			<FlatList
				ref={listRef}
				data={rows}
				keyExtractor={(row) => String(row.offset)}
				renderItem={({ item }) => renderRow(item)}
				getItemLayout={(_, index) => ({ index, offset: rows[index]?.offset ?? 0, length: rows[index]?.height ?? 0 })}
				windowSize={5}
				onLayout={({ nativeEvent: { layout } }) => {
					setWidth(layout.width);
					setListHeight(layout.height);
				}}
				onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
				keyboardShouldPersistTaps="always"
				// Lets the last category scroll to the top.
				contentContainerStyle={{ minHeight: getCategoryOffset(categories.at(-1)) + listHeight }}
				ListEmptyComponent={
					<Text variant="bodySmall" color="textSecondary" isCentered style={styles.emptyText}>
						{t("emoji.noResults")}
					</Text>
				}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	row: { flexDirection: "row", alignItems: "flex-end", paddingHorizontal: ROW_PADDING },
	heading: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xxs },
	emptyText: { padding: SPACING.xxxl },
});
