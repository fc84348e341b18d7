import { startDeployment } from "../server/deployment/start-deployment";
import { serveOverIpc } from "../server/serve-over-ipc";

const deployment = await startDeployment();
const [firstServer, secondServer] = deployment.servers;
const target = { ...deployment, url: firstServer.url, getSecondServerUrl: (): string => secondServer.url };
serveOverIpc(target);
