import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { ApiError } from "@tern/protocol/errors";

const PROGRAM_TIMEOUT_MS = 10 * 60_000;

/** Resolves to the program's standard output. */
export async function runProgram(
	program: "ffmpeg" | "ffprobe" | "janus-pp-rec",
	programArguments: string[],
): Promise<string> {
	try {
		const options = { timeout: PROGRAM_TIMEOUT_MS, killSignal: "SIGKILL" } as const;
		return (await promisify(execFile)(program, programArguments, options)).stdout;
	} catch (error) {
		if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
		throw new ApiError("feature_unavailable", `the request needs the program "${program}" on PATH`);
	}
}
