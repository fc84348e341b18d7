import type { Message } from "@tern/protocol/messages";
import { foldMessageText } from "@tern/protocol/search";
import { compact } from "es-toolkit/array/compact";
import { memoize } from "es-toolkit/function/memoize";

/** A character with the marks, Hangul vowels and finals, and kana voicing signs that fold together with it. */
const CLUSTER = /.(?:\p{M}|[\u1160-\u11ff\uff9e\uff9f])*/gu;
/** A match up to this index fits in a row without cutting the start of the text. */
const MAX_UNCUT_MATCH_INDEX = 30;
const LEADING_CLUSTER_COUNT = 16;
const MAX_CLUSTER_COUNT = 160;

const foldCluster = memoize((cluster: string) => (cluster === " " ? " " : foldMessageText(cluster)));

export interface ExcerptSegment {
	text: string;
	startIndex: number;
	isMatch: boolean;
}

/** Returns the body, poll question or file name that contains all of `terms`. */
export function findMatchingText({ body, poll, media }: Message, terms: string[]): string | undefined {
	return compact([body, poll?.question, media?.kind === "file" && media.fileName]).find((text) => {
		const foldedText = foldMessageText(text);
		return terms.every((term) => foldedText.includes(term));
	});
}

/** Folding changes lengths ("ß" becomes "ss"), so matches are mapped back cluster by cluster. */
function findMatchingClusterIndexes(clusters: string[], terms: string[]): Set<number> {
	const foldedClusters = clusters.map(foldCluster);
	const foldedText = foldedClusters.join("");
	const clusterIndexByOffset = foldedClusters.flatMap(({ length }, index) => Array<number>(length).fill(index));
	const matchingIndexes = new Set<number>();
	for (const term of terms) {
		for (let offset = foldedText.indexOf(term); offset >= 0; offset = foldedText.indexOf(term, offset + term.length)) {
			for (const index of clusterIndexByOffset.slice(offset, offset + term.length)) matchingIndexes.add(index);
		}
	}
	return matchingIndexes;
}

/** One line of `text` that starts shortly before its first match. */
export function createExcerpt(text: string, terms: string[]): ExcerptSegment[] {
	const clusters: string[] = text.replace(/\s+/g, " ").match(CLUSTER) ?? [];
	const matchingIndexes = findMatchingClusterIndexes(clusters, terms);
	const firstMatchIndex = clusters.findIndex((_, index) => matchingIndexes.has(index));
	let startIndex = firstMatchIndex > MAX_UNCUT_MATCH_INDEX ? firstMatchIndex - LEADING_CLUSTER_COUNT : 0;
	const spaceIndex = clusters.indexOf(" ", startIndex - 1);
	if (startIndex > 0 && spaceIndex >= 0 && spaceIndex < firstMatchIndex) startIndex = spaceIndex + 1;

	const segments: ExcerptSegment[] = startIndex > 0 ? [{ text: "…", startIndex: 0, isMatch: false }] : [];
	for (const [offset, cluster] of clusters.slice(startIndex, startIndex + MAX_CLUSTER_COUNT).entries()) {
		const isMatch = matchingIndexes.has(startIndex + offset);
		const lastSegment = segments.at(-1);
		if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
		else segments.push({ text: cluster, startIndex: startIndex + offset, isMatch });
	}
	return segments;
}
