import { asyncNoop } from "es-toolkit";
import type { AppLockService } from "@/src/services/app-lock/types";
import type { FakeDevice } from "./fake-device";

export function createFakeAppLockService({ askUser }: FakeDevice): AppLockService {
	return {
		authenticateUser: async (promptMessage) =>
			(await askUser(`Stand-in for Face ID. ${promptMessage}?`)) ? "success" : "cancelled",
		setScreenProtection: asyncNoop,
	};
}
