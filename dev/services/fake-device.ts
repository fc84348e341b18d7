import type { Permission, PermissionStatus } from "@/src/services/permission";
import type { KeyValueStorage, SecureStorage } from "@/src/services/storage/types";

/** What the fakes need from their host: a browser tab, a phone or a test. */
export interface FakeDevice {
	storage: KeyValueStorage & SecureStorage;
	/** Stands in for a system prompt. */
	askUser(question: string): Promise<boolean>;
}

/** Like the system, asks once and remembers the answer. */
export function createFakePermission({ storage, askUser }: FakeDevice, resourceName: string): Permission {
	const key = `permission/${resourceName}`;

	async function getPermission(): Promise<PermissionStatus> {
		return ((await storage.getItem(key)) ?? "undetermined") as PermissionStatus;
	}

	return {
		getPermission,
		async requestPermission() {
			if ((await getPermission()) === "undetermined") {
				await storage.setItem(key, (await askUser(`Allow Tern to use ${resourceName}?`)) ? "granted" : "denied");
			}
			return getPermission();
		},
	};
}

export async function resetFakePermissions({ storage }: FakeDevice): Promise<void> {
	await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith("permission/")));
}
