import { execFile } from "node:child_process";
import { promisify } from "node:util";

const PROGRAM_TIMEOUT_MS = 10 * 60_000;

/** Resolves to the program's standard output. */
export async function runProgram(program: "ffmpeg" | "janus-pp-rec", programArguments: string[]): Promise<string> {
	const options = { timeout: PROGRAM_TIMEOUT_MS, killSignal: "SIGKILL" } as const;
	return (await promisify(execFile)(program, programArguments, options)).stdout;
}

export function runFfmpeg(options: string[][]): Promise<string> {
	return runProgram("ffmpeg", ["-v", "fatal", "-nostdin", ...options.flat()]);
}

export function formatSeconds(durationMs: number): string {
	return (durationMs / 1000).toFixed(3);
}
