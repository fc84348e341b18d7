import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, log, recordError, setCrashlyticsCollectionEnabled } from "@react-native-firebase/crashlytics";
import { asyncNoop } from "es-toolkit/function/asyncNoop";
import { noop } from "es-toolkit/function/noop";
import { redactError } from "@/src/logger/redaction";
import type { CrashReporter } from "./types";

/** Crashlytics installs a handler for uncaught errors that uploads their messages. This one runs before it. */
function redactUncaughtErrors(): void {
	const handleError = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error, "uncaught error"), isFatal));
}

export function createNativeCrashReporter(): CrashReporter {
	if (getApps().length === 0)
		return { getStatus: () => "unavailable", setEnabled: asyncNoop, recordLogLine: noop, recordError: noop };

	const crashlytics = getCrashlytics();
	// A development build uploads nothing, and its error screen needs the message.
	if (!__DEV__) redactUncaughtErrors();
	return {
		getStatus: () => (crashlytics.isCrashlyticsCollectionEnabled ? "enabled" : "disabled"),
		async setEnabled(isEnabled) {
			await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
		},
		recordLogLine: (line) => log(crashlytics, line),
		recordError: (error) => recordError(crashlytics, error),
	};
}
