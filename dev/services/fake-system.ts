import * as Clipboard from "expo-clipboard";
import type { SystemService } from "@/src/services/system/types";
import { type FakeDevice, resetFakePermissions } from "./fake-device";

export function createFakeSystemService(device: FakeDevice): SystemService {
	return {
		async openSettings() {
			if (await device.askUser("Stand-in for the phone's Settings. Reset Tern's permissions?"))
				await resetFakePermissions(device);
		},
		setAppearance() {},
		async shareText(text) {
			if (await device.askUser(`Stand-in for the share sheet. Copy this?\n\n${text}`))
				await Clipboard.setStringAsync(text);
		},
	};
}
