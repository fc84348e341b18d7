import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { parseConfig, type ServerConfig } from "@tern/server/config";
import { findFreePort } from "../ports";
import { type Program, startProgram } from "../program";
import { type DataServer, startPostgres, startRedis } from "./data-servers";

const SERVER_DIRECTORY = fileURLToPath(new URL("../../../server", import.meta.url));
const MEDIA_DISK_BYTES = 4 * 1024 * 1024;
const MOUNT_MEDIA_DISK = `mount -t tmpfs -o size=${MEDIA_DISK_BYTES} tmpfs "$MEDIA_DIRECTORY" && exec "$0" "$@"`;

export interface ServerProcess extends Program {
	url: string;
	fillMediaDisk(): Promise<void>;
	freeMediaDisk(): Promise<void>;
}

export interface Deployment {
	config: ServerConfig;
	servers: [ServerProcess, ServerProcess];
	postgres: DataServer;
	redis: DataServer;
	stop(): Promise<void>;
}

/** The process has its own mount namespace, in which its media directory is a small filesystem in memory. */
async function startServerProcess(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
	const port = await findFreePort();
	const namespaceOptions = userInfo().uid === 0 ? ["--mount"] : ["--mount", "--map-root-user"];
	const program = await startProgram(
		["unshare", ...namespaceOptions, "sh", "-c", MOUNT_MEDIA_DISK, process.execPath, "dist/main.js"],
		{ text: "server listening" },
		{ cwd: SERVER_DIRECTORY, env: { ...environment, PATH: process.env.PATH, PORT: String(port) } },
	);
	const getFillerPath = (): string => `/proc/${program.getPid()}/root${environment.MEDIA_DIRECTORY}/filler`;

	return {
		...program,
		url: `http://127.0.0.1:${port}`,
		async fillMediaDisk() {
			await writeFile(getFillerPath(), Buffer.alloc(MEDIA_DISK_BYTES)).catch((error) => {
				if (error.code !== "ENOSPC") throw error;
			});
		},
		freeMediaDisk: () => rm(getFillerPath()),
	};
}

/** Two processes of the production build with a PostgreSQL and a Redis of their own, for injecting faults. Needs Linux. */
export async function startDeployment(): Promise<Deployment> {
	execFileSync(process.execPath, ["build.mjs"], { cwd: SERVER_DIRECTORY });
	const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
	const environment = {
		NODE_ENV: "production",
		DATABASE_URL: postgres.url,
		REDIS_URL: redis.url,
		SERVER_SECRET: randomBytes(32).toString("hex"),
		MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), "tern-media-")),
	};
	const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);

	return {
		config: parseConfig(environment),
		servers,
		postgres,
		redis,
		async stop() {
			await Promise.all(servers.map((server) => server.kill()));
			await Promise.all([postgres.stop(), redis.stop(), rm(environment.MEDIA_DIRECTORY, { recursive: true })]);
		},
	};
}
