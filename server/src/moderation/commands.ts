import { normalizeUsername } from "@tern/protocol/users";
import { deleteUserSessions } from "../auth/session-queries";
import type { ServerContext } from "../context";
import { listReports, updateSuspension } from "./queries";

type OperatorContext = Pick<ServerContext, "database" | "clock">;

async function suspendUser({ database, clock }: OperatorContext, username: string): Promise<void> {
	const userId = await updateSuspension(database, username, clock.now());
	// Each server process closes the sockets of a deleted session.
	await deleteUserSessions(database, userId);
}

/** Returns the text to print. */
export async function runOperatorCommand(
	context: OperatorContext,
	[command, argument = ""]: string[],
): Promise<string> {
	const username = normalizeUsername(argument);
	if (command === "reports") return JSON.stringify(await listReports(context.database), null, 2);
	if (command === "suspend" && username) {
		await suspendUser(context, username);
		return `Suspended @${username}`;
	}
	if (command === "unsuspend" && username) {
		await updateSuspension(context.database, username, null);
		return `Unsuspended @${username}`;
	}
	throw new Error("Usage: operator reports | suspend <username> | unsuspend <username>");
}
