import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";
import type { TestServer } from "../../dev/server/test-server";

/** Measures the recording of the server's only meeting. */
export async function probeRecording({ context: { database, config } }: TestServer) {
	const { rows } = await database.query("SELECT recording_media_id AS id FROM meetings");
	const path = join(config.MEDIA_DIRECTORY, "media", rows[0].id, "original");
	const entries = "stream=codec_name:format=duration";
	const json = execFileSync("ffprobe", ["-v", "error", "-of", "json", "-show_entries", entries, path], {
		encoding: "utf8",
	});
	const { streams, format } = JSON.parse(json);
	const filters = ["-af", "volumedetect", "-vf", "fps=1,signalstats,metadata=print"];
	const { stderr } = spawnSync("ffmpeg", ["-i", path, ...filters, "-f", "null", "-"], { encoding: "utf8" });
	return {
		codecs: streams.map((stream) => stream.codec_name),
		isOverTenSeconds: Number(format.duration) > 10,
		hasSound: Number(/max_volume: (\S+)/.exec(stderr)[1]) > -30,
		// The test camera's picture is green, and an empty recording is grey.
		hasPicture: stderr.match(/(?<=SATAVG=)\S+/g).some((saturation) => Number(saturation) > 15),
	};
}
