import { uniq } from "es-toolkit";
import type { Track } from "./convert-tracks";
import type { ScreenShare } from "./queries";

export const FULL_FRAME = { x: 0, y: 0, width: 1280, height: 720 };

/** One video in a segment's picture. */
export interface Layer {
	path: string;
	offsetMs: number;
	rectangle: typeof FULL_FRAME;
	/** Set for a screen, which is shown for as long as it is shared, even when it sends no new frames. */
	share?: ScreenShare;
}

function getTileRectangle(index: number, tileCount: number): typeof FULL_FRAME {
	const columnCount = Math.min(tileCount, 2);
	const width = FULL_FRAME.width / columnCount;
	const height = FULL_FRAME.height / Math.ceil(tileCount / columnCount);
	return { x: (index % columnCount) * width, y: Math.floor(index / columnCount) * height, width, height };
}

interface LayoutInput {
	tracks: Track[];
	/** The time of the segment's first packet. */
	originMs: number;
	shares: ScreenShare[];
	/** The last picture of the previous segment, when a screen share continues from it. */
	previousFramePath?: string;
}

/** Returns the layers from bottom to top. A shared screen covers the tiles. */
export function layOutSegment({ tracks, originMs, shares, previousFramePath }: LayoutInput): Layer[] {
	function listVideos(userId: string, source: Track["source"]): Pick<Layer, "path" | "offsetMs">[] {
		return tracks
			.filter((track) => track.userId === userId && track.source === source)
			.map(({ path, startMs }) => ({ path, offsetMs: startMs - originMs }))
			.sort((first, second) => first.offsetMs - second.offsetMs);
	}

	// Sorted, so that tiles keep their order from one segment to the next.
	const tileUserIds = uniq(tracks.filter(({ source }) => source === "camera").map(({ userId }) => userId)).sort();
	const tileLayers = tileUserIds.flatMap((userId, index) =>
		listVideos(userId, "camera").map((video) => ({ ...video, rectangle: getTileRectangle(index, tileUserIds.length) })),
	);
	const screenLayers = shares.flatMap((share) => {
		const stills = previousFramePath && share.startMs < 0 ? [{ path: previousFramePath, offsetMs: 0 }] : [];
		return [...stills, ...listVideos(share.userId, "screen")].map((video) => ({
			...video,
			rectangle: FULL_FRAME,
			share,
		}));
	});
	return [...tileLayers, ...screenLayers];
}
