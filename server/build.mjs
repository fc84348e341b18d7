import { readFileSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
	entryPoints: ["src/main.ts", "src/operator.ts"],
	outdir: "dist",
	bundle: true,
	platform: "node",
	format: "esm",
	sourcemap: true,
	// @tern/protocol is TypeScript source, so it is the only dependency in the bundle.
	external: Object.keys(dependencies).filter((name) => name !== "@tern/protocol"),
});
