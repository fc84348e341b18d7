import { execFileSync } from "node:child_process";
import { join } from "node:path";

/** Chromium's arguments for a synthetic camera, and a microphone that repeats a sentence stored in `directory`. */
export function createFakeDeviceArguments(directory: string, framesPerSecond: number): string[] {
	const speechPath = join(directory, "speech.wav");
	const speechSource = "flite=text='we need to finish the project by friday':voice=slt";
	execFileSync("ffmpeg", ["-v", "error", "-y", "-f", "lavfi", "-i", speechSource, "-af", "apad=pad_dur=1", speechPath]);
	return [
		`--use-fake-device-for-media-stream=fps=${framesPerSecond}`,
		`--use-file-for-fake-audio-capture=${speechPath}`,
		"--use-fake-ui-for-media-stream",
		"--autoplay-policy=no-user-gesture-required",
	];
}
