import { normalizeUsername } from "@tern/protocol/users";
import { deleteUserSessions } from "../auth/session-queries";
import { disconnectUser } from "../auth/sessions";
import type { ServerContext } from "../context";
import { registerJobHandler } from "../core/job-queue";
import { listReports, updateSuspension } from "./queries";

const DISCONNECT_JOB = "disconnect-user";

type OperatorContext = Pick<ServerContext, "database" | "jobQueue" | "clock">;

async function suspendUser({ database, jobQueue, clock }: OperatorContext, username: string): Promise<void> {
	const userId = await updateSuspension(database, username, clock.now());
	await deleteUserSessions(database, userId);
	// The command runs in its own process, so a server must close the sockets.
	await jobQueue.send(DISCONNECT_JOB, { userId });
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

export function registerModerationJobs(context: ServerContext): Promise<void> {
	return registerJobHandler<{ userId: string }>(context, DISCONNECT_JOB, async ({ userId }) =>
		disconnectUser(context, userId),
	);
}
