import type { DevServer } from "../dev-server";
import { seedAccounts } from "./accounts";
import { seedAssistantThreads } from "./assistant-threads";
import { seedBilling } from "./billing";
import { seedCalls } from "./calls";
import { seedDirectChats } from "./direct-chats";
import { seedGroupChats } from "./group-chats";
import { seedMeetings } from "./meetings";
import { seedMessageActions } from "./message-actions";
import { seedPlanner } from "./planner";
import { seedPlanning } from "./planning";

/** Does nothing to a database that has any user. */
export async function seedDatabase(server: DevServer): Promise<void> {
	const { context } = server;
	const { rowCount } = await context.database.query("SELECT FROM users LIMIT 1");
	if (rowCount) return;
	await seedAccounts(context);
	await seedBilling(server);
	await seedAssistantThreads(context);
	await seedPlanner(server);
	await seedDirectChats(context);
	await seedGroupChats(context);
	await seedCalls(context);
	await seedMeetings(context);
	await seedMessageActions(context);
	await seedPlanning(context);
}
