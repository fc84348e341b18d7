import { registerAuthJobs } from "./auth/jobs";
import type { ServerContext } from "./context";
import { registerPushJobs } from "./push/send-pushes";

export async function registerJobs(context: ServerContext): Promise<void> {
	await registerPushJobs(context);
	await registerAuthJobs(context);
}
