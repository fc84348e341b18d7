import { noop } from "es-toolkit";
import type { CrashReporter } from "@/src/services/crash-reporter/types";

/** Discards reports: the logger has already printed them. */
export function createFakeCrashReporter(): CrashReporter {
	let isEnabled = true;
	return {
		getStatus: () => (isEnabled ? "enabled" : "disabled"),
		async setEnabled(value) {
			isEnabled = value;
		},
		recordLogLine: noop,
		recordError: noop,
	};
}
