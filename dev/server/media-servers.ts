import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { type AddressInfo, connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import which from "which";

const DEPLOY_DIRECTORY = fileURLToPath(new URL("../../deploy", import.meta.url));
const POLL_INTERVAL_MS = 25;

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

export async function findFreePort(): Promise<number> {
	const server = createServer().listen(0, "127.0.0.1");
	await once(server, "listening");
	const { port } = server.address() as AddressInfo;
	await once(server.close(), "close");
	return port;
}

export function isListening(port: number): Promise<boolean> {
	const socket = connect(port, "127.0.0.1");
	return once(socket, "connect")
		.then(
			() => true,
			() => false,
		)
		.finally(() => socket.destroy());
}

/** Resolves once `program` listens on `port`, to a function that ends it and deletes `directory`. */
async function startProgram(
	program: string,
	programArguments: string[],
	port: number,
	directory: string,
): Promise<() => Promise<void>> {
	const child = spawn(await which(program), programArguments, {
		cwd: directory,
		stdio: process.env.TEST_SERVER_LOG ? "inherit" : "ignore",
	});
	const exit = once(child, "exit");
	const killChild = (): boolean => child.kill("SIGKILL");
	process.once("exit", killChild);
	while (!(await isListening(port))) {
		const status = child.exitCode ?? child.signalCode;
		if (status !== null) throw new Error(`${program} exited with status=${status}. TEST_SERVER_LOG=1 prints its log`);
		await setTimeout(POLL_INTERVAL_MS);
	}
	return async function stopProgram() {
		process.off("exit", killChild);
		killChild();
		await exit;
		await rm(directory, { recursive: true, force: true });
	};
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
		stop: await startProgram("janus", [`--configs-folder=${directory}`, `--apisecret=${secret}`], port, directory),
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
		stop: await startProgram("turnserver", programArguments, port, directory),
	};
}
