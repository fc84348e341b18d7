import type { FetchQueryOptions } from "@tanstack/react-query";
import { ApiError } from "@tern/protocol/errors";
import type { Message } from "@tern/protocol/messages";
import { orderBy } from "es-toolkit/array/orderBy";
import { pick } from "es-toolkit/object/pick";
import { runTransfer } from "@/src/api/transfers";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { FileDirectory, FilePath } from "@/src/services/files/types";
import type { CachedFile } from "@/src/stores/media-stores";
import { getServerTimeMs } from "@/src/stores/message-expiry";
import { getCachePathPrefix, type MediaSource } from "@/src/utils/media-sources";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";

const logger = getModuleLogger("media-cache");
const MAX_CACHE_BYTES = 512 * 1024 * 1024;
const MAX_CACHE_FILE_COUNT = 2_000;
const PRUNE_INTERVAL_MS = 60_000;
const FILE_QUERY_NAME = "media-files";

/** A file that cannot be deleted now is found again by `deleteUnknownFiles` at the next launch. */
export function discardFile({ services }: AppClient, path: FilePath): void {
	services.files.deleteFile(path).catch((error) => logger.warn("file deletion failed", { error }));
}

/** Deletes the files that an interruption left without a record. */
export function deleteUnknownFiles(
	client: AppClient,
	directory: FileDirectory,
	isKnown: (path: FilePath) => boolean,
): void {
	client.services.files.listFiles(directory).then(
		(paths) => {
			for (const path of paths) if (!isKnown(path)) discardFile(client, path);
		},
		(error) => logger.warn("file listing failed", { error }),
	);
}

function eraseCachedFiles(client: AppClient, isErased: (file: CachedFile) => boolean): void {
	const { cachedFiles } = client.stores.media;
	for (const { path } of cachedFiles.getAll().filter(isErased)) {
		cachedFiles.delete(path);
		discardFile(client, path);
	}
}

/** Erases the least recently used files that exceed the limits. The file at `retainedPath` stays, whatever its size. */
function evictFiles(client: AppClient, retainedPath: FilePath): void {
	const evictedPaths = new Set<FilePath>();
	let totalBytes = 0;
	for (const [index, file] of orderBy(client.stores.media.cachedFiles.getAll(), ["lastUsedAtMs"], ["desc"]).entries()) {
		const isOverLimit = totalBytes + file.bytes > MAX_CACHE_BYTES || index >= MAX_CACHE_FILE_COUNT;
		if (isOverLimit) evictedPaths.add(file.path);
		else totalBytes += file.bytes;
	}
	eraseCachedFiles(client, ({ path }) => evictedPaths.has(path) && path !== retainedPath);
}

/** Records a use of a file that is in the cache directory. */
export function recordCachedFile(client: AppClient, { path, message }: MediaSource, bytes: number): void {
	const { cachedFiles } = client.stores.media;
	const isNew = !cachedFiles.get(path);
	cachedFiles.set(path, { path, message, bytes, lastUsedAtMs: Date.now() });
	if (isNew) evictFiles(client, path);
}

/** Publishes the progress of `runTask` for the file at `path` while it runs. */
export async function trackProgress<Result>(
	{ stores }: AppClient,
	path: FilePath,
	runTask: (onProgress: (transferredBytes: number) => void) => Promise<Result>,
): Promise<Result> {
	const { transferredBytes } = stores.media;
	transferredBytes.set(path, 0);
	try {
		// A progress event can arrive after its transfer has ended.
		return await runTask((bytes) => transferredBytes.get(path) !== undefined && transferredBytes.set(path, bytes));
	} finally {
		transferredBytes.delete(path);
	}
}

async function loadFile(client: AppClient, source: MediaSource, signal: AbortSignal): Promise<string> {
	const { path, url } = source;
	const { files } = client.services;
	let file = await files.findFile(path);
	if (!file && url) {
		await trackProgress(client, path, (onProgress) =>
			runTransfer(client, url, (request) => files.downloadFile(path, { ...request, signal, onProgress })),
		);
		if (signal.aborted) await files.deleteFile(path);
		file = await files.findFile(path);
	}
	if (!file) throw new ApiError("not_found", `no file at path=${path}`);
	if (url) recordCachedFile(client, source, file.bytes);
	return file.uri;
}

/** Resolves to a local URI, and downloads the file when the cache lacks it. Concurrent readers share one download. */
export function getMediaFileQuery(client: AppClient, source: MediaSource): FetchQueryOptions<string> {
	return {
		queryKey: [FILE_QUERY_NAME, source.path],
		queryFn: ({ signal }) => loadFile(client, source, signal),
		gcTime: 0,
	};
}

/** Erases the files of deleted messages, and gives those of a pending forward its final id and expiry. */
export function updateCachedMedia(client: AppClient, messages: Message[]): void {
	const { cachedFiles } = client.stores.media;
	for (const message of messages) {
		const prefix = getCachePathPrefix(message);
		if (message.deleted) {
			void client.queryClient.cancelQueries({
				queryKey: [FILE_QUERY_NAME],
				predicate: ({ queryKey }) => String(queryKey[1]).startsWith(prefix),
			});
			eraseCachedFiles(client, ({ path }) => path.startsWith(prefix));
		} else if (message.media && message.forwardedFromId) {
			for (const { path } of cachedFiles.getAll().filter((file) => file.path.startsWith(prefix)))
				cachedFiles.update(path, { message: pick(message, ["id", "conversationId", "expiresAt"]) });
		}
	}
}

/** A reload skips changes, so only `reloadedMessages` are known to still exist. */
export function eraseUnconfirmedMedia(client: AppClient, conversationId: string, reloadedMessages: Message[]): void {
	const confirmedIds = new Set(reloadedMessages.filter(({ media }) => media).map(({ id }) => id));
	eraseCachedFiles(
		client,
		({ message }) => message?.conversationId === conversationId && !confirmedIds.has(message.id),
	);
}

/** Erases files when their message expires, or when its conversation is no longer synced to this device. */
export function startMediaCache(client: AppClient): Unsubscribe {
	const { stores, services, socket } = client;

	function pruneCache(): void {
		const nowMs = getServerTimeMs(stores);
		eraseCachedFiles(client, ({ message }) => {
			if (!message) return false;
			const isExpired = message.expiresAt !== null && Date.parse(message.expiresAt) <= nowMs;
			return isExpired || !stores.messageCache.index.get(message.conversationId);
		});
	}

	pruneCache();
	deleteUnknownFiles(client, "cache", (path) => stores.media.cachedFiles.get(path) !== undefined);
	services.files.deleteTemporaryFiles().catch((error) => logger.warn("temporary file deletion failed", { error }));
	socket.on("message:expire", ({ messageIds }) =>
		eraseCachedFiles(client, ({ message }) => message !== undefined && messageIds.includes(message.id)),
	);
	const timer = setInterval(pruneCache, PRUNE_INTERVAL_MS);
	return combineSubscriptions(stores.messageCache.index.subscribe(pruneCache), () => clearInterval(timer));
}
