import sharp, { type OverlayOptions } from "sharp";

const COLUMN_COUNT = 12;
const CELL_SIZE = 128;
const BACKGROUNDS = ["#fff", "#000"];
/** Each cell shows the emoji at message size and at reaction size. */
const SAMPLES = [
	{ size: 88, offset: 10 },
	{ size: 22, offset: 98 },
];

/** Draws every still once on each background. */
export async function writeContactSheet(stillPaths: string[], outputPath: string): Promise<void> {
	const width = COLUMN_COUNT * CELL_SIZE;
	const height = Math.ceil(stillPaths.length / COLUMN_COUNT) * CELL_SIZE;
	const layers: OverlayOptions[] = [];

	for (const [backgroundIndex, background] of BACKGROUNDS.entries()) {
		const top = backgroundIndex * height;
		layers.push({ input: { create: { width, height, channels: 3, background } }, left: 0, top });
		for (const [index, path] of stillPaths.entries()) {
			for (const { size, offset } of SAMPLES) {
				layers.push({
					input: await sharp(path).resize(size).png().toBuffer(),
					left: (index % COLUMN_COUNT) * CELL_SIZE + offset,
					top: top + Math.floor(index / COLUMN_COUNT) * CELL_SIZE + offset,
				});
			}
		}
	}

	await sharp({ create: { width, height: height * BACKGROUNDS.length, channels: 3, background: "#000" } })
		.composite(layers)
		.webp({ quality: 90, smartSubsample: true })
		.toFile(outputPath);
}
