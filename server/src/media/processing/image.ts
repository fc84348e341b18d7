import { join } from "node:path";
import { ApiError } from "@tern/protocol/errors";
import { getLongEdgeLimit, MAX_IMAGE_PIXELS } from "@tern/protocol/media";
import { sum } from "es-toolkit";
import { fileTypeFromFile } from "file-type";
import sharp, { type ResizeOptions } from "sharp";
import { convertHeic } from "./heic";
import { createUnreadableMediaError, type ProcessedFile } from "./processed-file";

type OutputFormat = "jpeg" | "png" | "webp";

const MAX_IMAGE_EDGE = 4096;
const MAX_THUMBNAIL_EDGE = 720;

/** By detected type. SVG is absent on purpose: it can hold scripts and references to other files. */
const OUTPUT_FORMATS: Record<string, OutputFormat> = {
	jpg: "jpeg",
	heic: "jpeg",
	avif: "jpeg",
	tif: "jpeg",
	png: "png",
	apng: "png",
	gif: "webp",
	webp: "webp",
};

// Each file is read once, and the cache would keep deleted uploads open.
sharp.cache(false);

async function getResizeOptions(imagePath: string, maxEdge: number): Promise<ResizeOptions> {
	const edge = getLongEdgeLimit(await sharp(imagePath).metadata(), maxEdge);
	return { width: edge, height: edge, fit: "inside", withoutEnlargement: true };
}

/** Returns the path of a small still copy of an image. */
export async function createThumbnail(imagePath: string, outputDirectory: string): Promise<string> {
	const thumbnailPath = join(outputDirectory, "thumbnail.webp");
	await sharp(imagePath)
		.resize(await getResizeOptions(imagePath, MAX_THUMBNAIL_EDGE))
		.webp({ quality: 80, effort: 2 })
		.toFile(thumbnailPath);
	return thumbnailPath;
}

/** Reads only the header. */
async function checkPixelCount(imagePath: string, isAnimated: boolean): Promise<void> {
	const { width, height } = await sharp(imagePath, { animated: isAnimated, limitInputPixels: false }).metadata();
	if (width * height > MAX_IMAGE_PIXELS)
		throw new ApiError("image_too_large", `pixelCount=${width * height} exceeds maxPixels=${MAX_IMAGE_PIXELS}`);
}

/** sharp writes no metadata unless asked to, so this also removes the location. */
async function encodeImage(inputPath: string, outputDirectory: string, format: OutputFormat): Promise<ProcessedFile> {
	const path = join(outputDirectory, "image");
	const { width, height, pageHeight } = await sharp(inputPath, { animated: format === "webp", failOn: "error" })
		.autoOrient()
		.resize(await getResizeOptions(inputPath, MAX_IMAGE_EDGE))
		// JPEG has no transparency, and would show it as black.
		.flatten(format === "jpeg" && { background: "white" })
		.toFormat(format, format === "png" ? {} : { quality: 86 })
		.toFile(path);
	const { pages = 1, delay = [] } = await sharp(path).metadata();
	return {
		path,
		mime: `image/${format}`,
		extension: format === "jpeg" ? "jpg" : format,
		thumbnailPath: await createThumbnail(path, outputDirectory),
		width,
		height: pageHeight ?? height,
		durationMs: pages > 1 ? sum(delay) : undefined,
	};
}

export async function processImage(inputPath: string, outputDirectory: string): Promise<ProcessedFile> {
	const detectedType = (await fileTypeFromFile(inputPath))?.ext ?? "unknown";
	const format = OUTPUT_FORMATS[detectedType];
	if (!format) throw createUnreadableMediaError(`has type "${detectedType}", which is not a supported image`);
	try {
		await checkPixelCount(inputPath, format === "webp");
		const decodablePath = detectedType === "heic" ? await convertHeic(inputPath, outputDirectory) : inputPath;
		return await encodeImage(decodablePath, outputDirectory, format);
	} catch (error) {
		throw error instanceof ApiError ? error : createUnreadableMediaError("is a truncated or corrupt image");
	}
}
