import { type ChildProcess, type SpawnOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { delay } from "es-toolkit";
import which from "which";
import { isListening } from "./ports";

const POLL_INTERVAL_MS = 25;
const WAIT_TIMEOUT_MS = 180_000;

/** A child process that can be ended and started again. */
export interface Program {
	getPid(): number | undefined;
	start(): Promise<void>;
	/** Resolves to the exit code, which is null when the signal ended the process. */
	kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function waitUntil(description: string, isDone: () => boolean | Promise<boolean>): Promise<void> {
	const deadline = AbortSignal.timeout(WAIT_TIMEOUT_MS);
	while (!(await isDone())) {
		if (deadline.aborted) throw new Error(`Waiting for ${description} exceeded timeoutMs=${WAIT_TIMEOUT_MS}`);
		await delay(POLL_INTERVAL_MS);
	}
}

/** Returns the path of the program `name`. */
export function requireProgram(name: string): string {
	const path = which.sync(name, { nothrow: true });
	if (!path) throw new Error(`The program "${name}" is not on PATH`);
	return path;
}

/**
 * Resolves once the program prints `readiness.text` or listens on `readiness.port`. It ends with this process at the latest.
 * `TEST_SERVER_LOG=1` shows its output.
 */
export async function startProgram(
	[name = "", ...programArguments]: string[],
	readiness: { text: string } | { port: number },
	{ killSignal = "SIGKILL", ...options }: SpawnOptions = {},
): Promise<Program> {
	const path = requireProgram(name);
	let child: ChildProcess;

	function isRunning(): boolean {
		return child.exitCode === null && child.signalCode === null;
	}

	async function startChild(): Promise<void> {
		let output = "";
		let isStarting = true;
		child = spawn(path, programArguments, options);
		const killChild = (): boolean => child.kill(killSignal);
		process.once("exit", killChild);
		child.once("exit", () => process.off("exit", killChild));
		for (const stream of [child.stdout, child.stderr]) {
			stream?.on("data", (chunk) => {
				if (isStarting) output += chunk;
				if (process.env.TEST_SERVER_LOG) process.stderr.write(chunk);
			});
		}
		const isReady = () => ("port" in readiness ? isListening(readiness.port) : output.includes(readiness.text));
		await waitUntil(name, () => !isRunning() || isReady());
		isStarting = false;
		if (!isRunning()) throw new Error(`${name} exited with exitCode=${child.exitCode}:\n${output}`);
	}

	await startChild();
	return {
		getPid: () => child.pid,
		start: startChild,
		async kill(signal) {
			if (isRunning() && child.kill(signal ?? killSignal)) await once(child, "exit");
			return child.exitCode;
		},
	};
}
