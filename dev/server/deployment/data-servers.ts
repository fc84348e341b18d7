import { execFile } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir, userInfo } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { findFreePort } from "../ports";
import { type Program, startProgram } from "../program";

/** A private server on loopback, with its data in a temporary directory. */
export interface DataServer extends Program {
	url: string;
	/** Ends the server and deletes its data. */
	stop(): Promise<void>;
}

function createDataServer(program: Program, url: string, directory: string): DataServer {
	return { ...program, url, stop: () => program.kill().then(() => rm(directory, { recursive: true })) };
}

async function readOutput(program: string, programArguments: string[]): Promise<string> {
	return (await promisify(execFile)(program, programArguments)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner(): Promise<{ uid: number; gid: number }> {
	const name = userInfo().uid === 0 ? "postgres" : userInfo().username;
	return { uid: Number(await readOutput("id", ["-u", name])), gid: Number(await readOutput("id", ["-g", name])) };
}

/** Its `kill` skips the shutdown checkpoint, so the next start recovers from the write-ahead log. */
export async function startPostgres(settings: string[] = []): Promise<DataServer> {
	const programDirectory = await readOutput("pg_config", ["--bindir"]);
	const directory = await mkdtemp(join(tmpdir(), "tern-postgres-"));
	const options = { ...(await getClusterOwner()), cwd: directory, env: { PGDATA: directory, LC_ALL: "C" } };
	await chown(directory, options.uid, options.gid);
	const initArguments = ["--username=tern", "--auth=trust", "--encoding=UTF8", "--no-sync"];
	await promisify(execFile)(join(programDirectory, "initdb"), initArguments, options);

	const port = await findFreePort();
	const allSettings = [`port=${port}`, "listen_addresses=127.0.0.1", "unix_socket_directories=", ...settings];
	const command = [join(programDirectory, "postgres"), ...allSettings.map((setting) => `--${setting}`)];
	const program = await startProgram(
		command,
		{ text: "ready to accept connections" },
		{ ...options, killSignal: "SIGQUIT" },
	);
	return createDataServer(program, `postgres://tern@127.0.0.1:${port}/postgres`, directory);
}

export async function startRedis(): Promise<DataServer> {
	const directory = await mkdtemp(join(tmpdir(), "tern-redis-"));
	const port = await findFreePort();
	const command = ["redis-server", "--bind", "127.0.0.1", "--port", String(port), "--save", ""];
	const program = await startProgram(command, { text: "Ready to accept connections" }, { cwd: directory });
	return createDataServer(program, `redis://127.0.0.1:${port}`, directory);
}
