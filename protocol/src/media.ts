import { z } from "zod";
import { ApiError, createFieldError } from "./errors";
import { PLAN_RULES, type Plan } from "./plans";
import { createRequiredTextSchema, idSchema } from "./text";

export const MEDIA_KINDS = ["image", "video", "voice", "file"] as const;
export const MAX_VOICE_DURATION_MS = 15 * 60_000;
export const MAX_IMAGE_PIXELS = 100_000_000;
export const WAVEFORM_LENGTH = 32;
export const MAX_WAVEFORM_LEVEL = 100;
const MAX_FILE_NAME_LENGTH = 255;
const ELONGATED_ASPECT_RATIO = 2;
const MAX_EDGE_FACTOR = 3;

export type MediaKind = (typeof MEDIA_KINDS)[number];
/** Only images and videos have a thumbnail. */
export type MediaVariant = "original" | "thumbnail";

/** What is known about a file. A device fills this in for an attachment that it has yet to upload. */
export interface MediaProperties {
	kind: MediaKind;
	mime: string;
	bytes: number;
	fileName: string;
	/** As displayed, after rotation. */
	width: number | null;
	height: number | null;
	/** An image has one only when it is animated. */
	durationMs: number | null;
	/** The loudness of a voice message over time, each value 0 to `MAX_WAVEFORM_LEVEL`. */
	waveform: number[] | null;
}

export interface Media extends MediaProperties {
	id: string;
	ownerId: string;
}

/** The text fields of a multipart upload, or the metadata of a tus upload. */
export const uploadMetadataSchema = z.object({
	kind: z.enum(MEDIA_KINDS),
	// Direction overrides can disguise an extension.
	fileName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH).overwrite((name) =>
		name.replace(/[/\\\p{Cc}\u202d\u202e]/gu, "_"),
	),
	waveform: z
		.string()
		.transform((levels) => levels.split(",").map(Number))
		.pipe(z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(WAVEFORM_LENGTH))
		.optional(),
});

export const setAvatarSchema = z.object({ mediaId: idSchema.nullable() });

export const GALLERY_KINDS = {
	visual: ["image", "video"],
	file: ["file"],
	voice: ["voice"],
} satisfies Record<string, MediaKind[]>;

export const listGallerySchema = z.object({
	category: z.enum(["visual", "file", "voice"]).default("visual"),
	beforeSequence: z.coerce.number().pipe(z.int32().nonnegative()).optional(),
});

export type UploadMetadata = z.infer<typeof uploadMetadataSchema>;
export type ListGalleryInput = z.infer<typeof listGallerySchema>;
export type GalleryCategory = ListGalleryInput["category"];

export function createFileTooLargeError(plan: Plan): ApiError {
	return new ApiError(
		"file_too_large",
		`file exceeds maxFileBytes=${PLAN_RULES[plan].maxFileBytes} for plan "${plan}"`,
	);
}

/** Throws unless a user on `plan` may upload a file of `bytes`. */
export function checkFileSize(bytes: number, plan: Plan): void {
	if (bytes === 0) throw createFieldError("file", "is empty", "file_empty");
	if (bytes > PLAN_RULES[plan].maxFileBytes) throw createFileTooLargeError(plan);
}

/** Raises `maxEdge` for a panorama or a long screenshot, so that a resized copy stays legible at the same pixel count. */
export function getLongEdgeLimit({ width, height }: { width: number; height: number }, maxEdge: number): number {
	const elongation = Math.max(width / height, height / width) / ELONGATED_ASPECT_RATIO;
	return Math.round(maxEdge * Math.min(Math.sqrt(Math.max(elongation, 1)), MAX_EDGE_FACTOR));
}
