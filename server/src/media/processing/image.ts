import { join } from "node:path";
import { ApiError } from "@tern/protocol/errors";
import { MAX_IMAGE_PIXELS } from "@tern/protocol/media";
import { fileTypeFromFile } from "file-type";
import sharp from "sharp";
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

/** Returns the path of a small still copy of an image. */
export async function createThumbnail(imagePath: string, outputDirectory: string): Promise<string> {
	const thumbnailPath = join(outputDirectory, "thumbnail.webp");
	await sharp(imagePath)
		.resize(MAX_THUMBNAIL_EDGE, MAX_THUMBNAIL_EDGE, { fit: "inside", withoutEnlargement: true })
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
		.resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: "inside", withoutEnlargement: true })
		.toFormat(format, format === "png" ? {} : { quality: 86 })
		.toFile(path);
	return {
		path,
		mime: `image/${format}`,
		extension: format === "jpeg" ? "jpg" : format,
		thumbnailPath: await createThumbnail(path, outputDirectory),
		width,
		height: pageHeight ?? height,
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
