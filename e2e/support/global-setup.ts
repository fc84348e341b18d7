import { execFileSync } from "node:child_process";
import { resolve } from "node:path";
import express from "express";
import { copyCanvasKit } from "../../dev/scripts/copy-canvaskit.mjs";
import { checkPostgres } from "../../dev/server/databases";
import { listenOnLoopback } from "../../dev/server/listen";

function buildPreview() {
	execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
		cwd: "dev",
		stdio: ["ignore", "ignore", "inherit"],
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	});
}

/** Builds and serves the dev entry. `E2E_REUSE_BUILD` skips the build; `E2E_APP_URL` names a running preview instead. */
export default async function servePreview() {
	await checkPostgres();
	await copyCanvasKit();
	if (process.env.E2E_APP_URL) return;

	if (!process.env.E2E_REUSE_BUILD) buildPreview();
	const root = resolve("dev/dist");
	const preview = await listenOnLoopback(
		express().use(express.static(root), (_request, response) => response.sendFile("index.html", { root })),
	);
	process.env.E2E_APP_URL = preview.url;
	return preview.stop;
}
