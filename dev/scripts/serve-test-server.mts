import { seedAccounts } from "../server/seed/accounts";
import { serveOverIpc } from "../server/serve-over-ipc";
import { startTestServer } from "../server/test-server";

const server = await startTestServer(JSON.parse(process.argv[2] ?? "{}"));
await seedAccounts(server.context);

serveOverIpc(server);
