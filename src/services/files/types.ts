/** The system may empty `cache` when space runs low. `queue` holds unsent attachments, and it never does. */
export type FileDirectory = "cache" | "queue";
/** Stored instead of a URI, because iOS moves the app's directories on update. */
export type FilePath = `${FileDirectory}/${string}`;

export interface LocalFile {
	uri: string;
	bytes: number;
}

export interface TransferRequest {
	url: string;
	headers: Record<string, string>;
	signal?: AbortSignal;
	onProgress?(transferredBytes: number): void;
}

export interface TransferResponse {
	status: number;
	body?: string;
}

/** The app's private files. A transfer resolves with any HTTP status, and rejects when no response arrives. */
export interface FileService {
	findFile(path: FilePath): Promise<LocalFile | undefined>;
	listFiles(directory: FileDirectory): Promise<FilePath[]>;
	moveFile(sourceUri: string, destinationPath: FilePath): Promise<void>;
	/** Does nothing when there is no such file. */
	deleteFile(path: FilePath): Promise<void>;
	/** Deletes a file that came from a picker or the recorder. */
	deleteTemporaryFile(uri: string): Promise<void>;
	/** Deletes whatever pickers, the recorder, sharing and interrupted transfers left behind. */
	deleteTemporaryFiles(): Promise<void>;
	/** The file appears at `path` only when the whole response has arrived. */
	downloadFile(path: FilePath, request: TransferRequest): Promise<TransferResponse>;
	/** Sends `length` bytes from `offset` as the body of a PATCH. */
	uploadRange(
		uri: string,
		range: { offset: number; length: number },
		request: TransferRequest,
	): Promise<TransferResponse>;
	/** POSTs `fields` and the file as multipart/form-data. */
	uploadForm(uri: string, fields: Record<string, string>, request: TransferRequest): Promise<TransferResponse>;
	/** Opens an app that shows the file on Android. On iOS, or when there is no such app, opens the share sheet. */
	openFile(uri: string, fileName: string): Promise<void>;
	/** Opens the share sheet, which also saves to Files. */
	shareFile(uri: string, fileName: string): Promise<void>;
	shareTextFile(text: string, fileName: string): Promise<void>;
}
