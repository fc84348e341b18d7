import { t } from "i18next";
import type { AuthenticationResult } from "@/src/services/app-lock/types";
import { showToast } from "@/src/utils/toast";

/** Shows nothing after a success or a cancellation. */
export function showAuthenticationToast(result: AuthenticationResult): void {
	if (result === "failed" || result === "unavailable") showToast(t(`settings.appLock.${result}`), "error");
}
