// Rebuilds the seeded meeting's recording: four tiles, and the transcript read by ffmpeg's flite voices.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { SEED_LINE_DURATION_MS, SEED_TRANSCRIPT } from "../server/seed/meetings";

const OUTPUT_PATH = fileURLToPath(new URL("../server/seed/meeting-clip", import.meta.url));
const VOICES: Record<string, string> = { ines: "slt", daniel: "rms", kenji: "kal16", alex: "awb" };

const TILES = [
	{ wall: "#B9A48C", skin: "#EBB596", hair: "#94482A", shirt: "#3F7058" },
	{ wall: "#6F84AD", skin: "#774A33", hair: "#1B1512", shirt: "#E4E7EC" },
	{ wall: "#7C93A6", skin: "#DDAE82", hair: "#1E1C22", shirt: "#7059C7" },
	{ wall: "#B3AFA4", skin: "#E8B79A", hair: "#5B3A24", shirt: "#27496D" },
];

function drawTile({ wall, skin, hair, shirt }: (typeof TILES)[number], index: number): string {
	return `<svg x="${(index % 2) * 321}" y="${Math.floor(index / 2) * 181}" width="319" height="179">
		<rect width="319" height="179" fill="${wall}"/>
		<rect x="18" y="20" width="56" height="84" rx="4" fill="#FFFFFF" opacity="0.3"/>
		<ellipse cx="160" cy="190" rx="86" ry="56" fill="${shirt}"/>
		<rect x="146" y="110" width="28" height="36" rx="14" fill="${skin}"/>
		<ellipse cx="160" cy="68" rx="41" ry="42" fill="${hair}"/>
		<ellipse cx="160" cy="86" rx="35" ry="38" fill="${skin}"/>
		<circle cx="146" cy="82" r="3" fill="#1B1512"/><circle cx="174" cy="82" r="3" fill="#1B1512"/>
		<path d="M147 101q13 14 26 0z" fill="#FFFFFF"/>
	</svg>`;
}

const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">${TILES.map(drawTile).join("")}</svg>`;
await sharp(Buffer.from(picture)).flatten().toFile(`${OUTPUT_PATH}.webp`);

const lineSeconds = SEED_LINE_DURATION_MS / 1000;
const lineFilters = SEED_TRANSCRIPT.map(
	({ speaker, text }, index) =>
		`flite=voice=${VOICES[speaker.username]}:text='${text.replaceAll("'ll", " will").replaceAll("'", "")}',` +
		`apad,atrim=duration=${lineSeconds}[line${index}]`,
);
const lineLabels = SEED_TRANSCRIPT.map((_line, index) => `[line${index}]`).join("");
const ffmpegOptions = [
	["-v", "error", "-y", "-loop", "1", "-framerate", "1", "-i", `${OUTPUT_PATH}.webp`],
	["-filter_complex", [...lineFilters, `${lineLabels}concat=n=${SEED_TRANSCRIPT.length}:v=0:a=1`].join(";")],
	["-t", String(SEED_TRANSCRIPT.length * lineSeconds), "-c:v", "libx264", "-pix_fmt", "yuv420p"],
	["-c:a", "aac", "-b:a", "16k", "-movflags", "+faststart", `${OUTPUT_PATH}.mp4`],
];
execFileSync("ffmpeg", ffmpegOptions.flat());
