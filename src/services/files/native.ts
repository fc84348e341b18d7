import { Directory, File, FileMode, Paths, type UploadOptions, UploadType } from "expo-file-system";
import * as IntentLauncher from "expo-intent-launcher";
import * as Sharing from "expo-sharing";
import { Platform } from "react-native";
import { createId } from "@/src/utils/ids";
import type { FilePath, FileService, TransferRequest, TransferResponse } from "./types";

/** In the cache directory: this adapter's own, then those of the pickers and the recorder. */
const TEMPORARY_DIRECTORIES = [
	"transfers",
	"shared",
	"ImagePicker",
	"ImageManipulator",
	"DocumentPicker",
	"ExpoAudio",
	"Audio",
];
const MAX_FILE_NAME_BYTES = 255;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getRootDirectory(path: string): Directory {
	return path.startsWith("queue") ? Paths.document : Paths.cache;
}

function getFile(path: FilePath): File {
	return new File(getRootDirectory(path), path);
}

function createParentDirectory(file: File): File {
	file.parentDirectory.create({ intermediates: true, idempotent: true });
	return file;
}

function deleteIfPresent(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

async function moveFile(sourceUri: string, destinationPath: FilePath): Promise<void> {
	await new File(sourceUri).move(createParentDirectory(getFile(destinationPath)), { overwrite: true });
}

async function runWithTransferFile(runTransfer: (file: File) => Promise<TransferResponse>): Promise<TransferResponse> {
	const file = createParentDirectory(new File(Paths.cache, "transfers", createId()));
	try {
		return await runTransfer(file);
	} finally {
		deleteIfPresent(file);
	}
}

/** Uses a handle, because `File.slice` reads the whole file into memory. */
function readRange(uri: string, offset: number, length: number): Uint8Array {
	const handle = new File(uri).open(FileMode.ReadOnly);
	try {
		handle.offset = offset;
		return handle.readBytes(length);
	} finally {
		handle.close();
	}
}

function uploadFile(file: File, request: TransferRequest, options: UploadOptions): Promise<TransferResponse> {
	const { url, headers, signal, onProgress } = request;
	// An iOS background session waits silently for the network, and the outbox has its own retries.
	const sessionType = "foreground";
	return file.upload(url, {
		...options,
		headers,
		signal,
		sessionType,
		onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
	});
}

/** A sender's file name as one path segment that the file system accepts. A long name keeps its end. */
function getSafeFileName(fileName: string): string {
	const characters = Array.from(fileName.replace(/^\.+$|\//g, "_"));
	while (new TextEncoder().encode(characters.join("")).length > MAX_FILE_NAME_BYTES) characters.shift();
	return characters.join("");
}

/** The receiving app may read after the sheet closes, so the file stays until the next share or launch. */
function prepareSharedFile(fileName: string): File {
	const directory = new Directory(Paths.cache, "shared");
	deleteIfPresent(directory);
	directory.create();
	return new File(`${directory.uri.replace(/\/$/, "")}/${encodeURIComponent(getSafeFileName(fileName))}`);
}

async function copyToSharedFile(uri: string, fileName: string): Promise<File> {
	const copy = prepareSharedFile(fileName);
	await new File(uri).copy(copy);
	return copy;
}

export const nativeFileService: FileService = {
	async findFile(path) {
		const file = getFile(path);
		return file.exists ? { uri: file.uri, bytes: file.size } : undefined;
	},
	async listFiles(name) {
		const directory = new Directory(getRootDirectory(name), name);
		return directory.exists ? directory.list().map((file): FilePath => `${name}/${file.name}`) : [];
	},
	moveFile,
	deleteFile: async (path) => deleteIfPresent(getFile(path)),
	deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
	async deleteTemporaryFiles() {
		for (const name of TEMPORARY_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
	},
	downloadFile: (path, { url, headers, signal, onProgress }) =>
		runWithTransferFile(async (file) => {
			try {
				await File.downloadFileAsync(url, file, {
					headers,
					signal,
					onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
				});
			} catch (error) {
				// The library reports an HTTP status only in its error message.
				const status = String(error).match(/response has status:? (\d{3})/)?.[1];
				if (!status) throw error;
				return { status: Number(status) };
			}
			await moveFile(file.uri, path);
			return { status: 200 };
		}),
	// The library uploads only whole files, so the range becomes a file of its own.
	uploadRange: (uri, { offset, length }, request) =>
		runWithTransferFile((file) => {
			file.create();
			file.write(readRange(uri, offset, length));
			return uploadFile(file, request, { httpMethod: "PATCH", uploadType: UploadType.BINARY_CONTENT });
		}),
	uploadForm: (uri, parameters, request) =>
		uploadFile(new File(uri), request, { uploadType: UploadType.MULTIPART, fieldName: "file", parameters }),
	async openFile(uri, fileName) {
		const copy = await copyToSharedFile(uri, fileName);
		if (Platform.OS === "ios") return Sharing.shareAsync(copy.uri);
		const intent = { data: copy.contentUri, flags: FLAG_GRANT_READ_URI_PERMISSION };
		// Rejects when no installed app opens this type of file.
		await IntentLauncher.startActivityAsync("android.intent.action.VIEW", intent).catch(() =>
			Sharing.shareAsync(copy.uri),
		);
	},
	async shareFile(uri, fileName) {
		const copy = await copyToSharedFile(uri, fileName);
		await Sharing.shareAsync(copy.uri);
	},
	async shareTextFile(text, fileName) {
		const file = prepareSharedFile(fileName);
		file.create();
		file.write(text);
		await Sharing.shareAsync(file.uri);
	},
};
