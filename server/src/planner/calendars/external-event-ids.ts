import type { ServerContext } from "../../context";
import { runTransaction } from "../../core/database";
import { getUserRoom } from "../../core/rooms";
import { incrementTaskCounter } from "../task-queries";
import { copyExternalEventId, listTasksWithOutdatedEventId } from "./mapping-queries";

/** Sets each task's `externalEventId` from its mappings, as a change that the user's devices fetch. */
export async function updateExternalEventIds({ database, io }: ServerContext, userId: string): Promise<void> {
	const taskIds = await listTasksWithOutdatedEventId(database, userId);
	if (taskIds.length === 0) return;
	await runTransaction(database, async (transaction) => {
		for (const taskId of taskIds)
			await copyExternalEventId(transaction, taskId, await incrementTaskCounter(transaction, userId));
	});
	io.to(getUserRoom(userId)).emit("task:update");
}
