// Decoding HEIC is synchronous WebAssembly, so it runs off the server's event loop.
import { readFile } from "node:fs/promises";
import { workerData } from "node:worker_threads";
import decodeHeic from "heic-decode";
import sharp from "sharp";

const { inputPath, outputPath, maxPixels } = workerData;
const [image] = await decodeHeic.all({ buffer: await readFile(inputPath) });
if (image.width * image.height > maxPixels) throw new Error(`image exceeds maxPixels=${maxPixels}`);
const { width, height, data } = await image.decode();
await sharp(data, { raw: { width, height, channels: 4 } })
	.flatten({ background: "white" })
	.jpeg({ quality: 98 })
	.toFile(outputPath);
