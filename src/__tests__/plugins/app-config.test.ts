import { execFileSync } from "node:child_process";

const config = JSON.parse(
	execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { encoding: "utf8", maxBuffer: 2 ** 26 }),
);
const { android, ios } = config._internal.modResults;

describe("native configuration", () => {
	it("raises Android's storage limit", () => {
		expect(android.gradleProperties).toContainEqual({
			type: "property",
			key: "AsyncStorage_db_size_in_MB",
			value: "200",
		});
	});

	it("explains its use of Face ID", () => {
		expect(ios.infoPlist.NSFaceIDUsageDescription).toBe("Tern uses Face ID to unlock your chats.");
	});

	it("offers its languages in the phone's per-app setting", () => {
		expect(ios.infoPlist.CFBundleLocalizations).toEqual(["en", "es"]);
		expect(android.manifest.manifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
	});

	it("does not ask to write contacts", () => {
		expect(android.manifest.manifest["uses-permission"]).toContainEqual({
			$: { "android:name": "android.permission.WRITE_CONTACTS", "tools:node": "remove" },
		});
	});
});
