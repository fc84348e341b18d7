import { MAX_IMAGE_PIXELS } from "@tern/protocol/media";
import { Semaphore } from "async-mutex";
import { runProgram } from "../../core/run-program";

const programSemaphore = new Semaphore(4);

/** Only self-contained formats: a playlist or concat script could name other files and URLs. */
const INPUT_FORMATS = { video: "mov,matroska,avi", voice: "mov,aac,mp3,wav,ogg,matroska" };

/** Runs `program` with a user's file as its only input, and resolves to the standard output. */
export function runOnUpload(
	program: "ffmpeg" | "ffprobe",
	kind: keyof typeof INPUT_FORMATS,
	inputPath: string,
	options: string[][],
): Promise<string> {
	const programArguments = [
		["-v", "fatal", "-protocol_whitelist", "file", "-max_pixels", String(MAX_IMAGE_PIXELS)],
		["-format_whitelist", INPUT_FORMATS[kind], "-i", `file:${inputPath}`],
		...options,
	].flat();
	return programSemaphore.runExclusive(() => runProgram(program, programArguments));
}
