import type { Readable } from "node:stream";

/** Both offsets are inclusive. */
export interface ByteRange {
	start: number;
	end: number;
}

export interface MediaStorage {
	/** Stores a local file. The caller may delete the file afterwards, but must not modify it. */
	writeObject(key: string, filePath: string): Promise<void>;
	/** Rejects when there is no such object. */
	readObject(key: string, range?: ByteRange): Promise<Readable>;
	/** Deletes every object whose key starts with `${prefix}/`. */
	deleteObjects(prefix: string): Promise<void>;
}
