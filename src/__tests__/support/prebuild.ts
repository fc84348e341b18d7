import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/** Runs `expo prebuild` in a temporary directory for the calling test file. Returns a reader of the generated files. */
export function setUpPrebuild() {
	const directory = mkdtempSync(join(tmpdir(), "tern-prebuild-"));

	beforeAll(() => {
		for (const name of ["app.config.ts", "package.json", "assets", "locales", "plugins"])
			cpSync(name, join(directory, name), { recursive: true });
		symlinkSync(resolve("node_modules"), join(directory, "node_modules"));
		execFileSync("npx", ["expo", "prebuild", "--no-install"], {
			cwd: directory,
			env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
			stdio: "pipe",
		});
	});
	afterAll(() => rmSync(directory, { recursive: true }));

	return (path) => readFileSync(join(directory, path), "utf8");
}
