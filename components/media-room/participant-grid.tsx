import { chunk } from "es-toolkit/array/chunk";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { rankParticipants } from "@/src/calls/media-room/subscriptions";
import { SPACING } from "@/theme/metrics";
import { LocalTile, RemoteTile } from "./video-tile";

/** The other participants on one page. The user's own tile is on every page. */
const PAGE_SIZE = 5;
const COMPACT_PAGE_SIZE = 3;

function getCellSize(tileCount: number, isCompact: boolean): ViewStyle {
	const columnCount = isCompact || tileCount > 2 ? 2 : 1;
	return { width: `${100 / columnCount}%`, height: `${100 / Math.ceil(tileCount / columnCount)}%` };
}

interface ParticipantGridProps {
	/** For the lower half of the screen: fewer tiles, always side by side. */
	isCompact?: boolean;
}

/** Shows one page of tiles at a time, so only that page's video is downloaded. The latest speakers are on the first. */
export function ParticipantGrid({ isCompact = false }: ParticipantGridProps): ReactNode {
	const { t } = useTranslation();
	const { mediaRoom } = useClient().stores;
	const participants = useStoreValue(mediaRoom.participants);
	const recentSpeakerIds = useStoreValue(mediaRoom.recentSpeakerIds);
	const [selectedPageIndex, setSelectedPageIndex] = useState(0);

	const pages = chunk(rankParticipants(participants, recentSpeakerIds), isCompact ? COMPACT_PAGE_SIZE : PAGE_SIZE);
	const pageIndex = Math.max(0, Math.min(selectedPageIndex, pages.length - 1));
	// Within a page, tiles keep their order whoever speaks.
	const visibleParticipants = participants.filter((participant) => pages[pageIndex]?.includes(participant));
	const cellStyle = [styles.cell, getCellSize(visibleParticipants.length + 1, isCompact)];
	const layer = isCompact || visibleParticipants.length > 1 ? "medium" : "high";

	const showPreviousPage = (): void => setSelectedPageIndex(pageIndex - 1);
	const showNextPage = (): void => setSelectedPageIndex(pageIndex + 1);
	const swipeGesture = Gesture.Race(
		Gesture.Fling().runOnJS(true).direction(Directions.RIGHT).onStart(showPreviousPage),
		Gesture.Fling().runOnJS(true).direction(Directions.LEFT).onStart(showNextPage),
	);

	return (
		<View style={styles.container}>
			<GestureDetector gesture={swipeGesture}>
				<View collapsable={false} style={styles.grid}>
					{visibleParticipants.map((participant) => (
						<View key={participant.user.id} style={cellStyle}>
							<RemoteTile participant={participant} layer={layer} variant="grid" />
						</View>
					))}
					<View style={cellStyle}>
						<LocalTile variant="grid" />
					</View>
				</View>
			</GestureDetector>
			{pages.length > 1 && (
				<View style={styles.pager}>
					<IconButton
						icon={ChevronLeft}
						label={t("mediaRoom.previousPage")}
						variant="plain"
						disabled={pageIndex === 0}
						onPress={showPreviousPage}
					/>
					<Text variant="caption" color="textSecondary">
						{t("mediaRoom.page", { pageNumber: pageIndex + 1, pageCount: pages.length })}
					</Text>
					<IconButton
						icon={ChevronRight}
						label={t("mediaRoom.nextPage")}
						variant="plain"
						disabled={pageIndex === pages.length - 1}
						onPress={showNextPage}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	grid: { flex: 1, flexDirection: "row", flexWrap: "wrap", marginHorizontal: SPACING.md },
	cell: { flexGrow: 1, padding: SPACING.xs },
	pager: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
