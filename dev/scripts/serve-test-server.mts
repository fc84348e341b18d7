import { get } from "es-toolkit/compat";
import { seedAccounts } from "../server/seed/accounts";
import { startTestServer } from "../server/test-server";

// Jest cannot load the server's ES modules, so the app's tests fork this process and call into it over IPC.

const server = await startTestServer(JSON.parse(process.argv[2] ?? "{}"));
await seedAccounts(server.context);

process.on("message", async ({ methodPath, parameters }: { methodPath: string; parameters: unknown[] }) => {
	const owner = get(server, methodPath.split(".").slice(0, -1));
	process.send?.({ result: await get(server, methodPath).apply(owner, parameters) });
});
process.on("disconnect", () => server.stop().finally(() => process.exit()));
process.send?.({ url: server.url });
