import { defineConfig } from "@playwright/test";
import which from "which";

const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
if (!chromiumPath) throw new Error('End-to-end tests need "chromium" on PATH, or its path in CHROMIUM_PATH');

export default defineConfig({
	testDir: "e2e",
	globalSetup: "./e2e/support/global-setup.ts",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	workers: 2,
	forbidOnly: true,
	reporter: "list",
	projects: [
		{ name: "app", grepInvert: /@webrtc/ },
		// Runs through dev/scripts/run-in-namespace.sh. One at a time, because each test encodes several videos.
		{ name: "webrtc", grep: /@webrtc/, workers: 1, timeout: 240_000, expect: { timeout: 40_000 } },
		{ name: "screenshots", testDir: "scripts", testMatch: "build-screenshots.mts" },
	],
	use: {
		viewport: { width: 390, height: 844 },
		locale: "en-US",
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
		launchOptions: {
			executablePath: chromiumPath,
			args: ["--disable-quic", "--enable-unsafe-swiftshader"],
		},
	},
});
