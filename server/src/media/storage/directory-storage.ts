import { randomUUID } from "node:crypto";
import { constants, copyFile, link, mkdir, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { MediaStorage } from "./types";

export function createDirectoryStorage(directory: string): MediaStorage {
	return {
		async writeObject(key, filePath) {
			const objectPath = join(directory, key);
			const partialPath = `${objectPath}.${randomUUID()}`;
			await mkdir(dirname(objectPath), { recursive: true, mode: 0o700 });
			// A hard link takes no time at any size, but works only within one file system.
			await link(filePath, partialPath).catch(() => copyFile(filePath, partialPath, constants.COPYFILE_FICLONE));
			await rename(partialPath, objectPath);
		},
		async readObject(key, range) {
			const file = await open(join(directory, key));
			return file.createReadStream(range);
		},
		deleteObjects: (prefix) => rm(join(directory, prefix), { recursive: true, force: true }),
	};
}
