import { registerAuthJobs } from "./auth/jobs";
import type { ServerContext } from "./context";

export async function registerJobs(context: ServerContext): Promise<void> {
	await registerAuthJobs(context);
}
