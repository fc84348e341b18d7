import { seedDatabase } from "../server/seed/seed-database";
import { serveOverIpc } from "../server/serve-over-ipc";
import { startTestServer } from "../server/test-server";

const server = await startTestServer(JSON.parse(process.argv[2] ?? "{}"));
await seedDatabase(server);

serveOverIpc(server);
