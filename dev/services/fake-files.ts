import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { FilePath, FileService, TransferRequest, TransferResponse } from "@/src/services/files/types";

/** Where a fake device keeps its files: memory in tests, Cache Storage in a browser. */
export interface BlobStore {
	listPaths(): Promise<FilePath[]>;
	readBlob(path: FilePath): Promise<Blob | undefined>;
	writeBlob(path: FilePath, blob: Blob): Promise<void>;
	deleteBlob(path: FilePath): Promise<void>;
	createUri(blob: Blob): string;
	resolveUri(uri: string): Promise<Blob>;
}

export function createMemoryBlobStore(): BlobStore {
	const blobsByPath = new Map<FilePath, Blob>();
	const blobsByUri = new Map<string, Blob>();
	return {
		listPaths: async () => [...blobsByPath.keys()],
		readBlob: async (path) => blobsByPath.get(path),
		writeBlob: async (path, blob) => void blobsByPath.set(path, blob),
		deleteBlob: async (path) => void blobsByPath.delete(path),
		createUri(blob) {
			const uri = `file:///memory/${blobsByUri.size}`;
			blobsByUri.set(uri, blob);
			return uri;
		},
		resolveUri: async (uri) => blobsByUri.get(uri) ?? Promise.reject(new Error(`No file at uri=${uri}`)),
	};
}

function sendRequest({ url, headers, signal }: TransferRequest, config: AxiosRequestConfig): Promise<AxiosResponse> {
	return axios.request({ ...config, url, headers, signal, validateStatus: null });
}

async function uploadBody(method: string, data: unknown, request: TransferRequest): Promise<TransferResponse> {
	const response = await sendRequest(request, {
		method,
		data,
		responseType: "text",
		onUploadProgress: ({ loaded }) => request.onProgress?.(loaded),
	});
	return { status: response.status, body: response.data };
}

export function createFakeFileService(blobs: BlobStore): FileService {
	return {
		async findFile(path) {
			const blob = await blobs.readBlob(path);
			return blob && { uri: blobs.createUri(blob), bytes: blob.size };
		},
		listFiles: async (directory) => (await blobs.listPaths()).filter((path) => path.startsWith(directory)),
		moveFile: async (sourceUri, path) => blobs.writeBlob(path, await blobs.resolveUri(sourceUri)),
		deleteFile: blobs.deleteBlob,
		async deleteTemporaryFile() {},
		async deleteTemporaryFiles() {},
		async downloadFile(path, request) {
			const { status, data } = await sendRequest(request, {
				responseType: "arraybuffer",
				onDownloadProgress: ({ loaded }) => request.onProgress?.(loaded),
			});
			if (status === 200) await blobs.writeBlob(path, new Blob([data]));
			return { status };
		},
		async uploadRange(uri, { offset, length }, request) {
			const blob = await blobs.resolveUri(uri);
			return uploadBody("PATCH", await blob.slice(offset, offset + length).arrayBuffer(), request);
		},
		async uploadForm(uri, fields, request) {
			const form = new FormData();
			for (const [name, value] of Object.entries(fields)) form.append(name, value);
			form.append("file", await blobs.resolveUri(uri));
			return uploadBody("POST", form, request);
		},
		async openFile() {},
		async shareFile() {},
		async shareTextFile() {},
	};
}
