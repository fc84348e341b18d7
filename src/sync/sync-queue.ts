import { Mutex } from "async-mutex";
import { getModuleLogger } from "@/src/logger/logger";

const logger = getModuleLogger("sync");

/**
 * Runs the tasks that write server state into the stores, one at a time. An event that arrives
 * during a fetch is therefore applied after that fetch's result, never overwritten by it.
 * A task must not await another queued task.
 */
export interface SyncQueue {
	/** Rejects when `task` fails. */
	runTask<Result>(task: () => Promise<Result> | Result): Promise<Result>;
	/** For tasks that nobody awaits. */
	enqueueTask(task: () => unknown): void;
	/** Sets the listener that repairs the state after any task fails. */
	setFailureListener(listener: () => void): void;
	close(): void;
}

export function createSyncQueue(): SyncQueue {
	const mutex = new Mutex();
	let onFailure: (() => void) | undefined;
	let isClosed = false;

	async function runTask<Result>(task: () => Promise<Result> | Result): Promise<Result> {
		if (isClosed) throw new Error("The sync queue is closed");
		try {
			return await mutex.runExclusive(task);
		} catch (error) {
			if (!isClosed) {
				logger.info("sync task failed", { error });
				onFailure?.();
			}
			throw error;
		}
	}

	return {
		runTask,
		enqueueTask: (task) => void runTask(task).catch(() => {}),
		setFailureListener(listener) {
			onFailure = listener;
		},
		close() {
			isClosed = true;
			mutex.cancel();
		},
	};
}
