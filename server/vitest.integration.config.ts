import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config.ts";

/** Tests that need programs other than Node and PostgreSQL. */
export default defineConfig({
	test: { ...baseConfig.test, include: ["tests/integration/**/*.test.ts"], exclude: [] },
});
