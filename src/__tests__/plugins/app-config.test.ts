import { execFileSync } from "node:child_process";

const config = JSON.parse(
	execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { encoding: "utf8", maxBuffer: 2 ** 26 }),
);
const { android } = config._internal.modResults;

describe("native configuration", () => {
	it("raises Android's storage limit", () => {
		expect(android.gradleProperties).toContainEqual({
			type: "property",
			key: "AsyncStorage_db_size_in_MB",
			value: "200",
		});
	});

	it("does not ask to write contacts", () => {
		expect(android.manifest.manifest["uses-permission"]).toContainEqual({
			$: { "android:name": "android.permission.WRITE_CONTACTS", "tools:node": "remove" },
		});
	});
});
