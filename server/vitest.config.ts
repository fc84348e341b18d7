import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		include: ["tests/**/*.test.ts"],
		exclude: ["tests/integration/**"],
		globalSetup: "tests/support/global-setup.ts",
		// Each file has its own server and database, so files can share loaded modules.
		isolate: false,
		testTimeout: 60_000,
		hookTimeout: 60_000,
		expect: { poll: { timeout: 20_000 } },
	},
});
