import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Calls `runTask` with a private directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
	runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
	const directory = await mkdtemp(join(tmpdir(), "tern-"));
	try {
		return await runTask(directory);
	} finally {
		await rm(directory, { recursive: true, force: true });
	}
}
