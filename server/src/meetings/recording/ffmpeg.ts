import { runProgram } from "../../core/run-program";

export function runFfmpeg(options: string[][]): Promise<string> {
	return runProgram("ffmpeg", ["-v", "fatal", "-nostdin", ...options.flat()]);
}

export function formatSeconds(durationMs: number): string {
	return (durationMs / 1000).toFixed(3);
}
