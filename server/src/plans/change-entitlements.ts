import type { ServerContext } from "../context";
import { type Database, runTransaction } from "../core/database";
import { getUserRoom } from "../core/rooms";
import { lockEntitlements, updatePlans } from "./queries";

/**
 * The only writer of `users.plan`. `applyChange` changes subscriptions or teams and returns the ids of the affected
 * users, whose plans are recomputed in the same transaction and whose devices are then notified.
 *
 * One lock serialises all such changes: they are rare and short, and one change can affect two whole teams.
 * `applyChange` must therefore make no network request.
 */
export async function changeEntitlements(
	{ database, io }: ServerContext,
	applyChange: (transaction: Database) => Promise<string[]>,
): Promise<void> {
	const affectedUserIds = await runTransaction(database, async (transaction) => {
		await lockEntitlements(transaction);
		const userIds = await applyChange(transaction);
		await updatePlans(transaction, userIds);
		return userIds;
	});
	if (affectedUserIds.length === 0) return;
	const rooms = affectedUserIds.map(getUserRoom);
	io.to(rooms).emit("user:update");
	io.to(rooms).emit("billing:update");
}
