import { randomBytes } from "node:crypto";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { findFreePort } from "./ports";
import { startProgram } from "./program";

const DEPLOY_DIRECTORY = fileURLToPath(new URL("../../deploy", import.meta.url));

/** Janus or coturn, running with the configuration in deploy/. */
export interface MediaServer {
	/** The configuration variables that point the Tern server at it. */
	environment: Record<string, string>;
	stop(): Promise<void>;
}

/** Returns the address that dev/scripts/run-in-namespace.sh gives its private network. */
export function requireNamespaceAddress(): string {
	const address = process.env.NAMESPACE_ADDRESS;
	if (!address) throw new Error("NAMESPACE_ADDRESS is unset: run WebRTC tests through dev/scripts/run-in-namespace.sh");
	return address;
}

/** Resolves once `command` listens on `port`, to a function that ends it and deletes `directory`. */
async function startInDirectory(command: string[], port: number, directory: string): Promise<MediaServer["stop"]> {
	const program = await startProgram(command, { port }, { cwd: directory });
	return () => program.kill().then(() => rm(directory, { recursive: true, force: true }));
}

export async function startJanus(secret = randomBytes(16).toString("hex")): Promise<MediaServer> {
	const port = await findFreePort();
	const directory = await mkdtemp(join(tmpdir(), "tern-janus-"));
	await cp(join(DEPLOY_DIRECTORY, "janus"), directory, { recursive: true });
	// The WebSocket port has no command-line option.
	const transportPath = join(directory, "janus.transport.websockets.jcfg");
	await writeFile(transportPath, (await readFile(transportPath, "utf8")).replace(/ws_port = \d+/, `ws_port = ${port}`));

	return {
		environment: {
			JANUS_URLS: `ws://127.0.0.1:${port}`,
			JANUS_API_SECRET: secret,
			RECORDING_DIRECTORY: join(directory, "recordings"),
		},
		stop: await startInDirectory(["janus", `--configs-folder=${directory}`, `--apisecret=${secret}`], port, directory),
	};
}

/** Listens on loopback and relays to a Janus in the same network namespace. */
export async function startCoturn(): Promise<MediaServer> {
	const janusAddress = requireNamespaceAddress();
	const port = await findFreePort();
	const secret = randomBytes(16).toString("hex");
	const directory = await mkdtemp(join(tmpdir(), "tern-coturn-"));
	const programArguments = [
		...["-c", join(DEPLOY_DIRECTORY, "coturn/turnserver.conf")],
		`--static-auth-secret=${secret}`,
		"--listening-ip=127.0.0.1",
		`--listening-port=${port}`,
		`--relay-ip=${janusAddress}`,
		`--allowed-peer-ip=${janusAddress}`,
		`--pidfile=${join(directory, "pid")}`,
		`--userdb=${join(directory, "users")}`,
	];
	return {
		environment: { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
		stop: await startInDirectory(["turnserver", ...programArguments], port, directory),
	};
}
