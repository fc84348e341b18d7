import which from "which";

/** Returns the program's path. A missing program fails the test file instead of skipping it. */
export function requireProgram(name) {
	const path = which.sync(name, { nothrow: true });
	if (!path) throw new Error(`These tests need the program "${name}" on PATH`);
	return path;
}
