import type { MediaProperties } from "@tern/protocol/media";
import type { Message } from "@tern/protocol/messages";
import { t } from "i18next";
import { formatDay, formatTime } from "./dates";

const SIZE_UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;

/** "2.4 MB" */
export function formatFileSize(bytes: number): string {
	const exponent = bytes > 0 ? Math.min(Math.floor(Math.log2(bytes) / 10), SIZE_UNITS.length - 1) : 0;
	const size = bytes / 1024 ** exponent;
	return t(`media.size.${SIZE_UNITS[exponent] ?? "bytes"}`, { size: Number(size.toFixed(size < 10 ? 1 : 0)) });
}

/** "0:09" or "1:02:09". */
export function formatMediaDuration(durationMs: number): string {
	const seconds = Math.floor(durationMs / 1000);
	const minutes = Math.floor(seconds / 60);
	const formatPart = (value: number): string => String(value % 60).padStart(2, "0");
	if (minutes < 60) return `${minutes}:${formatPart(seconds)}`;
	return `${Math.floor(minutes / 60)}:${formatPart(minutes)}:${formatPart(seconds)}`;
}

/** "pdf", or "" for a name without a plain extension. */
export function getFileExtension(fileName: string): string {
	return fileName.match(/\.([a-z0-9]{1,8})$/i)?.[1]?.toLowerCase() ?? "";
}

/** "2.4 MB · PDF" */
export function formatFileDetails({ bytes, fileName }: MediaProperties): string {
	return [formatFileSize(bytes), getFileExtension(fileName).toUpperCase()].filter(Boolean).join(" · ");
}

/** "📷 Photo", with the caption in place of the kind when there is one. */
export function getMediaPreview({ kind, fileName }: MediaProperties, caption: string | null): string {
	return t(`media.preview.${kind}`, { text: caption ?? (kind === "file" ? fileName : t(`media.kind.${kind}`)) });
}

/** "Today at 9:31" */
export function formatSentAt({ createdAt }: Message): string {
	return t("media.sentAt", { day: formatDay(createdAt), time: formatTime(createdAt) });
}
