import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import type { CanvasKit } from "canvaskit-wasm";
import which from "which";

/** Globals of the browser page. */
declare global {
	var CanvasKitInit: () => Promise<CanvasKit>;
	var canvasKit: CanvasKit;
}

interface RenderOptions {
	/** SkSL with the uniforms `size` and `time`. */
	program: string;
	size: number;
	frameCount: number;
}

interface Renderer {
	/** Returns one PNG per frame. */
	renderFrames(options: RenderOptions): Promise<Buffer[]>;
	close(): Promise<void>;
}

/** Runs SkSL on CanvasKit's WebGL backend in Chromium, which compiles shaders. The CPU backend interprets them. */
export async function startRenderer(): Promise<Renderer> {
	const browser = await chromium.launch({
		executablePath: process.env.CHROMIUM_PATH ?? (await which("chromium")),
		args: ["--enable-unsafe-swiftshader", "--disable-gpu-watchdog"],
	});
	const page = await browser.newPage();
	await page.route("**/canvaskit.*", (route) =>
		route.fulfill({
			path: fileURLToPath(import.meta.resolve(`canvaskit-wasm/bin/${basename(route.request().url())}`)),
		}),
	);
	await page.addScriptTag({ url: "http://localhost/canvaskit.js" });
	await page.evaluate(async () => {
		globalThis.canvasKit = await CanvasKitInit();
	});

	return {
		async renderFrames(options) {
			const frames = await page.evaluate(drawFrames, options);
			return frames.map((frame) => Buffer.from(frame, "base64"));
		},
		close: () => browser.close(),
	};
}

/** Runs in the page. Returns base64 PNGs. */
function drawFrames({ program, size, frameCount }: RenderOptions): string[] {
	let compilerError = "";
	const effect = canvasKit.RuntimeEffect.Make(program, (error) => {
		compilerError = error;
	});
	if (!effect) throw new Error(`SkSL compilation failed: ${compilerError}`);
	const canvas = Object.assign(document.createElement("canvas"), { width: size, height: size });
	const surface = canvasKit.MakeWebGLCanvasSurface(canvas);
	if (!surface) throw new Error(`Cannot create a WebGL surface with size=${size}`);

	const paint = new canvasKit.Paint();
	paint.setBlendMode(canvasKit.BlendMode.Src);
	const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
		paint.setShader(effect.makeShader([size, frameIndex / frameCount]));
		surface.getCanvas().drawPaint(paint);
		surface.flush();
		return canvas.toDataURL().replace("data:image/png;base64,", "");
	});
	surface.delete();
	return frames;
}
