// Renders every 3D emoji, or only those named: npm run build:emoji -- :fire: :thumbs_up:

import { findAnimatedEmoji } from "@tern/protocol/emoji";
import { ANIMATED_EMOJI, type AnimatedEmoji } from "@tern/protocol/emoji-catalog";
import sharp from "sharp";
import { writeContactSheet } from "./emoji/contact-sheet.mjs";
import { getBaseName, readProgram } from "./emoji/program.mjs";
import { startRenderer } from "./emoji/renderer.mjs";

const OUTPUT_SIZE = 256;
/** Supersampling smooths the edges where one part overlaps another. */
const RENDER_SIZE = 2 * OUTPUT_SIZE;
const FRAME_COUNT = 24;
/** Just under three refreshes of a 60 Hz display. */
const FRAME_DURATION_MS = 48;

function parseEmojiCode(code: string): AnimatedEmoji {
	const emoji = findAnimatedEmoji(code);
	if (!emoji) throw new Error(`code="${code}" is not in ANIMATED_EMOJI; expected a code such as ":fire:"`);
	return emoji;
}

function getStillPath(emoji: AnimatedEmoji): string {
	return `assets/emoji/stills/${getBaseName(emoji)}.webp`;
}

/** True if the artwork reaches an edge of the frame. */
async function isClipped(frame: Buffer): Promise<boolean> {
	const alphas = await sharp(frame).extractChannel("alpha").raw().toBuffer();
	const edges = [0, OUTPUT_SIZE - 1];
	return alphas.some(
		(alpha, index) =>
			alpha > 127 && (edges.includes(index % OUTPUT_SIZE) || edges.includes(Math.floor(index / OUTPUT_SIZE))),
	);
}

async function writeAssets(emoji: AnimatedEmoji, renderedFrames: Buffer[]): Promise<void> {
	const frames = await Promise.all(renderedFrames.map((frame) => sharp(frame).resize(OUTPUT_SIZE).toBuffer()));
	await sharp(frames[0]).webp({ quality: 85, smartSubsample: true }).toFile(getStillPath(emoji));
	const { size } = await sharp(frames, { join: { animated: true } })
		.webp({ quality: 68, alphaQuality: 30, delay: frames.map(() => FRAME_DURATION_MS) })
		.toFile(`assets/emoji/${getBaseName(emoji)}.webp`);
	console.log(`${emoji.code} ${Math.round(size / 1024)} KB`);

	const clippedFrameIndex = (await Promise.all(frames.map(isClipped))).indexOf(true);
	if (clippedFrameIndex >= 0) {
		console.error(`${emoji.code} is clipped at frameIndex=${clippedFrameIndex}`);
		process.exitCode = 1;
	}
}

const requestedEmoji = process.argv.slice(2).map(parseEmojiCode);
const renderer = await startRenderer();
try {
	for (const emoji of requestedEmoji.length > 0 ? requestedEmoji : ANIMATED_EMOJI) {
		const program = await readProgram(emoji);
		await writeAssets(emoji, await renderer.renderFrames({ program, size: RENDER_SIZE, frameCount: FRAME_COUNT }));
	}
} finally {
	await renderer.close();
}
await writeContactSheet(ANIMATED_EMOJI.map(getStillPath), "docs/images/emoji.webp");
